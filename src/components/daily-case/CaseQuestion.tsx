import type { UnansweredCase } from '@plinth/domain/daily-case/daily-case';
import { useState } from 'react';
import { View } from 'react-native';
import { ScreenScroll } from '@/components/shell/Screen';
import { Button, ChoiceRow, ErrorNotice, Text } from '@/components/ui';
import { useCaseAnswerMutation } from '@/lib/daily-case/queries';
import { CasePresentation } from './CasePresentation';

export function CaseQuestion({ dailyCase }: { dailyCase: UnansweredCase }) {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const answerMutation = useCaseAnswerMutation(dailyCase);

  function selectOption(index: number): void {
    if (!answerMutation.isPending) setSelectedIndex(index);
  }

  return (
    <>
      <ScreenScroll>
        <CasePresentation dailyCase={dailyCase} />
        <View role="radiogroup" aria-label="Options" className="gap-2">
          {dailyCase.options.map((option, index) => (
            <ChoiceRow
              key={option}
              label={option}
              isSelected={index === selectedIndex}
              onPress={() => selectOption(index)}
            />
          ))}
        </View>
        <Text variant="small" color="muted" className="text-center">
          You have one answer. Right or wrong, it counts towards your streak.
        </Text>
      </ScreenScroll>
      {selectedIndex !== null && (
        <View className="gap-2 border-t border-line p-gutter">
          <ErrorNotice error={answerMutation.error} />
          <Button
            label="Submit answer"
            isLoading={answerMutation.isPending}
            onPress={() => answerMutation.mutate(selectedIndex)}
          />
        </View>
      )}
    </>
  );
}
