import { z } from 'zod';
import { textListSchema, textSchema } from './vocabulary';

const MIN_EXAMPLE_COUNT = 25;

/** The training data for one intent of a classifier. */
export interface QuestionSet<Intent extends string> {
  id: Intent;
  /** Words and phrases that share one feature, so a keyword works without its own example. */
  keywords: string[];
  examples: string[];
}

export function createQuestionSetSchema<Intent extends string>(intents: readonly Intent[]) {
  return z.strictObject({
    id: z.literal(intents),
    keywords: textListSchema,
    examples: z.array(textSchema).min(MIN_EXAMPLE_COUNT),
  });
}
