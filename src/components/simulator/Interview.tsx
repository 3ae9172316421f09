import type { SimulatorSession } from '@plinth/domain/simulator/session';
import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { AiNotice } from '@/components/ai/AiNotice';
import { ChatView } from '@/components/chat/ChatView';
import { Screen } from '@/components/shell/Screen';
import { Badge, Button } from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { getErrorMessage } from '@/lib/api/errors';
import { useChat } from '@/lib/hooks/use-chat';
import { finishSession, sendMessage } from '@/lib/simulator/queries';
import { showToast } from '@/lib/toast';
import { Introduction, listExchanges } from './Conversation';

const LOW_MESSAGE_COUNT = 5;

export function Interview({ session }: { session: SimulatorSession }) {
  const { id, scenario, remainingMessageCount } = session;
  const account = useAccount();
  const chat = useChat((message) => sendMessage(account, id, message));
  const finishMutation = useMutation({
    mutationFn: () => finishSession(account, id),
    onError: (error) => showToast(getErrorMessage(error)),
  });

  const finishButton = (
    <Button
      variant="plain"
      label="Finish"
      disabled={chat.pendingText !== null}
      isLoading={finishMutation.isPending}
      onPress={finishMutation.mutate}
    />
  );
  const statusRow = (
    <View className="flex-row items-center gap-2 px-gutter">
      <View className="flex-1">
        <AiNotice />
      </View>
      <Badge
        tone={remainingMessageCount <= LOW_MESSAGE_COUNT ? 'warning' : 'accent'}
        label={`${remainingMessageCount} left`}
      />
    </View>
  );

  return (
    <Screen title={scenario.title} actions={finishButton}>
      <ChatView
        chat={chat}
        inputLabel="Ask the patient"
        accessory={statusRow}
        introduction={<Introduction scenario={scenario} />}
        exchanges={listExchanges(session)}
      />
    </Screen>
  );
}
