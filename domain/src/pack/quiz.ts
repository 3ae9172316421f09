import type { Difficulty } from '../content/vocabulary';

/** A quiz item as stored in the pack. */
export interface QuizItem {
  /** `<topicId>/<source id>` */
  id: string;
  topicId: string;
  /** The subject id. */
  category: string;
  /** The heading of the section that teaches the item. */
  headingId: string;
  difficulty: Difficulty;
  type: 'mcq' | 'tf' | 'card';
  prompt: string;
  /** Empty for a card. */
  options: string[];
  answerIndex: number;
  explanation: string;
}
