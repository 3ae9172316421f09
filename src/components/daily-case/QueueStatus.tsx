import { MAX_QUEUED_ANSWER_AGE_DAYS } from '@plinth/domain/daily-case/daily-case';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton, Notice } from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { formatCount } from '@/lib/format';

/** Reports offline answers that are not yet sent, or that the server refused. */
export function QueueStatus() {
  const { dailyCase } = useAccount();
  const { queuedAnswers, refusedDates } = useStore(dailyCase);

  if (refusedDates.length > 0) {
    const message = `${formatCount(refusedDates.length, 'offline answer')} could not be counted. Offline answers need Pro, the right date on your phone, and a connection within ${MAX_QUEUED_ANSWER_AGE_DAYS} days.`;
    return (
      <View className="flex-row items-center pb-2 pl-gutter pr-1">
        <View className="flex-1">
          <Notice tone="warning" message={message} />
        </View>
        <IconButton
          icon={X}
          label="Dismiss"
          onPress={() => dailyCase.setState({ refusedDates: [] })}
        />
      </View>
    );
  }
  if (queuedAnswers.length === 0) return null;
  return (
    <View className="px-gutter pb-2">
      <Notice message={`${formatCount(queuedAnswers.length, 'answer')} waiting to be sent`} />
    </View>
  );
}
