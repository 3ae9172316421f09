import type { Operation } from '@plinth/domain/records/operations';
import type { Queryable } from '../database/pool';
import { updateRecord } from '../records/apply-operation';
import { enqueueSessionJob, findSession } from './queries';

const SOURCE_FIELDS = ['isDraft', 'notes', 'transcript'];

function findAffectedSessionId(operation: Operation): string | undefined {
  if (operation.type === 'delete') return undefined;
  if (operation.kind !== 'session') return operation.sessionId;
  const isRetry = operation.fields.summaryStatus === 'pending';
  const changesSource = SOURCE_FIELDS.some((field) => field in operation.fields);
  return isRetry || changesSource ? operation.id : undefined;
}

/** Enqueues a job when `operation` invalidates a saved session's transcript or summary. */
export async function requestSessionProcessing(
  transaction: Queryable,
  userId: string,
  operation: Operation,
): Promise<void> {
  const sessionId = findAffectedSessionId(operation);
  const session = sessionId && (await findSession(transaction, { userId, sessionId }));
  if (!session || session.fields.isDraft) return;

  await updateRecord(transaction, userId, session, {
    summaryStatus: 'pending',
    summaryError: null,
  });
  await enqueueSessionJob(transaction, { userId, sessionId });
}
