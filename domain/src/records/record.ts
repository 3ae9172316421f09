import type { FieldsOf, RecordKind } from './fields';

export type FieldValue = string | number | boolean | null | string[] | number[];
export type Fields = Record<string, FieldValue>;

export interface RecordKey {
  id: string;
  kind: RecordKind;
  /** Equals `id` for a patient. */
  patientId: string;
  /** Set for audio parts only. */
  sessionId?: string;
}

/** A value that a concurrent edit replaced. It is kept until the user chooses between the two. */
export interface Conflict {
  id: string;
  field: string;
  value: FieldValue;
}

export interface StoredRecord extends RecordKey {
  fields: Fields;
  conflicts: Conflict[];
  createdAt: string;
  updatedAt: string;
}

export interface RecordOf<Kind extends RecordKind> extends StoredRecord {
  kind: Kind;
  fields: FieldsOf<Kind>;
}

/** What remains of a deleted record, so that a stale device cannot recreate it. */
export interface Tombstone extends RecordKey {
  deletedAt: string;
}

export function isTombstone(record: StoredRecord | Tombstone): record is Tombstone {
  return 'deletedAt' in record;
}

export function getRecordKey({ id, kind, patientId, sessionId }: RecordKey): RecordKey {
  return { id, kind, patientId, sessionId };
}

/** True when `key` is the record `rootId` or one of its descendants. */
export function isInSubtree(key: RecordKey, rootId: string): boolean {
  return key.id === rootId || key.patientId === rootId || key.sessionId === rootId;
}

export function filterByKind<Kind extends RecordKind>(records: StoredRecord[], kind: Kind) {
  return records.filter((record): record is RecordOf<Kind> => record.kind === kind);
}
