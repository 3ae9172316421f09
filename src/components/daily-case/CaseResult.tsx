import { listRebuttals, type AnsweredCase } from '@plinth/domain/daily-case/daily-case';
import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useRef } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { AnswerOptions } from '@/components/quiz/AnswerOptions';
import { ScreenScroll } from '@/components/shell/Screen';
import { Button, Card, Heading, Section, Text } from '@/components/ui';
import { GUTTER } from '@/constants/theme';
import { CaseLinks } from './CaseLinks';
import { CasePassage, CasePresentation } from './CasePresentation';
import { StreakBadge } from './StreakBadge';

/** An answered case. It opens at the verdict, with the presentation above it. */
export function CaseResult({ dailyCase }: { dailyCase: AnsweredCase }) {
  const { date, options, correctIndex, chosenIndex, correct, reasoning, management } = dailyCase;
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);

  function scrollToVerdict({ nativeEvent }: LayoutChangeEvent): void {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y - GUTTER / 2, animated: false });
  }

  return (
    <ScreenScroll ref={scrollViewRef}>
      <CasePresentation dailyCase={dailyCase} />
      <AnswerOptions options={options} correctIndex={correctIndex} chosenIndex={chosenIndex} />
      <Card testID="case-verdict" aria-live="polite" className="gap-3" onLayout={scrollToVerdict}>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Heading variant="title" color={correct ? 'success' : 'danger'}>
            {correct ? 'Correct' : 'Not quite'}
          </Heading>
          <StreakBadge today={date} />
        </View>
        <Text variant="strong">Answer: {options[correctIndex]}</Text>
        <CasePassage title="Clinical reasoning" text={reasoning} />
        <CasePassage title="Management" text={management} />
        <Button
          icon={Sparkles}
          label="Ask AI"
          onPress={() => router.navigate(`/case-chat/${date}`)}
        />
      </Card>
      <Section title="Why not the others">
        <Card className="gap-3">
          {listRebuttals(dailyCase).map(({ option, rebuttal }) => (
            <View key={option} className="gap-0.5">
              <Text variant="label">
                {option === options[chosenIndex] ? `${option} (your answer)` : option}
              </Text>
              <Text variant="small" color="muted">
                {rebuttal}
              </Text>
            </View>
          ))}
        </Card>
      </Section>
      <CaseLinks clinicalCase={dailyCase} />
    </ScreenScroll>
  );
}
