import type { QuizAnswer } from '@plinth/domain/study/round';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { ScreenScroll } from '@/components/shell/Screen';
import { Card, Heading, HeroCard, Section, Text } from '@/components/ui';
import { formatCount, formatPercent } from '@/lib/format';
import { openPassage } from './PassageLink';

/** The score and the missed items. `children` are the actions that follow the round. */
export function QuizResult({ answers, children }: PropsWithChildren<{ answers: QuizAnswer[] }>) {
  const missedItems = answers.filter(({ isCorrect }) => !isCorrect).map(({ item }) => item);
  const correctCount = answers.length - missedItems.length;
  return (
    <ScreenScroll>
      <HeroCard>
        <View className="items-center gap-1 py-3">
          <Text variant="overline" color="onHeroMuted">
            Your score
          </Text>
          <Heading testID="quiz-score" variant="display" color="onHero">
            {correctCount} of {answers.length}
          </Heading>
          <Text color="onHeroMuted">
            {missedItems.length === 0
              ? 'Full marks'
              : `${formatPercent(correctCount / answers.length)} · ${formatCount(missedItems.length, 'point')} to revisit`}
          </Text>
        </View>
      </HeroCard>
      {children}
      {missedItems.length > 0 && (
        <Section title="Worth another look">
          {missedItems.map((item) => (
            <Card key={item.id} className="gap-1.5" onPress={() => openPassage(item)}>
              <Text variant="label">{item.prompt}</Text>
              <Text variant="small" color="muted">
                {item.explanation}
              </Text>
              <Text variant="label" color="accent">
                Read the passage
              </Text>
            </Card>
          ))}
        </Section>
      )}
    </ScreenScroll>
  );
}
