import { shuffle } from 'es-toolkit/array';
import type { QuizItem } from '../pack/quiz';

/** Shuffles the options of a multiple-choice item. Other items are returned unchanged. */
export function shuffleOptions(item: QuizItem): QuizItem {
  if (item.type !== 'mcq') return item;
  const shuffled = shuffle(item.options.map((text, sourceIndex) => ({ text, sourceIndex })));
  return {
    ...item,
    options: shuffled.map(({ text }) => text),
    answerIndex: shuffled.findIndex(({ sourceIndex }) => sourceIndex === item.answerIndex),
  };
}

/** Returns the topic's multiple-choice items, then its true-or-false items, each group shuffled. */
export function createTopicQuiz(items: QuizItem[], topicId: string): QuizItem[] {
  return ['mcq', 'tf']
    .flatMap((type) =>
      shuffle(items.filter((item) => item.topicId === topicId && item.type === type)),
    )
    .map(shuffleOptions);
}
