import { z } from 'zod';
import { otherNamesSchema } from './library';
import { difficultySchema, regionSchema, slugSchema, textSchema } from './vocabulary';

export const EXERCISE_CATEGORY_LABELS = {
  mobility: 'Mobility',
  strength: 'Strength',
  'motor-control': 'Motor control',
  balance: 'Balance',
  functional: 'Transfers and gait',
  neurological: 'Neurological',
  breathing: 'Breathing',
  'pelvic-floor': 'Pelvic floor',
  sport: 'Return to sport',
  stretch: 'Stretch',
} as const;
export type ExerciseCategory = keyof typeof EXERCISE_CATEGORY_LABELS;

export const exerciseSchema = z
  .strictObject({
    id: slugSchema,
    name: textSchema,
    otherNames: otherNamesSchema,
    category: z.enum(Object.keys(EXERCISE_CATEGORY_LABELS) as ExerciseCategory[]),
    difficulty: difficultySchema,
    regions: z.array(regionSchema).min(1),
    proprioceptive: z.boolean().default(false),
    isStretch: z.boolean().default(false),
    /** Set-up, movement and the common fault. */
    technique: textSchema,
    holdSec: z.int().positive().optional(),
    reps: z.int().positive().optional(),
    indication: textSchema,
    /** Input of the figure generator, which validates it. */
    pose: z.record(z.string(), z.unknown()),
  })
  .refine((exercise) => !exercise.isStretch || (exercise.holdSec && exercise.reps), {
    path: ['holdSec'],
    message: 'holdSec and reps are required when isStretch is true',
  });
export type Exercise = z.infer<typeof exerciseSchema>;
