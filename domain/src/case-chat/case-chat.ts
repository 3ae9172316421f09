import { z } from 'zod';
import { chatTextSchema } from '../ai/chat';
import type { AnswerSource } from '../ai/notice';
import type { ItemReference } from '../content/vocabulary';

export const SERVER_CASE_CHAT_MODEL_PATH = 'case-chat-model.v1.json';

export const CASE_CHAT_INTENTS = [
  'why-not',
  'reasoning',
  'tests',
  'treatment',
  'exercises',
  'signs',
  'causes',
  'differentials',
  'referral',
  'definition',
  'thanks',
  'unknown',
] as const;
export type CaseChatIntent = (typeof CASE_CHAT_INTENTS)[number];

export const MAX_PREVIOUS_QUESTIONS = 3;

export const caseQuestionSchema = z.object({
  /** The date of a case that the user has answered. */
  date: z.iso.date().refine((date) => date >= '1970', 'Expected a date in 1970 or later'),
  question: chatTextSchema,
  /** Oldest first. They give a language model the context of a follow-up question. */
  previousQuestions: z.array(chatTextSchema).max(MAX_PREVIOUS_QUESTIONS).default([]),
});
export type CaseQuestion = z.infer<typeof caseQuestionSchema>;

export interface ItemLink extends ItemReference {
  title: string;
}

export interface LibraryAnswer {
  text: string;
  links: ItemLink[];
}

export interface CaseChatReply extends LibraryAnswer {
  source: AnswerSource;
  notice: string;
}
