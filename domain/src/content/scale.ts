import { z } from 'zod';
import { otherNamesSchema } from './library';
import { idListSchema, regionSchema, slugSchema, textSchema } from './vocabulary';

export const SCALE_AREA_LABELS = {
  musculoskeletal: 'Musculoskeletal',
  pain: 'Pain',
  neuro: 'Neurological',
  'balance-geriatric': 'Balance and older adults',
  cardiorespiratory: 'Cardiorespiratory',
  icu: 'Intensive care',
  paediatric: 'Paediatric',
  'pelvic-health': 'Pelvic health',
  'mental-health': 'Mental health',
} as const;
export type ScaleArea = keyof typeof SCALE_AREA_LABELS;

const scaleOptionSchema = z.strictObject({
  label: textSchema,
  points: z.int(),
  /** Shown as soon as the option is chosen, whatever the total. */
  alert: textSchema.optional(),
});

const scaleItemSchema = z
  .strictObject({
    text: textSchema,
    input: z.enum(['radio', 'slider']).default('radio'),
    /** Items with the same subscale name get a subtotal beside the total. */
    subscale: textSchema.optional(),
    options: z.array(scaleOptionSchema).min(2),
  })
  .refine(
    ({ input, options }) =>
      input !== 'slider' || options.every(({ points }, index) => points === index),
    { path: ['options'], message: 'The points of each slider option must equal its index' },
  );

export const scaleSchema = z.strictObject({
  id: slugSchema,
  name: textSchema,
  otherNames: otherNamesSchema,
  summary: textSchema.max(160),
  area: z.enum(Object.keys(SCALE_AREA_LABELS) as ScaleArea[]),
  regions: z.array(regionSchema).min(1),
  authors: textSchema,
  rater: z.enum(['patient', 'clinician']),
  /** `two-sided`: both ends are abnormal, so no better/worse trend applies. */
  higherIs: z.enum(['better', 'worse', 'two-sided']),
  /** True when one result describes one side of the body. */
  isSided: z.boolean().default(false),
  totalFormat: z.enum(['number', 'roman', 'signed']).default('number'),
  instructions: textSchema,
  items: z.array(scaleItemSchema).min(1),
  bands: z.array(z.strictObject({ min: z.int(), max: z.int(), label: textSchema })).min(1),
  meaningfulChange: textSchema.optional(),
  notes: z.array(textSchema).default([]),
  topicIds: idListSchema,
});
export type Scale = z.infer<typeof scaleSchema>;
