import { buildChart, type PatientChart } from '@plinth/domain/records/chart';
import type { RecordKind } from '@plinth/domain/records/fields';
import type { SyncResponse } from '@plinth/domain/records/operations';
import {
  filterByKind,
  getRecordKey,
  isTombstone,
  type Conflict,
  type Fields,
  type RecordOf,
  type StoredRecord,
  type Tombstone,
} from '@plinth/domain/records/record';
import type { Queryable } from '../database/pool';
import { HttpError } from '../http/errors';

const PAGE_ROW_COUNT = 1000;
const PAGE_BYTES = 1_000_000;

interface RecordRow {
  id: string;
  kind: RecordKind;
  patient_id: string;
  session_id: string | null;
  fields: Fields;
  conflicts: Conflict[];
  revision: number;
  created_at: Date;
  updated_at: Date;
  deleted_at: Date | null;
}

function toRecord(row: RecordRow): StoredRecord {
  return {
    id: row.id,
    kind: row.kind,
    patientId: row.patient_id,
    sessionId: row.session_id ?? undefined,
    fields: row.fields,
    conflicts: row.conflicts,
    createdAt: row.created_at.toISOString(),
    updatedAt: row.updated_at.toISOString(),
  };
}

function toRecordOrTombstone(row: RecordRow): StoredRecord | Tombstone {
  const record = toRecord(row);
  return row.deleted_at
    ? { ...getRecordKey(record), deletedAt: row.deleted_at.toISOString() }
    : record;
}

export function createNotFoundError(): HttpError {
  return new HttpError(
    404,
    'not_found',
    'This record was not found. It may have been deleted on another device.',
  );
}

export async function findRecord(database: Queryable, userId: string, id: string) {
  const { rows } = await database.query<RecordRow>(
    'SELECT * FROM patient_records WHERE user_id = $1 AND id = $2',
    [userId, id],
  );
  return rows[0] ? toRecordOrTombstone(rows[0]) : null;
}

/** Throws a 404 unless `userId` has an undeleted record with this `kind` and `id`. */
export async function getRecord<Kind extends RecordKind>(
  database: Queryable,
  userId: string,
  kind: Kind,
  id: string,
): Promise<RecordOf<Kind>> {
  const record = await findRecord(database, userId, id);
  if (!record || isTombstone(record) || record.kind !== kind) throw createNotFoundError();
  return record as RecordOf<Kind>;
}

export async function listPatients(database: Queryable, userId: string) {
  const { rows } = await database.query<RecordRow>(
    `SELECT * FROM patient_records
     WHERE user_id = $1 AND kind = 'patient' AND deleted_at IS NULL
     ORDER BY created_at, id`,
    [userId],
  );
  return filterByKind(rows.map(toRecord), 'patient');
}

export async function getChart(
  database: Queryable,
  userId: string,
  patientId: string,
): Promise<PatientChart> {
  const { rows } = await database.query<RecordRow>(
    'SELECT * FROM patient_records WHERE user_id = $1 AND patient_id = $2 AND deleted_at IS NULL',
    [userId, patientId],
  );
  const chart = buildChart(rows.map(toRecord));
  if (!chart) throw createNotFoundError();
  return chart;
}

/** Returns one page of the changes after `cursor`, limited by row count and by size. */
export async function listChanges(
  database: Queryable,
  userId: string,
  cursor: number,
): Promise<SyncResponse> {
  const { rows } = await database.query<RecordRow & { candidate_count: number }>(
    `WITH candidates AS (
       SELECT * FROM patient_records WHERE user_id = $1 AND revision > $2 ORDER BY revision LIMIT $3
     ), measured AS (
       SELECT *, count(*) OVER () AS candidate_count,
              sum(octet_length(fields::text) + octet_length(conflicts::text)) OVER (
                ORDER BY revision ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING
              ) AS preceding_bytes
       FROM candidates
     )
     SELECT * FROM measured WHERE coalesce(preceding_bytes, 0) < $4 ORDER BY revision`,
    [userId, cursor, PAGE_ROW_COUNT, PAGE_BYTES],
  );
  const candidateCount = rows[0]?.candidate_count ?? 0;
  return {
    changes: rows.map(toRecordOrTombstone),
    cursor: rows.at(-1)?.revision ?? cursor,
    hasMore: candidateCount > rows.length || candidateCount === PAGE_ROW_COUNT,
  };
}

export async function readAudio(
  database: Queryable,
  userId: string,
  partId: string,
): Promise<Buffer> {
  const { rows } = await database.query<{ content: Buffer }>(
    'SELECT content FROM audio_contents WHERE user_id = $1 AND record_id = $2',
    [userId, partId],
  );
  if (!rows[0]) throw createNotFoundError();
  return rows[0].content;
}
