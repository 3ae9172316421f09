import type { ConsultationRecord, SavedConsultation } from '@plinth/domain/ai/consultation';
import type { Queryable } from '../database/pool';
import { HttpError } from '../http/errors';

export const MAX_SAVED_COUNT = 200;

/** Idempotent by `id`, so a retried save creates no duplicate. */
export async function saveConsultation(
  database: Queryable,
  userId: string,
  id: string,
  { findings, result }: ConsultationRecord,
): Promise<void> {
  const { rowCount } = await database.query(
    `INSERT INTO consultations (user_id, id, findings, result)
     SELECT $1::uuid, $2::uuid, $3, $4
     WHERE (SELECT count(*) FROM consultations WHERE user_id = $1 AND id <> $2) < $5
     ON CONFLICT (user_id, id) DO UPDATE SET findings = excluded.findings, result = excluded.result`,
    [userId, id, findings, result, MAX_SAVED_COUNT],
  );
  if (rowCount === 0) {
    throw new HttpError(
      409,
      'too_many_consultations',
      `You have ${MAX_SAVED_COUNT} saved consultations. Delete one to save another.`,
    );
  }
}

export async function listConsultations(database: Queryable, userId: string) {
  const { rows } = await database.query<SavedConsultation>(
    `SELECT id, findings, result, created_at AS "createdAt"
     FROM consultations WHERE user_id = $1 ORDER BY created_at DESC`,
    [userId],
  );
  return rows;
}

export async function deleteConsultation(database: Queryable, userId: string, id: string) {
  await database.query('DELETE FROM consultations WHERE user_id = $1 AND id = $2', [userId, id]);
}
