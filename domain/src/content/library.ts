import { z } from 'zod';
import {
  clinicalAreaSchema,
  idListSchema,
  regionSchema,
  slugSchema,
  textListSchema,
  textSchema,
} from './vocabulary';

/** Abbreviations, eponyms, lay names and other spellings. Search matches them. */
export const otherNamesSchema = z.array(textSchema).default([]);

export const clinicalTestSchema = z.strictObject({
  id: slugSchema,
  name: textSchema,
  otherNames: otherNamesSchema,
  summary: textSchema.max(160),
  region: regionSchema,
  kind: z.enum(['ortho', 'neuro']),
  steps: z.array(textSchema).min(2),
  positiveCriteria: textSchema,
  interpretation: textSchema,
  cautions: textSchema,
  pathologyIds: z.array(slugSchema).min(1),
});
export type ClinicalTest = z.infer<typeof clinicalTestSchema>;

export const pathologySchema = z.strictObject({
  id: slugSchema,
  name: textSchema,
  otherNames: otherNamesSchema,
  summary: textSchema.max(160),
  area: clinicalAreaSchema,
  regions: z.array(regionSchema).min(1),
  /** How soon a suspected new case needs a doctor; absent when physiotherapy is first-line care. */
  referral: z.enum(['emergency', 'urgent', 'routine']).optional(),
  /** A typical presentation in a patient's words. */
  presentation: textSchema,
  signs: textListSchema,
  symptoms: textListSchema,
  /** Ids in symptoms.yaml. They link the pathologies that share a symptom. */
  symptomIds: z.array(slugSchema).min(1),
  causes: textListSchema,
  riskFactors: textListSchema,
  /** Condition names. A name that matches another pathology is shown as a link. */
  differentials: textListSchema,
  treatment: textSchema,
  /** Only needed for a test that does not list this pathology: the pack build links both ways. */
  testIds: idListSchema,
  scaleIds: idListSchema,
  exerciseIds: idListSchema,
  topicIds: idListSchema,
});
export type Pathology = z.infer<typeof pathologySchema>;

export const symptomSchema = z.strictObject({
  id: slugSchema,
  name: textSchema,
  otherNames: otherNamesSchema,
});
export type Symptom = z.infer<typeof symptomSchema>;

export const glossaryTermSchema = z.strictObject({
  id: slugSchema,
  term: textSchema,
  otherNames: otherNamesSchema,
  definition: textSchema,
});
export type GlossaryTerm = z.infer<typeof glossaryTermSchema>;
