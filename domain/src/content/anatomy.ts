import { z } from 'zod';
import { otherNamesSchema } from './library';
import { regionSchema, slugSchema, textSchema } from './vocabulary';

const anatomyFields = {
  id: slugSchema,
  name: textSchema,
  otherNames: otherNamesSchema,
  regions: z.array(regionSchema).min(1),
  description: textSchema,
};

export const anatomyItemSchema = z.discriminatedUnion('type', [
  z.strictObject({
    ...anatomyFields,
    type: z.literal('muscle'),
    origin: textSchema,
    insertion: textSchema,
    innervation: textSchema,
    action: textSchema,
  }),
  z.strictObject({
    ...anatomyFields,
    type: z.enum(['bone', 'ligament', 'tendon', 'joint', 'system']),
  }),
]);
export type AnatomyItem = z.infer<typeof anatomyItemSchema>;
