import { z } from 'zod';
import { clinicalAreaSchema, idListSchema, slugSchema, textSchema } from './vocabulary';

export const clinicalCaseSchema = z
  .strictObject({
    id: slugSchema,
    /** Shown before the user answers, so it must not reveal the answer. */
    title: textSchema.max(70),
    area: clinicalAreaSchema,
    patient: textSchema,
    history: textSchema,
    question: textSchema,
    options: z.array(textSchema).min(4).max(5),
    correctIndex: z.int().min(0),
    /** Why the correct option is correct. */
    reasoning: textSchema,
    /** One entry per incorrect option, in option order: why it is incorrect. */
    rebuttals: z.array(textSchema),
    management: textSchema,
    pathologyIds: idListSchema,
    testIds: idListSchema,
    topicIds: idListSchema,
  })
  .refine((entry) => entry.correctIndex < entry.options.length, {
    path: ['correctIndex'],
    message: 'correctIndex must be less than options.length',
  })
  .refine((entry) => entry.rebuttals.length === entry.options.length - 1, {
    path: ['rebuttals'],
    message: 'rebuttals.length must equal options.length - 1',
  });
export type ClinicalCase = z.infer<typeof clinicalCaseSchema>;
