import { compact, union, uniq } from 'es-toolkit/array';
import { z } from 'zod';
import {
  listItemSchema,
  patientFieldsSchema,
  prescriptionFieldsSchema,
  type FieldsOf,
} from './fields';

// A form holds text. These schemas convert it, and leave every rule to the record's own schema.

/** Returns null for blank `text`, and NaN unless it is a whole number. */
export function parseIntegerText(text: string): number | null {
  if (text.trim() === '') return null;
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}

const integerTextSchema = z.string().transform(parseIntegerText);
const patientShape = patientFieldsSchema.shape;
const prescriptionShape = prescriptionFieldsSchema.shape;

export const patientFormSchema = patientFieldsSchema
  .omit({ hypotheses: true })
  .extend({
    birthYear: integerTextSchema.pipe(patientShape.birthYear),
    pain: integerTextSchema.pipe(patientShape.pain),
    otherRedFlag: listItemSchema,
  })
  .transform(({ otherRedFlag, ...fields }) => ({
    ...fields,
    redFlags: union(fields.redFlags, compact([otherRedFlag])),
  }))
  .pipe(patientFieldsSchema.omit({ hypotheses: true }));

export type PatientFormInput = z.input<typeof patientFormSchema>;
export type PatientFormOutput = z.output<typeof patientFormSchema>;

export function toPatientFormInput(fields: FieldsOf<'patient'>): PatientFormInput {
  return {
    ...fields,
    birthYear: String(fields.birthYear ?? ''),
    pain: String(fields.pain ?? ''),
    otherRedFlag: '',
  };
}

export const hypothesesFormSchema = z.object({
  hypotheses: z
    .string()
    .transform((text) => uniq(compact(text.split('\n').map((line) => line.trim()))))
    // One field shows the whole list, so an item's issue is reported on the list.
    .superRefine((lines, context) => {
      const issue = patientShape.hypotheses.safeParse(lines).error?.issues[0];
      if (issue) context.addIssue(issue.message);
    }),
});

export const doseFormSchema = z.object({
  sets: integerTextSchema.pipe(prescriptionShape.sets),
  reps: integerTextSchema.pipe(prescriptionShape.reps),
  holdSec: integerTextSchema.pipe(prescriptionShape.holdSec),
  note: prescriptionShape.note,
});

export type Dose = z.output<typeof doseFormSchema>;

export function toDoseFormInput({
  sets,
  reps,
  holdSec,
  note,
}: Dose): z.input<typeof doseFormSchema> {
  return { sets: String(sets), reps: String(reps), holdSec: String(holdSec ?? ''), note };
}
