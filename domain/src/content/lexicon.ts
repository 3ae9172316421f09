import { z } from 'zod';
import { itemTypeSchema, slugSchema, textListSchema, textSchema } from './vocabulary';

export const shorthandSchema = z.strictObject({
  expansion: textSchema,
  /** Abbreviations, contractions and informal spellings that are read as `expansion`. */
  forms: textListSchema,
});
export type Shorthand = z.infer<typeof shorthandSchema>;

/** Inclusive, in years. */
export const ageRangeSchema = z.tuple([z.number().min(0), z.number().max(120)]);

/**
 * `a + b`: both parts, close together in one sentence, in any order.
 * `a, b`: either phrase. `a/b`: either word. `38..43`: a number in that range.
 * `$id`: a mention of a concept that is defined earlier.
 */
const patternSchema = z.string().regex(/^[a-z0-9$][a-z0-9 ,+/$.-]*$/, 'Invalid pattern character');

export const conceptSchema = z.strictObject({
  id: slugSchema,
  /** A qualifier, such as "sudden", has a clinical meaning only beside another concept. */
  isQualifier: z.boolean().default(false),
  /** Makes a red flag by resemblance more or less likely. */
  concern: z.enum(['alarming', 'reassuring']).optional(),
  patterns: z.array(patternSchema).min(1),
  /** A match that shares a word with a match of this pattern is discarded. */
  except: patternSchema.optional(),
  /** A stated age in this range is also a mention of the concept. */
  ageRange: ageRangeSchema.optional(),
});
export type Concept = z.infer<typeof conceptSchema>;

/** What lay wording in a search query stands for. */
export const layTermSchema = z
  .strictObject({
    pattern: patternSchema,
    /** Added to the query. */
    clinicalWords: textSchema.optional(),
    /** Results of this type rank higher. */
    itemType: itemTypeSchema.optional(),
  })
  .refine((entry) => entry.clinicalWords ?? entry.itemType, 'Expected clinicalWords or itemType');
export type LayTerm = z.infer<typeof layTermSchema>;

/** How someone who lacks the clinical words would describe each entry of `type`. Never shown. */
export const layDescriptionsSchema = z.strictObject({
  type: itemTypeSchema,
  descriptionById: z.record(slugSchema, textSchema),
});

/** The server file at `SERVER_LEXICON_PATH`. */
export interface Lexicon {
  shorthand: Shorthand[];
  concepts: Concept[];
  /** The targets of spelling correction, in order of preference. */
  contentWords: string[];
  /** Correctly spelt words that the content does not use. They are never corrected. */
  dictionaryWords: string[];
}

export const SERVER_LEXICON_PATH = 'lexicon.v1.json';
