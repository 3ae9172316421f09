import { z } from 'zod';
import { urgencySchema } from '../content/clinical-rules';
import { slugSchema } from '../content/vocabulary';
import { answerSourceSchema } from './notice';

export const MAX_FINDINGS_LENGTH = 4000;

export const consultRequestSchema = z.object({
  findings: z
    .string()
    .trim()
    .min(1, 'Describe the findings first')
    .max(MAX_FINDINGS_LENGTH, `Use ${MAX_FINDINGS_LENGTH} characters or fewer`),
});

const redFlagSchema = z.object({
  id: slugSchema,
  name: z.string(),
  urgency: urgencySchema,
  advice: z.string(),
  /** The user's words that raised the flag. */
  evidence: z.array(z.string()),
});
export type RedFlag = z.infer<typeof redFlagSchema>;

const hypothesisSchema = z.object({
  pathologyId: slugSchema,
  name: z.string(),
  /** The user's words that support it. Empty when `source` is the language model. */
  evidence: z.array(z.string()),
  source: answerSourceSchema,
});
export type Hypothesis = z.infer<typeof hypothesisSchema>;

const suggestedTestSchema = z.object({
  testId: slugSchema,
  name: z.string(),
  hypothesisNames: z.array(z.string()),
});
export type SuggestedTest = z.infer<typeof suggestedTestSchema>;

export const consultationSchema = z.object({
  /** Emergencies first. */
  redFlags: z.array(redFlagSchema),
  /** Best fit first. Empty when the findings give too little to go on. */
  hypotheses: z.array(hypothesisSchema),
  tests: z.array(suggestedTestSchema),
  /** The language model's explanation, or null without one. */
  reasoning: z.string().nullable(),
  source: answerSourceSchema,
  notice: z.string(),
});
export type Consultation = z.infer<typeof consultationSchema>;

export const saveConsultationSchema = consultRequestSchema.extend({ result: consultationSchema });
export type ConsultationRecord = z.infer<typeof saveConsultationSchema>;

export interface SavedConsultation extends ConsultationRecord {
  id: string;
  createdAt: string;
}

export function hasEmergency(redFlags: RedFlag[]): boolean {
  return redFlags.some(({ urgency }) => urgency === 'emergency');
}
