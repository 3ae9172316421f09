import { orderBy, sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { filterByKind, type RecordOf, type StoredRecord } from './record';

/** All records of one patient. */
export interface PatientChart {
  patient: RecordOf<'patient'>;
  /** Newest first. */
  sessions: RecordOf<'session'>[];
  /** In the order prescribed. */
  prescriptions: RecordOf<'prescription'>[];
  /** Newest first. */
  scaleResults: RecordOf<'scaleResult'>[];
  /** In the order recorded. */
  audioParts: RecordOf<'audioPart'>[];
}

function sortNewestFirst<Item extends { fields: { date: string } }>(records: Item[]): Item[] {
  return orderBy(records, [(record) => record.fields.date], ['desc']);
}

/** Groups one patient's `records`. Returns null when the patient is not among them. */
export function buildChart(records: StoredRecord[]): PatientChart | null {
  const [patient] = filterByKind(records, 'patient');
  if (!patient) return null;
  return {
    patient,
    sessions: sortNewestFirst(filterByKind(records, 'session')),
    prescriptions: sortBy(filterByKind(records, 'prescription'), ['createdAt']),
    scaleResults: sortNewestFirst(filterByKind(records, 'scaleResult')),
    audioParts: sortBy(filterByKind(records, 'audioPart'), ['createdAt']),
  };
}

export function listAudioParts(chart: PatientChart, sessionId: string): RecordOf<'audioPart'>[] {
  return chart.audioParts.filter((part) => part.sessionId === sessionId);
}

export function sumDurationMs(parts: RecordOf<'audioPart'>[]): number {
  return sumBy(parts, (part) => part.fields.durationMs);
}

/** Returns the part that plays at `positionMs`, or null past the end of the recording. */
export function findPartAt(parts: RecordOf<'audioPart'>[], positionMs: number) {
  let startMs = 0;
  for (const part of parts) {
    if (positionMs < startMs + part.fields.durationMs) return { part, startMs };
    startMs += part.fields.durationMs;
  }
  return null;
}
