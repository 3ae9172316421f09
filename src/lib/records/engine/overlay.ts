import { mergeUpdate } from '@plinth/domain/records/merge';
import type { UpdateOperation } from '@plinth/domain/records/operations';
import { getRecordKey, isInSubtree, type StoredRecord } from '@plinth/domain/records/record';
import { intersection } from 'es-toolkit/array';
import type { QueueEntry } from './write-queue';

function overlayUpdate(
  record: StoredRecord,
  update: UpdateOperation,
  isRefused: boolean,
): StoredRecord {
  const mergedRecord = mergeUpdate(record, update);
  // Only the server adds conflicts: after a lost reply, `record` can already include `update`.
  const confirmedConflicts = intersection(mergedRecord.conflicts, record.conflicts);
  const hidesNewerValue = mergedRecord.conflicts.length > confirmedConflicts.length;
  if (isRefused && hidesNewerValue) return record;
  return { ...mergedRecord, conflicts: confirmedConflicts };
}

/** Returns what the user sees: `confirmedRecords` with the queued writes applied in order. */
export function overlayQueue(
  confirmedRecords: StoredRecord[],
  entries: QueueEntry[],
): StoredRecord[] {
  const recordsById = new Map(confirmedRecords.map((record) => [record.id, record]));
  const deletedIds: string[] = [];

  for (const { operation, refusal } of entries) {
    const record = recordsById.get(operation.id);
    if (operation.type === 'delete') {
      deletedIds.push(operation.id);
    } else if (operation.type === 'update' && record) {
      recordsById.set(record.id, overlayUpdate(record, operation, refusal !== undefined));
    } else if (operation.type === 'create' && !record) {
      const { fields, createdAt } = operation;
      recordsById.set(operation.id, {
        ...getRecordKey(operation),
        fields,
        conflicts: [],
        createdAt,
        updatedAt: createdAt,
      });
    }
  }
  return [...recordsById.values()].filter(
    (record) => !deletedIds.some((id) => isInSubtree(record, id)),
  );
}
