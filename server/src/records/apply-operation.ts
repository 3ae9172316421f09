import { randomUUID } from 'node:crypto';
import type { FieldsOf, RecordKind } from '@plinth/domain/records/fields';
import { buildUpdate, mergeUpdate } from '@plinth/domain/records/merge';
import type {
  CreateOperation,
  DeleteOperation,
  Operation,
  UpdateOperation,
} from '@plinth/domain/records/operations';
import { isTombstone, type RecordOf } from '@plinth/domain/records/record';
import type { Queryable } from '../database/pool';
import { HttpError } from '../http/errors';
import { createNotFoundError, findRecord, getRecord } from './queries';

/** Bounds the growth of a record through unresolved conflicts and merged lists. */
const MAX_RECORD_LENGTH = 1_000_000;

interface WriteContext {
  transaction: Queryable;
  userId: string;
  revision: number;
}

/**
 * Also serializes the user's writes until `transaction` ends. A revision is never below the epoch
 * time in milliseconds, so the cursors on devices stay valid after a backup is restored.
 */
async function allocateRevision(transaction: Queryable, userId: string): Promise<number> {
  const { rows } = await transaction.query(
    `INSERT INTO record_revisions (user_id, revision)
     VALUES ($1, extract(epoch FROM clock_timestamp()) * 1000)
     ON CONFLICT (user_id) DO UPDATE
     SET revision = greatest(record_revisions.revision + 1, excluded.revision)
     RETURNING revision`,
    [userId],
  );
  return rows[0].revision;
}

async function applyCreate(
  { transaction, userId, revision }: WriteContext,
  operation: CreateOperation,
) {
  const { id, kind, patientId, sessionId, fields, createdAt } = operation;
  const existing = await findRecord(transaction, userId, id);
  if (existing && isTombstone(existing)) throw createNotFoundError();
  if (existing) {
    const isRetry =
      existing.kind === kind &&
      existing.patientId === patientId &&
      existing.sessionId === sessionId;
    if (isRetry) return;
    throw new HttpError(409, 'id_in_use', 'Another record already has this id.');
  }
  if (kind !== 'patient') await getRecord(transaction, userId, 'patient', patientId);
  if (sessionId) await getRecord(transaction, userId, 'session', sessionId);
  await transaction.query(
    `INSERT INTO patient_records
       (user_id, id, kind, patient_id, session_id, fields, revision, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [userId, id, kind, patientId, sessionId, fields, revision, createdAt],
  );
}

async function applyUpdate(
  { transaction, userId, revision }: WriteContext,
  operation: UpdateOperation,
) {
  const { id, kind, operationId } = operation;
  const { rowCount: appliedCount } = await transaction.query(
    'SELECT FROM applied_updates WHERE user_id = $1 AND record_id = $2 AND operation_id = $3',
    [userId, id, operationId],
  );
  if (appliedCount) return;

  const record = mergeUpdate(await getRecord(transaction, userId, kind, id), operation);
  if (JSON.stringify(record).length > MAX_RECORD_LENGTH) {
    throw new HttpError(
      413,
      'record_too_large',
      'This record holds too many versions. Choose between them, then try again.',
    );
  }
  await transaction.query(
    `WITH applied AS (
       INSERT INTO applied_updates (user_id, record_id, operation_id) VALUES ($1, $2, $3)
     )
     UPDATE patient_records SET fields = $4, conflicts = $5, revision = $6, updated_at = now()
     WHERE user_id = $1 AND id = $2`,
    [userId, id, operationId, record.fields, JSON.stringify(record.conflicts), revision],
  );
}

/** An unknown id also gets a tombstone, because its create may still be in transit. */
async function applyDelete(
  { transaction, userId, revision }: WriteContext,
  operation: DeleteOperation,
) {
  const { id, kind, patientId, sessionId } =
    (await findRecord(transaction, userId, operation.id)) ?? operation;
  await transaction.query(
    `WITH descendants AS (
       DELETE FROM patient_records
       WHERE user_id = $1 AND patient_id = $4 AND id <> $2 AND $2 IN (patient_id, session_id)
     ), audio AS (
       DELETE FROM audio_contents WHERE user_id = $1 AND record_id = $2
     )
     INSERT INTO patient_records (user_id, id, kind, patient_id, session_id, revision, deleted_at)
     VALUES ($1, $2, $3, $4, $5, $6, now())
     ON CONFLICT (id, user_id) DO UPDATE
     SET fields = '{}', conflicts = '[]', revision = $6, deleted_at = now()`,
    [userId, id, kind, patientId, sessionId, revision],
  );
}

/** The only way records are written. It is idempotent, and must run inside a transaction. */
export async function applyOperation(
  transaction: Queryable,
  userId: string,
  operation: Operation,
): Promise<void> {
  const context = { transaction, userId, revision: await allocateRevision(transaction, userId) };
  const patient = await findRecord(transaction, userId, operation.patientId);
  // Not an error: the sender purges its own copy when it receives the tombstone.
  if (patient && isTombstone(patient)) return;

  switch (operation.type) {
    case 'create':
      return applyCreate(context, operation);
    case 'update':
      return applyUpdate(context, operation);
    case 'delete':
      return applyDelete(context, operation);
  }
}

/**
 * Writes `values` from the server, for example a session's transcript and summary. Devices receive
 * them by sync. A value that the user changed after `snapshot` was read is kept as a conflict.
 */
export function updateRecord<Kind extends RecordKind>(
  transaction: Queryable,
  userId: string,
  snapshot: RecordOf<Kind>,
  values: Partial<FieldsOf<Kind>>,
): Promise<void> {
  return applyOperation(transaction, userId, buildUpdate(snapshot, values, randomUUID()));
}
