import type { QuizItem } from '@plinth/domain/pack/quiz';
import type { QuizAnswer } from '@plinth/domain/study/round';
import { useRef, useState } from 'react';
import { View, type ScrollView } from 'react-native';
import { ScreenScroll } from '@/components/shell/Screen';
import { Button, Card, Heading, Text } from '@/components/ui';
import { AnswerOptions } from './AnswerOptions';
import { PassageLink } from './PassageLink';
import { TopicCaption } from './TopicCaption';

interface QuestionStepProps {
  item: QuizItem;
  isLastItem: boolean;
  /** Called when the user chooses an option. */
  onAnswer(answer: QuizAnswer): void;
  /** Called when the user leaves the explanation. */
  onContinue(answer: QuizAnswer): void;
}

export function QuestionStep({ item, isLastItem, onAnswer, onContinue }: QuestionStepProps) {
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const isCorrect = chosenIndex === item.answerIndex;

  function chooseOption(index: number): void {
    setChosenIndex(index);
    onAnswer({ item, isCorrect: index === item.answerIndex });
  }

  return (
    <>
      <ScreenScroll ref={scrollViewRef}>
        <View className="gap-1.5 py-1">
          <TopicCaption item={item} />
          <Heading testID="question-prompt">{item.prompt}</Heading>
        </View>
        <AnswerOptions
          options={item.options}
          correctIndex={item.answerIndex}
          chosenIndex={chosenIndex}
          onChoose={chooseOption}
        />
        {chosenIndex !== null && (
          <Card
            testID="answer-explanation"
            aria-live="polite"
            className="gap-2.5"
            onLayout={() => scrollViewRef.current?.scrollToEnd()}
          >
            <Text variant="heading" color={isCorrect ? 'success' : 'danger'}>
              {isCorrect ? 'Correct' : 'Not quite'}
            </Text>
            <Text>{item.explanation}</Text>
            <PassageLink item={item} />
          </Card>
        )}
      </ScreenScroll>
      {chosenIndex !== null && (
        <View className="border-t border-line p-gutter">
          <Button
            label={isLastItem ? 'See my score' : 'Next question'}
            onPress={() => onContinue({ item, isCorrect })}
          />
        </View>
      )}
    </>
  );
}
