import type { QuizItem } from '@plinth/domain/pack/quiz';
import { useRef, useState } from 'react';
import { View, type ScrollView } from 'react-native';
import { ScreenScroll } from '@/components/shell/Screen';
import { Button, Card, Heading, ProgressBar, Text } from '@/components/ui';
import { AnswerOptions } from './AnswerOptions';
import { PassageLink } from './PassageLink';

export interface QuizAnswer {
  item: QuizItem;
  chosenIndex: number;
  isCorrect: boolean;
}

interface QuizRoundProps {
  items: QuizItem[];
  onFinish(answers: QuizAnswer[]): void;
}

/** Asks `items` one at a time and explains each answer. */
export function QuizRound({ items, onFinish }: QuizRoundProps) {
  const [itemIndex, setItemIndex] = useState(0);
  const [answers, setAnswers] = useState<QuizAnswer[]>([]);
  const scrollViewRef = useRef<ScrollView>(null);
  const item = items[itemIndex];
  const answer = answers[itemIndex];
  const isLastItem = itemIndex === items.length - 1;
  if (!item) return null;

  return (
    <>
      <View className="gap-2 px-gutter pb-2">
        <View className="flex-row justify-between">
          <Text variant="overline" color="info">
            {item.type === 'tf' ? 'True or false' : 'Multiple choice'}
          </Text>
          <Text variant="caption" color="muted">
            {itemIndex + 1} of {items.length}
          </Text>
        </View>
        <ProgressBar label="Quiz progress" fraction={answers.length / items.length} />
      </View>
      <ScreenScroll key={item.id} ref={scrollViewRef}>
        <Heading testID="question-prompt" className="py-1">
          {item.prompt}
        </Heading>
        <AnswerOptions
          options={item.options}
          correctIndex={item.answerIndex}
          chosenIndex={answer?.chosenIndex ?? null}
          onChoose={(chosenIndex) =>
            setAnswers([
              ...answers,
              { item, chosenIndex, isCorrect: chosenIndex === item.answerIndex },
            ])
          }
        />
        {answer && (
          <Card
            aria-live="polite"
            className="gap-2.5"
            onLayout={() => scrollViewRef.current?.scrollToEnd()}
          >
            <Text variant="heading" color={answer.isCorrect ? 'success' : 'danger'}>
              {answer.isCorrect ? 'Correct' : 'Not quite'}
            </Text>
            <Text>{item.explanation}</Text>
            <PassageLink item={item} />
          </Card>
        )}
      </ScreenScroll>
      {answer && (
        <View className="border-t border-line p-gutter">
          <Button
            label={isLastItem ? 'See my score' : 'Next question'}
            onPress={() => (isLastItem ? onFinish(answers) : setItemIndex(itemIndex + 1))}
          />
        </View>
      )}
    </>
  );
}
