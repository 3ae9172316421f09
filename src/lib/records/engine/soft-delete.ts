import { getRecordKey, type RecordKey } from '@plinth/domain/records/record';
import { AppError } from '../../api/errors';
import type { LocalStore } from './local-store';

/** The five seconds for which Undo is offered, plus the time that its toast takes to appear. */
export const UNDO_WINDOW_MS = 5500;

/**
 * Queues the delete at once, so that it survives a kill, and purges `record` from the device after
 * UNDO_WINDOW_MS. Returns the function that undoes it.
 */
export async function softDeleteRecord(local: LocalStore, record: RecordKey, onFinal: () => void) {
  local.undoableIds.add(record.id);
  const entry = await local.queue.appendOperation({ ...getRecordKey(record), type: 'delete' });

  const timer = setTimeout(() => {
    local.undoableIds.delete(record.id);
    // A purge that fails is repeated when the server's tombstone arrives, and at the next launch.
    local.purgeSubtree(record).then(onFinal, onFinal);
  }, UNDO_WINDOW_MS);

  return async function undoDelete(): Promise<void> {
    if (!local.undoableIds.has(record.id))
      throw new AppError('undo_expired', 'It is too late to undo that.');
    clearTimeout(timer);
    await local.queue.removeEntries([entry.name]);
    local.undoableIds.delete(record.id);
  };
}
