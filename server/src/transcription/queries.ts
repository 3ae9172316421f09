import type { AudioType } from '@plinth/domain/records/audio';
import { isTombstone, type RecordOf } from '@plinth/domain/records/record';
import type { Queryable } from '../database/pool';
import { findRecord } from '../records/queries';

export const SESSION_TASK = 'process_session';

/** A job's payload. It holds no clinical data, because jobs do not cascade from `users`. */
export interface SessionJob {
  userId: string;
  sessionId: string;
}

/** The job key merges this job with one that is already waiting for the same session. */
export async function enqueueSessionJob(database: Queryable, job: SessionJob, delaySec = 0) {
  await database.query(
    'SELECT FROM graphile_worker.add_job($1, $2, job_key := $3, run_at := now() + make_interval(secs := $4))',
    [SESSION_TASK, job, getJobKey(job), delaySec],
  );
}

export function getJobKey({ userId, sessionId }: SessionJob): string {
  return `${SESSION_TASK}/${userId}/${sessionId}`;
}

export async function listPendingJobs(database: Queryable): Promise<SessionJob[]> {
  const { rows } = await database.query<SessionJob>(
    `SELECT user_id AS "userId", id AS "sessionId" FROM patient_records
     WHERE fields ->> 'summaryStatus' = 'pending'`,
  );
  return rows;
}

/** Returns null when the session, its patient or its user has been deleted. */
export async function findSession(database: Queryable, { userId, sessionId }: SessionJob) {
  const record = await findRecord(database, userId, sessionId);
  return record?.kind === 'session' && !isTombstone(record)
    ? (record as RecordOf<'session'>)
    : null;
}

/** Like `findSession`, and blocks the user's other record writes until `transaction` ends. */
export async function lockSession(transaction: Queryable, job: SessionJob) {
  await transaction.query('SELECT FROM record_revisions WHERE user_id = $1 FOR UPDATE', [
    job.userId,
  ]);
  return findSession(transaction, job);
}

/** Returns the parts in the order recorded. */
export async function listUntranscribedParts(
  database: Queryable,
  { userId, sessionId }: SessionJob,
) {
  const { rows } = await database.query<{ id: string; mimeType: AudioType }>(
    `SELECT id, fields ->> 'mimeType' AS "mimeType"
     FROM audio_contents JOIN patient_records USING (user_id)
     WHERE user_id = $1 AND id = record_id AND session_id = $2 AND NOT is_transcribed
     ORDER BY created_at`,
    [userId, sessionId],
  );
  return rows;
}

/** Returns false when the part is already transcribed or has been deleted. */
export async function markTranscribed(database: Queryable, userId: string, partId: string) {
  const { rowCount } = await database.query(
    `UPDATE audio_contents SET is_transcribed = true
     WHERE user_id = $1 AND record_id = $2 AND NOT is_transcribed`,
    [userId, partId],
  );
  return rowCount === 1;
}
