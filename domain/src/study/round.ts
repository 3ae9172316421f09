import { uniqBy } from 'es-toolkit/array';
import type { QuizItem } from '../pack/quiz';

export interface QuizAnswer {
  item: QuizItem;
  isCorrect: boolean;
}

export interface Round {
  /** The items still to ask. The first is the current item. */
  queue: QuizItem[];
  /** Every attempt, so a re-queued card appears more than once. */
  answers: QuizAnswer[];
}

/** Removes the current item. A card answered incorrectly moves to the end of the queue. */
export function advanceRound({ queue, answers }: Round, answer: QuizAnswer): Round {
  const remainingItems = queue.slice(1);
  const isRequeued = answer.item.type === 'card' && !answer.isCorrect;
  return {
    queue: isRequeued ? [...remainingItems, answer.item] : remainingItems,
    answers: [...answers, answer],
  };
}

export function listFirstAttempts({ answers }: Round): QuizAnswer[] {
  return uniqBy(answers, ({ item }) => item.id);
}
