import { format } from 'date-fns/format';
import type { RecordKind } from './fields';
import type { FieldValue } from './record';

export const KIND_LABELS: Record<RecordKind, string> = {
  patient: 'Patient',
  session: 'Session',
  prescription: 'Exercise',
  scaleResult: 'Scale result',
  audioPart: 'Recording',
};

export const SIDE_LABELS = { left: 'Left', right: 'Right' } as const;
export type Side = keyof typeof SIDE_LABELS;
export const SIDES = Object.keys(SIDE_LABELS) as Side[];

/** The fields that users see. */
export const FIELD_LABELS = {
  name: 'Name',
  birthYear: 'Year of birth',
  complaint: 'Complaint',
  chief: 'Presenting problem',
  onset: 'Onset',
  pain: 'Pain',
  aggravating: 'Aggravating factors',
  relieving: 'Relieving factors',
  redFlags: 'Red flags',
  hypotheses: 'Hypotheses',
  notes: 'Notes',
  transcript: 'Transcript',
  exerciseName: 'Exercise',
  sets: 'Sets',
  reps: 'Repetitions',
  holdSec: 'Hold (seconds)',
  note: 'Note for the patient',
  scaleName: 'Scale',
  totalLabel: 'Total',
};

export function findFieldLabel(field: string): string | undefined {
  return FIELD_LABELS[field as keyof typeof FIELD_LABELS];
}

/** Offered as a checklist. A record stores the text itself, and can hold any other text. */
export const COMMON_RED_FLAGS = [
  'Bladder, bowel or sexual dysfunction',
  'Saddle numbness',
  'Progressive weakness or unsteady gait',
  'History of cancer',
  'Unexplained weight loss',
  'Constant or night pain',
  'Fever or feeling unwell',
  'Recent significant trauma',
  'Osteoporosis or long-term steroid use',
  'Chest pain or breathlessness',
  'Hot, swollen calf',
  'Dizziness, double vision or slurred speech',
];

export function formatFieldValue(value: FieldValue | undefined): string {
  const text = Array.isArray(value) ? value.join(', ') : String(value ?? '');
  return text === '' ? 'Not recorded' : text;
}

export function formatRecordDate(timestamp: string | number): string {
  return format(timestamp, 'd MMM yyyy');
}

export function formatRecordDateTime(timestamp: string): string {
  return format(timestamp, 'd MMM yyyy, HH:mm');
}

/** Formats as minutes and seconds, for example "12:05". */
export function formatDuration(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
