import { isInSubtree, type RecordKey } from '@plinth/domain/records/record';
import { compact, uniq } from 'es-toolkit/array';
import type { Files, Secrets } from '../../services/types';
import { createFormDrafts } from './form-drafts';
import { openReplica } from './replica';
import { createSealedFiles, UNREADABLE, type Bytes, type Cipher } from './sealed-files';
import { openWriteQueue, type QueueState } from './write-queue';

export interface StorageOptions {
  files: Files;
  secrets: Secrets;
  cipher: Cipher;
  directory: string;
  /** The name of the encryption key in `secrets`. */
  keyName: string;
}

interface LocalStoreOptions extends StorageOptions {
  isErased(): boolean;
  onQueueChange(state: QueueState): void;
}

/** An audio part's file, or the directory that holds a patient's or a session's audio. */
function getAudioPath({ patientId, sessionId, id }: RecordKey): string {
  return ['audio', ...uniq(compact([patientId, sessionId, id]))].join('/');
}

/** A failing `secrets.get` rejects, so a locked keychain never causes the key to be replaced. */
async function loadOrCreateKey({ secrets, cipher, keyName }: StorageOptions): Promise<string> {
  const storedKey = await secrets.get(keyName);
  if (storedKey) return storedKey;
  const key = await cipher.generateKey();
  await secrets.set(keyName, key);
  return key;
}

/** Opens one account's sealed files. It reads the queue, and no patient or note. */
export async function openLocalStore(options: LocalStoreOptions) {
  const files = createSealedFiles({ ...options, key: await loadOrCreateKey(options) });
  const [replica, queue] = await Promise.all([
    openReplica(files),
    openWriteQueue(files, options.onQueueChange),
  ]);

  const formDrafts = createFormDrafts(files);

  /** Removes the confirmed records, audio and form drafts of `root` and its descendants. */
  async function purgeRecords(root: RecordKey): Promise<void> {
    await files.remove(getAudioPath(root));
    await formDrafts.removeSubtree(root);
    await replica.removeSubtree(root);
  }

  /** Removes the queued content of `root` and its descendants. Queued deletes remain. */
  async function purgeQueuedWrites(root: RecordKey): Promise<void> {
    const entries = queue
      .listEntries()
      .filter(({ operation }) => operation.type !== 'delete' && isInSubtree(operation, root.id));
    await queue.removeEntries(entries.map((entry) => entry.name));
  }

  async function purgeSubtree(root: RecordKey): Promise<void> {
    await purgeQueuedWrites(root);
    await purgeRecords(root);
  }

  // An undo window ends with the process, so every stored delete is final.
  for (const { operation } of queue.listEntries()) {
    if (operation.type === 'delete') await purgeSubtree(operation);
  }

  return {
    replica,
    queue,
    formDrafts,
    /** The ids of the deleted records whose undo window is open. Their deletes are not sent. */
    undoableIds: new Set<string>(),
    purgeRecords,
    purgeSubtree,
    writeAudio: (part: RecordKey, bytes: Bytes) => files.writeBytes(getAudioPath(part), bytes),
    async readAudio(part: RecordKey): Promise<Bytes | null> {
      const bytes = await files.readBytes(getAudioPath(part));
      return bytes === UNREADABLE ? null : bytes;
    },
  };
}

export type LocalStore = Awaited<ReturnType<typeof openLocalStore>>;
