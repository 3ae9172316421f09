import type { QuizItem } from '@plinth/domain/pack/quiz';
import {
  advanceRound,
  listFirstAttempts,
  type QuizAnswer,
  type Round,
} from '@plinth/domain/study/round';
import { useState } from 'react';
import { View } from 'react-native';
import { ProgressBar, Text } from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { FlashcardStep } from './FlashcardStep';
import { QuestionStep } from './QuestionStep';

const TYPE_LABELS = { mcq: 'Multiple choice', tf: 'True or false', card: 'Flashcard' };

interface QuizRoundProps {
  items: QuizItem[];
  /** Receives the first attempt at each item. */
  onFinish(answers: QuizAnswer[]): void;
}

/** Asks `items` one at a time, and records each answer in the statistics and review schedule. */
export function QuizRound({ items, onFinish }: QuizRoundProps) {
  const { recordAnswer } = useAccount().study;
  const [round, setRound] = useState<Round>({ queue: items, answers: [] });
  const [item] = round.queue;
  if (!item) return null;
  const completedCount = items.length - round.queue.length;
  // A re-queued card has no fixed index, so cards show the remaining count.
  const progressLabel =
    item.type === 'card'
      ? `${round.queue.length} to go`
      : `${completedCount + 1} of ${items.length}`;

  function showNextItem(answer: QuizAnswer): void {
    const nextRound = advanceRound(round, answer);
    if (nextRound.queue.length === 0) onFinish(listFirstAttempts(nextRound));
    else setRound(nextRound);
  }

  function answerCard(answer: QuizAnswer): void {
    recordAnswer(answer);
    showNextItem(answer);
  }

  return (
    <>
      <View className="gap-2 px-gutter py-2">
        <View className="flex-row justify-between">
          <Text variant="overline" color="info">
            {TYPE_LABELS[item.type]}
          </Text>
          <Text testID="round-progress" variant="caption" color="muted">
            {progressLabel}
          </Text>
        </View>
        <ProgressBar label="Quiz progress" fraction={completedCount / items.length} />
      </View>
      {item.type === 'card' ? (
        <FlashcardStep key={round.answers.length} item={item} onAnswer={answerCard} />
      ) : (
        <QuestionStep
          key={round.answers.length}
          item={item}
          isLastItem={round.queue.length === 1}
          onAnswer={recordAnswer}
          onContinue={showNextItem}
        />
      )}
    </>
  );
}
