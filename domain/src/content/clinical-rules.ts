import { z } from 'zod';
import { ageRangeSchema } from './lexicon';
import { idListSchema, slugSchema, textListSchema, textSchema } from './vocabulary';

export const urgencySchema = z.enum(['emergency', 'urgent']);

/** The ids are concept ids, and only affirmed mentions count. */
const criterionSchema = z
  .strictObject({
    /** Each group needs one of its concepts. */
    allOf: z.array(z.array(slugSchema).min(1)).default([]),
    twoOf: z.array(slugSchema).min(2).optional(),
    noneOf: idListSchema,
  })
  .refine(({ allOf, twoOf }) => allOf.length > 0 || twoOf, 'Expected allOf or twoOf');
export type Criterion = z.infer<typeof criterionSchema>;

export const redFlagRuleSchema = z.strictObject({
  id: slugSchema,
  name: textSchema,
  urgency: urgencySchema,
  advice: textSchema,
  pathologyIds: idListSchema,
  /** Phrases that describe the emergency. Findings that resemble them raise a general flag. */
  warningSigns: z.array(textSchema).default([]),
  /** Any one criterion raises the flag. */
  criteria: z.array(criterionSchema).min(1),
});
export type RedFlagRule = z.infer<typeof redFlagRuleSchema>;

/** How a pathology is typically described in a history. `id` is the pathology's. */
export const presentationSchema = z.strictObject({
  id: slugSchema,
  ageRange: ageRangeSchema,
  findings: textListSchema,
});
export type Presentation = z.infer<typeof presentationSchema>;

export const benignPresentationSchema = presentationSchema.omit({ ageRange: true });
