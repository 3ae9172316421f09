import { combineUpdates } from '@plinth/domain/records/merge';
import type { Operation } from '@plinth/domain/records/operations';
import pLimit from 'p-limit';
import { UNREADABLE, type SealedFiles } from './sealed-files';

const DIRECTORY = 'queue';
const SEQUENCE_DIGITS = 10;

export interface QueueEntry {
  /** The file name. Names sort in the order of writing. */
  name: string;
  operation: Operation;
  /** Why the server refused `operation`. A refused entry is not sent until the user retries it. */
  refusal?: string;
}

export interface QueueState {
  entries: QueueEntry[];
  /** The names of the entries that cannot be decrypted. */
  unreadableNames: string[];
}

const getEntryPath = (name: string) => `${DIRECTORY}/${name}`;

/** The writes that the server has not confirmed, one file each. A method resolves once stored. */
export async function openWriteQueue(files: SealedFiles, onChange: (state: QueueState) => void) {
  const runExclusively = pLimit(1);
  const entriesByName = new Map<string, QueueEntry>();
  const unreadableNames = new Set<string>();
  /** The newest entry, while it is certain that no request has carried it. */
  let unsentTail: QueueEntry | null = null;

  const storedNames = (await files.list(DIRECTORY)).sort();
  let sequence = parseInt(storedNames.at(-1) ?? '0', 10);
  for (const name of storedNames) {
    const entry = await files.readJson<QueueEntry>(getEntryPath(name));
    if (entry === UNREADABLE) unreadableNames.add(name);
    else if (entry) entriesByName.set(name, entry);
  }

  const listEntries = () => [...entriesByName.values()];
  const publishState = () =>
    onChange({ entries: listEntries(), unreadableNames: [...unreadableNames] });
  publishState();

  async function writeEntry(entry: QueueEntry): Promise<void> {
    await files.writeJson(getEntryPath(entry.name), entry);
    entriesByName.set(entry.name, entry);
    publishState();
  }

  /** Consecutive edits of one record share an entry, so typing offline does not grow the queue. */
  function buildEntry(operation: Operation): QueueEntry {
    if (unsentTail?.operation.type === 'update' && operation.type === 'update') {
      const combinedUpdate = combineUpdates(unsentTail.operation, operation);
      if (combinedUpdate) return { name: unsentTail.name, operation: combinedUpdate };
    }
    sequence += 1;
    return {
      name: `${String(sequence).padStart(SEQUENCE_DIGITS, '0')}-${operation.id}`,
      operation,
    };
  }

  async function appendOperation(operation: Operation): Promise<QueueEntry> {
    const entry = buildEntry(operation);
    await writeEntry(entry);
    unsentTail = entry;
    return entry;
  }

  /** Returns the entries to send. Later edits are not combined into them. */
  function claimEntries(): QueueEntry[] {
    unsentTail = null;
    return listEntries().filter((entry) => !entry.refusal);
  }

  async function removeEntries(names: string[]): Promise<void> {
    unsentTail = null;
    for (const name of names) {
      await files.remove(getEntryPath(name));
      entriesByName.delete(name);
      unreadableNames.delete(name);
    }
    if (names.length > 0) publishState();
  }

  async function setRefusal(name: string, refusal: string | undefined): Promise<void> {
    const entry = entriesByName.get(name);
    if (entry) await writeEntry({ ...entry, refusal });
  }

  return {
    listEntries,
    appendOperation: (operation: Operation) => runExclusively(appendOperation, operation),
    claimEntries: () => runExclusively(claimEntries),
    removeEntries: (names: string[]) => runExclusively(removeEntries, names),
    setRefusal: (name: string, refusal: string | undefined) =>
      runExclusively(setRefusal, name, refusal),
  };
}
