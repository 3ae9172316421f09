import { z } from 'zod';

export const packFileSchema = z.object({
  path: z.string(),
  sha256: z.string(),
  sizeBytes: z.int(),
  paid: z.boolean(),
});
export type PackFile = z.infer<typeof packFileSchema>;

export const manifestSchema = z.object({
  formatVersion: z.literal(1),
  /** Derived from the file hashes: compare for equality, not for order. */
  version: z.int(),
  sizeBytes: z.int(),
  files: z.array(packFileSchema),
});
export type Manifest = z.infer<typeof manifestSchema>;
