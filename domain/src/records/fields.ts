import { z } from 'zod';
import { slugSchema } from '../content/vocabulary';
import { AUDIO_TYPES, MAX_RECORDING_MS } from './audio';

export const PAIN_RANGE = { min: 0, max: 10 };
export const MAX_NOTES_LENGTH = 20_000;
export const MAX_TRANSCRIPT_LENGTH = 60_000;
const MIN_BIRTH_YEAR = 1900;

/** Removes NUL and unpaired surrogates, which pasted text can hold and PostgreSQL cannot. */
function removeInvalidCharacters(text: string): string {
  return text.replace(/([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g, '$1');
}

function createTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite(removeInvalidCharacters)
    .max(maxLength, `Use ${maxLength} characters or fewer`);
}

function createIntegerSchema(min: number, max: number) {
  const message = `Enter a whole number from ${min} to ${max}`;
  return z.int(message).min(min, message).max(max, message);
}

export const timestampSchema = z.iso
  .datetime()
  .max(30)
  .refine((timestamp) => timestamp >= '1970', 'Expected a timestamp in 1970 or later');

/** Null means not recorded. */
const painSchema = createIntegerSchema(PAIN_RANGE.min, PAIN_RANGE.max).nullable();

export const listItemSchema = createTextSchema(200).trim();
const listSchema = z.array(listItemSchema.min(1)).max(40, 'Keep this list to 40 entries');

const BIRTH_YEAR_MESSAGE = `Enter a year from ${MIN_BIRTH_YEAR} to this year`;

export const historySchema = z.object({
  chief: createTextSchema(4000).trim(),
  onset: createTextSchema(2000).trim(),
  pain: painSchema,
  aggravating: createTextSchema(2000).trim(),
  relieving: createTextSchema(2000).trim(),
  redFlags: listSchema,
});

/** The history is flattened into the patient, because edits are merged by top-level field. */
export const patientFieldsSchema = z.object({
  name: z
    .string()
    .overwrite((name) => removeInvalidCharacters(name).replace(/\s+/g, ' ').trim())
    .min(2, 'Enter a name of at least 2 characters')
    .max(80, 'Use 80 characters or fewer'),
  birthYear: z
    .int(BIRTH_YEAR_MESSAGE)
    .refine(
      (year) => year >= MIN_BIRTH_YEAR && year <= new Date().getFullYear(),
      BIRTH_YEAR_MESSAGE,
    )
    .nullable(),
  complaint: createTextSchema(500).trim(),
  ...historySchema.shape,
  hypotheses: listSchema,
});

export const sessionFieldsSchema = z.object({
  date: timestampSchema,
  notes: createTextSchema(MAX_NOTES_LENGTH),
  pain: painSchema,
  /** True until the user taps "Save session". */
  isDraft: z.boolean(),
  transcript: createTextSchema(MAX_TRANSCRIPT_LENGTH).nullable(),
  summary: createTextSchema(8000).nullable(),
  summaryStatus: z.enum(['none', 'pending', 'done', 'failed']),
  /** The cause, for the user, while `summaryStatus` is "failed". */
  summaryError: createTextSchema(200).nullable(),
});

export const prescriptionFieldsSchema = z.object({
  exerciseId: slugSchema.max(200),
  /** A copy, so the prescription stays readable if a later pack removes the exercise. */
  exerciseName: createTextSchema(200),
  sets: createIntegerSchema(1, 20),
  reps: createIntegerSchema(1, 200),
  holdSec: createIntegerSchema(1, 3600).nullable(),
  note: createTextSchema(1000).trim(),
});

/** A snapshot that is displayed without the pack, so a later pack cannot change it. */
export const scaleResultFieldsSchema = z.object({
  scaleId: slugSchema.max(200),
  scaleName: createTextSchema(200),
  date: timestampSchema,
  side: z.enum(['left', 'right']).nullable(),
  /** The points of each item. */
  answers: z.array(z.int()).min(1).max(200),
  total: z.int(),
  /** `total` in the scale's notation, for example "IV" or "+2". */
  totalLabel: createTextSchema(20),
  minTotal: z.int(),
  maxTotal: z.int(),
  band: createTextSchema(500),
  /** Warnings raised by single answers, whatever the total. */
  alerts: z.array(createTextSchema(1000)).max(40),
});

export const audioPartFieldsSchema = z.object({
  durationMs: z.int().min(1).max(MAX_RECORDING_MS),
  mimeType: z.enum(AUDIO_TYPES),
  sizeBytes: z.int().positive(),
});

export const FIELD_SCHEMAS = {
  patient: patientFieldsSchema,
  session: sessionFieldsSchema,
  prescription: prescriptionFieldsSchema,
  scaleResult: scaleResultFieldsSchema,
  audioPart: audioPartFieldsSchema,
};

export type RecordKind = keyof typeof FIELD_SCHEMAS;
export type FieldsOf<Kind extends RecordKind> = z.infer<(typeof FIELD_SCHEMAS)[Kind]>;

export const BLANK_PATIENT: FieldsOf<'patient'> = {
  name: '',
  birthYear: null,
  complaint: '',
  chief: '',
  onset: '',
  pain: null,
  aggravating: '',
  relieving: '',
  redFlags: [],
  hypotheses: [],
};

export function createBlankSession(): FieldsOf<'session'> {
  return {
    date: new Date().toISOString(),
    notes: '',
    pain: null,
    isDraft: true,
    transcript: null,
    summary: null,
    summaryStatus: 'none',
    summaryError: null,
  };
}
