import type { ScaleAnswers } from '@plinth/domain/scales/scoring';
import { View } from 'react-native';
import { Button, ProgressBar, Text } from '@/components/ui';

interface ScorerBarProps {
  answers: ScaleAnswers;
  /** Null until every item is answered. */
  formattedTotal: string | null;
  onShowFirstUnanswered(): void;
  onShowResult(): void;
}

/** Pinned below the items: progress while the scale is incomplete, and then the total. */
export function ScorerBar({
  answers,
  formattedTotal,
  onShowFirstUnanswered,
  onShowResult,
}: ScorerBarProps) {
  const answeredCount = answers.filter((answer) => answer !== null).length;
  return (
    <View className="flex-row items-center gap-3 border-t border-line px-gutter py-2.5">
      {formattedTotal === null ? (
        <>
          <View className="flex-1 gap-1.5">
            <Text variant="label">
              {answeredCount} of {answers.length} answered
            </Text>
            <ProgressBar label="Items answered" fraction={answeredCount / answers.length} />
          </View>
          <Button variant="secondary" label="First missing" onPress={onShowFirstUnanswered} />
        </>
      ) : (
        <>
          <Text variant="title" aria-live="polite" className="flex-1">
            Total {formattedTotal}
          </Text>
          <Button variant="secondary" label="See result" onPress={onShowResult} />
        </>
      )}
    </View>
  );
}
