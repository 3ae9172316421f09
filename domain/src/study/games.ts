import { shuffle, uniqBy } from 'es-toolkit/array';
import { z } from 'zod';
import { difficultySchema, slugSchema } from '../content/vocabulary';
import type { QuizItem } from '../pack/quiz';
import { shuffleOptions } from './questions';

export const GAME_ROUND_SIZE = 10;
export const REVIEW_ROUND_SIZE = 20;

/** Parses route parameters. An absent filter matches every item. */
export const gameSchema = z.object({
  mode: z.enum(['flashcards', 'quiz', 'true-or-false']),
  category: slugSchema.optional(),
  difficulty: z.coerce.number().pipe(difficultySchema).optional(),
});
export type Game = z.infer<typeof gameSchema>;
export type GameMode = Game['mode'];
export type StudyFilters = Omit<Game, 'mode'>;

export const GAME_MODES = gameSchema.shape.mode.options;

export const GAME_LABELS: Record<GameMode, string> = {
  flashcards: 'Flashcards',
  quiz: 'Quiz',
  'true-or-false': 'True or false',
};

const ITEM_TYPES: Record<GameMode, QuizItem['type']> = {
  flashcards: 'card',
  quiz: 'mcq',
  'true-or-false': 'tf',
};

/** Returns up to `GAME_ROUND_SIZE` random items that match the game's mode and filters. */
export function selectGameItems(
  items: QuizItem[],
  { mode, category, difficulty }: Game,
): QuizItem[] {
  const matchingItems = items.filter(
    (item) =>
      item.type === ITEM_TYPES[mode] &&
      (!category || item.category === category) &&
      (!difficulty || item.difficulty === difficulty),
  );
  // Two topics can ask the same question.
  const distinctItems = uniqBy(shuffle(matchingItems), ({ prompt }) => prompt);
  return distinctItems.slice(0, GAME_ROUND_SIZE).map(shuffleOptions);
}
