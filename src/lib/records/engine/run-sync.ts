import {
  MAX_BATCH_OPERATIONS,
  type CreateOperation,
  type Operation,
  type SyncResponse,
} from '@plinth/domain/records/operations';
import { isTombstone, type RecordKey } from '@plinth/domain/records/record';
import { partition } from 'es-toolkit/array';
import { AppError } from '../../api/errors';
import { uploadAudio, type RecordApi } from './audio-transfer';
import { fetchChanges } from './fetch-changes';
import type { LocalStore } from './local-store';
import type { QueueEntry } from './write-queue';

/** In UTF-16 code units. It lets a request finish within its timeout on a slow connection. */
const MAX_BATCH_LENGTH = 50_000;
/** The statuses that blame the write itself, so that repeating it cannot succeed. */
const REFUSAL_STATUSES = [400, 403, 404, 409, 410, 413, 415, 422];

function isRefusal(error: unknown): error is AppError {
  return error instanceof AppError && REFUSAL_STATUSES.includes(error.httpStatus ?? 0);
}

function isAudioUpload(operation: Operation): operation is CreateOperation & { kind: 'audioPart' } {
  return operation.type === 'create' && operation.kind === 'audioPart';
}

/** Text goes first and audio one part at a time, so a note waits for one upload at most. */
function selectBatch(entries: QueueEntry[]): QueueEntry[] {
  const textEntries = entries.filter((entry) => !isAudioUpload(entry.operation));
  if (textEntries.length === 0) return entries.slice(0, 1);

  const batch: QueueEntry[] = [];
  let batchLength = 0;
  for (const entry of textEntries.slice(0, MAX_BATCH_OPERATIONS)) {
    batchLength += JSON.stringify(entry.operation).length;
    if (batch.length > 0 && batchLength > MAX_BATCH_LENGTH) break;
    batch.push(entry);
  }
  return batch;
}

/** Sends every queued write and downloads every change. It can be interrupted at any point. */
export async function runSync(
  api: RecordApi,
  local: LocalStore,
  onRecordsChanged: (keys: RecordKey[]) => void,
): Promise<void> {
  const { replica, queue } = local;

  async function storeChanges(changes: SyncResponse['changes']): Promise<void> {
    const [tombstones, records] = partition(changes, isTombstone);
    await replica.upsertRecords(records);
    for (const tombstone of tombstones) {
      // Unsent edits of a deleted session stay queued, so the user sees them as refused.
      if (tombstone.kind === 'patient') await local.purgeSubtree(tombstone);
      else await local.purgeRecords(tombstone);
    }
    if (changes.length > 0) onRecordsChanged(changes);
  }

  /** Resolves once the replica includes the effect of `operations`. */
  async function exchangeChanges(operations: Operation[]): Promise<void> {
    const cursor = replica.getCursor();
    const response = await fetchChanges(api, cursor, operations);
    await storeChanges(response.changes);
    await replica.advanceCursor(cursor, response.cursor);
    if (response.hasMore || replica.getCursor() !== response.cursor) await exchangeChanges([]);
  }

  async function sendBatch(batch: QueueEntry[]): Promise<void> {
    const [uploads, operations] = partition(
      batch.map((entry) => entry.operation),
      isAudioUpload,
    );
    try {
      for (const upload of uploads) await uploadAudio(api, upload, await local.readAudio(upload));
      await exchangeChanges(operations);
      await queue.removeEntries(batch.map((entry) => entry.name));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await isolateRefusal(batch, error);
    }
  }

  /** The server refuses a batch as a whole, so its entries are resent singly to find the cause. */
  async function isolateRefusal(batch: QueueEntry[], error: AppError): Promise<void> {
    // If an empty request fails too, no entry is at fault and the sync fails instead.
    await exchangeChanges([]);
    const message =
      error.code === 'invalid_request'
        ? 'The server did not accept one of these values.'
        : error.message;
    for (const entry of batch) {
      if (batch.length === 1) await queue.setRefusal(entry.name, message);
      else await sendBatch([entry]);
    }
    onRecordsChanged(batch.map((entry) => entry.operation));
  }

  async function claimBatch(): Promise<QueueEntry[]> {
    const entries = await queue.claimEntries();
    return selectBatch(
      entries.filter(
        ({ operation }) => !(operation.type === 'delete' && local.undoableIds.has(operation.id)),
      ),
    );
  }

  let batch = await claimBatch();
  do {
    await sendBatch(batch);
    batch = await claimBatch();
  } while (batch.length > 0);
}
