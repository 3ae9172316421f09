import { z } from 'zod';
import { difficultySchema, regionSchema, slugSchema, textSchema } from './vocabulary';

export const subjectSchema = z.strictObject({
  id: slugSchema,
  axis: textSchema,
  name: textSchema,
  order: z.int().positive(),
  /** In teaching order. */
  topicIds: z.array(slugSchema).min(1),
});
export type Subject = z.infer<typeof subjectSchema>;

export const topicFrontMatterSchema = z.strictObject({
  title: textSchema,
  isSample: z.boolean(),
  /** Public: shown in lists and search results for locked topics too. */
  summary: textSchema.max(160),
  regions: z.array(regionSchema).default([]),
});
export type TopicFrontMatter = z.infer<typeof topicFrontMatterSchema>;

const quizItemFields = {
  /** Unique within the topic. Review schedules are keyed by it, so it must not change. */
  id: slugSchema,
  difficulty: difficultySchema,
  /** Text of the heading whose section teaches the item. */
  section: textSchema,
  prompt: textSchema,
  /** For a `card`, the back of the card. */
  explanation: textSchema,
};

export const quizSourceItemSchema = z.discriminatedUnion('type', [
  z.strictObject({
    ...quizItemFields,
    type: z.literal('mcq'),
    options: z.array(textSchema).length(4),
    answerIndex: z.int().min(0).max(3),
  }),
  // answerIndex 0 is "True" and 1 is "False".
  z.strictObject({ ...quizItemFields, type: z.literal('tf'), answerIndex: z.literal([0, 1]) }),
  z.strictObject({ ...quizItemFields, type: z.literal('card') }),
]);
export type QuizSourceItem = z.infer<typeof quizSourceItemSchema>;
