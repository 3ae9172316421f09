import { buildChart, type PatientChart } from '@plinth/domain/records/chart';
import { recordIdSchema } from '@plinth/domain/records/operations';
import { filterByKind, type RecordKey, type RecordOf } from '@plinth/domain/records/record';
import { createStore } from 'zustand/vanilla';
import { downloadAudio, type RecordApi } from './audio-transfer';
import type { FormDraftKey } from './form-drafts';
import { openLocalStore, type LocalStore, type StorageOptions } from './local-store';
import { overlayQueue } from './overlay';
import { createRecordWriter } from './record-writer';
import { runSync } from './run-sync';
import type { Bytes } from './sealed-files';
import { createSyncScheduler } from './sync-scheduler';
import type { QueueState } from './write-queue';

export interface RecordStoreOptions extends StorageOptions {
  api: RecordApi;
  generateId(): string;
  /** Called after local writes and after downloads. */
  onRecordsChanged(keys: RecordKey[]): void;
}

export interface SyncStatus extends QueueState {
  /** The outcome of the latest sync since launch. */
  lastSync: 'none' | 'succeeded' | 'failed';
}

/** One account's patient records. Nothing is read from the device until a method is called. */
export function createRecordStore(options: RecordStoreOptions) {
  const { api, generateId, onRecordsChanged } = options;
  const status = createStore<SyncStatus>(() => ({
    entries: [],
    unreadableNames: [],
    lastSync: 'none',
  }));
  let localPromise: Promise<LocalStore> | null = null;
  let isErased = false;

  async function openLocal(): Promise<LocalStore> {
    if (isErased) throw new Error('The record store was erased');
    localPromise ??= openLocalStore({
      ...options,
      isErased: () => isErased,
      onQueueChange: status.setState,
    }).catch((error: unknown) => {
      localPromise = null;
      throw error;
    });
    return localPromise;
  }

  const { scheduleSync, ...syncControls } = createSyncScheduler(async () => {
    try {
      await runSync(api, await openLocal(), onRecordsChanged);
      status.setState({ lastSync: 'succeeded' });
    } catch (error) {
      status.setState({ lastSync: 'failed' });
      throw error;
    }
  });

  const writer = createRecordWriter({
    openLocal,
    generateId,
    onWrite(key) {
      onRecordsChanged([key]);
      scheduleSync();
    },
  });

  // Both reads take the queue before the replica. An entry leaves the queue only after the replica
  // has its effect, so a concurrent sync cannot hide a write.

  async function listPatients(): Promise<RecordOf<'patient'>[]> {
    const { queue, replica } = await openLocal();
    const entries = queue.listEntries();
    return filterByKind(overlayQueue(await replica.readPatients(), entries), 'patient');
  }

  async function getChart(patientId: string): Promise<PatientChart | null> {
    // `patientId` can come from a link, and becomes part of a file path.
    if (!recordIdSchema.safeParse(patientId).success) return null;
    const { queue, replica } = await openLocal();
    const entries = queue
      .listEntries()
      .filter(({ operation }) => operation.patientId === patientId);
    return buildChart(overlayQueue(await replica.readChart(patientId), entries));
  }

  /** Returns the audio of `part`, downloading it first if another device recorded it. */
  async function loadAudio(part: RecordKey): Promise<Bytes> {
    const local = await openLocal();
    const storedBytes = await local.readAudio(part);
    if (storedBytes) return storedBytes;
    const bytes = await downloadAudio(api, part);
    // No later purge would remove the audio of a part that was deleted during the download.
    const chart = await getChart(part.patientId);
    if (chart?.audioParts.some(({ id }) => id === part.id)) await local.writeAudio(part, bytes);
    return bytes;
  }

  async function readFormDraft<Draft>(key: FormDraftKey): Promise<Draft | null> {
    return (await openLocal()).formDrafts.readDraft<Draft>(key);
  }

  async function writeFormDraft(key: FormDraftKey, draft: object | null): Promise<void> {
    await (await openLocal()).formDrafts.writeDraft(key, draft);
  }

  async function listUnsentWrites() {
    return (await openLocal()).queue.listEntries();
  }

  async function discardUnreadableWrites(): Promise<void> {
    const { queue } = await openLocal();
    await queue.removeEntries(status.getState().unreadableNames);
  }

  /** Removes this account's records, unsent writes and key from the device, and ends the store. */
  async function erase(): Promise<void> {
    isErased = true;
    await Promise.allSettled([localPromise]);
    await options.secrets.remove(options.keyName);
    await options.files.remove(options.directory);
  }

  return {
    ...writer,
    ...syncControls,
    status,
    listPatients,
    getChart,
    loadAudio,
    readFormDraft,
    writeFormDraft,
    listUnsentWrites,
    discardUnreadableWrites,
    erase,
  };
}

export type RecordStore = ReturnType<typeof createRecordStore>;
