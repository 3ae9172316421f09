import { MAX_USER_MESSAGES, type ScenarioListItem } from '@plinth/domain/simulator/session';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Button, Sheet, Text } from '@/components/ui';
import { StartButton } from './StartButton';

interface ScenarioSheetProps {
  scenario: ScenarioListItem;
  isOpen: boolean;
  onClose(): void;
}

export function ScenarioSheet({ scenario, isOpen, onClose }: ScenarioSheetProps) {
  const { id, title, setting, lastFinishedSessionId } = scenario;

  function openSession(sessionId: string): void {
    onClose();
    router.navigate(`/simulator/${sessionId}`);
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <Text>{setting}</Text>
      <Text variant="small" color="muted">
        Take the history in your own words, in up to {MAX_USER_MESSAGES} messages. The patient tells
        you only what you ask about. Tap Finish for your assessment.
      </Text>
      <View className="gap-2">
        <StartButton label="Start the interview" scenarioId={id} onStarted={openSession} />
        {lastFinishedSessionId !== null && (
          <Button
            variant="secondary"
            label="See my last assessment"
            onPress={() => openSession(lastFinishedSessionId)}
          />
        )}
      </View>
    </Sheet>
  );
}
