import { z } from 'zod';

export const AI_NOTICE = 'Educational support, not a diagnosis';

/** `library`: rules and content alone. `language-model`: a language model added to that answer. */
export const answerSourceSchema = z.enum(['library', 'language-model']);
export type AnswerSource = z.infer<typeof answerSourceSchema>;
