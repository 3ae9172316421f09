import { z } from 'zod';
import { clinicalAreaSchema, difficultySchema, slugSchema, textSchema } from './vocabulary';

/** The parts of a history that a question can ask about. */
export const HISTORY_AREA_LABELS = {
  age: 'Age',
  onset: 'When it began',
  mechanism: 'How it began',
  location: 'Site of the symptoms',
  radiation: 'Spread of the symptoms',
  character: 'What it feels like',
  severity: 'Severity',
  'daily-pattern': 'Pattern over the day',
  aggravating: 'What makes it worse',
  relieving: 'What eases it',
  progression: 'Change since it began',
  'associated-symptoms': 'Swelling, stiffness, locking and other symptoms',
  'numbness-weakness': 'Numbness, tingling or weakness',
  'previous-episodes': 'Previous episodes',
  treatment: 'Treatment so far',
  investigations: 'Scans and other investigations',
  'medical-history': 'Medical history',
  surgery: 'Operations',
  medication: 'Medication',
  allergies: 'Allergies',
  'family-history': 'Family history',
  occupation: 'Work or school',
  activity: 'Exercise and hobbies',
  'daily-function': 'Effect on daily life',
  sleep: 'Sleep',
  home: 'Home and support',
  smoking: 'Smoking',
  'alcohol-drugs': 'Alcohol and drugs',
  mood: 'Mood and stress',
  concerns: 'Ideas and concerns',
  goals: 'Goals and expectations',
} as const;
export type HistoryArea = keyof typeof HISTORY_AREA_LABELS;
export const HISTORY_AREAS = Object.keys(HISTORY_AREA_LABELS) as HistoryArea[];
export const historyAreaSchema = z.enum(HISTORY_AREAS);

/** The red-flag screening questions. No key is also a key of HISTORY_AREA_LABELS. */
export const SCREENING_LABELS = {
  'bladder-bowel': 'Bladder or bowel change',
  'saddle-numbness': 'Saddle numbness or altered sexual function',
  'weight-loss': 'Weight loss or poor appetite',
  fever: 'Fever, sweats or feeling unwell',
  'night-pain': 'Night pain',
  'cancer-history': 'History of cancer',
  trauma: 'Recent trauma or falls',
  'steroids-osteoporosis': 'Steroid use or osteoporosis',
  'infection-risk': 'Recent infection or weakened immunity',
  'chest-pain': 'Chest pain or palpitations',
  breathlessness: 'Breathlessness',
  cough: 'Cough or haemoptysis',
  'calf-swelling': 'Calf pain or swelling',
  'clot-risk': 'Recent immobility, long travel or a previous clot',
  dizziness: 'Dizziness or blackouts',
  'vision-speech-swallowing': 'Change in vision, speech or swallowing',
  'severe-headache': 'Severe or new headache',
  'gait-coordination': 'Gait disturbance or clumsy hands',
  'hot-joint': 'A hot, red joint',
  'skin-change': 'Rash, wound or other skin change',
  'abdominal-symptoms': 'Abdominal pain, nausea or vomiting',
  bleeding: 'Abnormal bleeding or bruising',
  'self-harm': 'Thoughts of self-harm',
} as const;
export type ScreeningId = keyof typeof SCREENING_LABELS;
export const SCREENING_IDS = Object.keys(SCREENING_LABELS) as ScreeningId[];
export const screeningIdSchema = z.enum(SCREENING_IDS);

export const scenarioSchema = z
  .strictObject({
    /** Sent to the app, so it must not reveal the diagnosis. */
    id: slugSchema,
    /** Shown before the interview, so it must not reveal the diagnosis. */
    title: textSchema.max(70),
    /** The service that the patient presents to, which can differ from the pathology's area. */
    area: clinicalAreaSchema,
    difficulty: difficultySchema,
    /** One line of context, shown before the interview. */
    setting: textSchema.max(160),
    /** The patient and the diagnosis. It must never leave the server. */
    hiddenProfile: textSchema,
    pathologyIds: z.array(slugSchema).min(1),
    openingLine: textSchema,
    /** The patient's answer for every history area. */
    answers: z.record(historyAreaSchema, textSchema),
    /** The history areas that matter most for this patient. */
    keyAreas: z.array(historyAreaSchema).min(4).max(8),
    /** The screening questions that a complete history must cover, whatever their answers. */
    redFlags: z.array(screeningIdSchema).min(3).max(6),
    /** The patient's answers to screening questions. An absent key means a plain "no". */
    screeningAnswers: z.partialRecord(screeningIdSchema, textSchema),
    /**
     * The redFlags whose answers indicate serious pathology. A symptom with a benign or known,
     * stable cause has an entry in screeningAnswers but is not listed here.
     */
    presentRedFlags: z.array(screeningIdSchema).default([]),
    /** Reveals the diagnosis, so it is shown only with the assessment. */
    teachingPoint: textSchema,
  })
  .refine((entry) => entry.redFlags.every((id) => id in entry.screeningAnswers), {
    path: ['screeningAnswers'],
    message: 'screeningAnswers must have a key for every id in redFlags',
  })
  .refine((entry) => entry.presentRedFlags.every((id) => entry.redFlags.includes(id)), {
    path: ['presentRedFlags'],
    message: 'presentRedFlags must be a subset of redFlags',
  });
export type Scenario = z.infer<typeof scenarioSchema>;
