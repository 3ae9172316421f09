import { isInSubtree, type RecordKey, type StoredRecord } from '@plinth/domain/records/record';
import { groupBy, unionBy } from 'es-toolkit/array';
import pLimit from 'p-limit';
import { UNREADABLE, type SealedFiles } from './sealed-files';

const DIRECTORY = 'replica';
const CURSOR_PATH = `${DIRECTORY}/cursor`;
const SHARD_DIRECTORY = `${DIRECTORY}/patients`;

// Patients are spread over 16 shards, and each patient's other records share one file. The list
// therefore reads 16 files at most, and a note rewrites one small file at any caseload.
const getShardPath = (patientId: string) => `${SHARD_DIRECTORY}/${patientId.charAt(0)}`;
const getChartPath = (patientId: string) => `${DIRECTORY}/charts/${patientId}`;

function getRecordPath({ kind, patientId }: RecordKey): string {
  return kind === 'patient' ? getShardPath(patientId) : getChartPath(patientId);
}

/** The device's copy of what the server has confirmed. All of it can be downloaded again. */
export async function openReplica(files: SealedFiles) {
  const runExclusively = pLimit(1);
  const storedCursor = await files.readJson<number>(CURSOR_PATH);
  if (storedCursor === UNREADABLE) await files.remove(DIRECTORY);
  let cursor = typeof storedCursor === 'number' ? storedCursor : 0;

  /** An unreadable file resets the cursor, so that the next sync restores its records. */
  async function readRecords(path: string): Promise<StoredRecord[]> {
    const records = await files.readJson<StoredRecord[]>(path);
    if (records !== UNREADABLE) return records ?? [];
    cursor = 0;
    await files.remove(CURSOR_PATH);
    await files.remove(path);
    return [];
  }

  async function readPatients(): Promise<StoredRecord[]> {
    const shardNames = await files.list(SHARD_DIRECTORY);
    const shards = await Promise.all(
      shardNames.map((name) => readRecords(`${SHARD_DIRECTORY}/${name}`)),
    );
    return shards.flat();
  }

  async function readChart(patientId: string): Promise<StoredRecord[]> {
    const paths = [getShardPath(patientId), getChartPath(patientId)];
    const records = (await Promise.all(paths.map(readRecords))).flat();
    return records.filter((record) => record.patientId === patientId);
  }

  async function upsertRecords(records: StoredRecord[]): Promise<void> {
    for (const [path, newRecords] of Object.entries(groupBy(records, getRecordPath))) {
      // Locked per file, so that screens can read during a long download.
      await runExclusively(async () =>
        files.writeJson(
          path,
          unionBy(newRecords, await readRecords(path), (record) => record.id),
        ),
      );
    }
  }

  async function removeSubtree(root: RecordKey): Promise<void> {
    if (root.kind === 'patient') await files.remove(getChartPath(root.id));
    const path = getRecordPath(root);
    const records = await readRecords(path);
    const remainingRecords = records.filter((record) => !isInSubtree(record, root.id));
    if (remainingRecords.length < records.length) await files.writeJson(path, remainingRecords);
  }

  /** Does nothing when the cursor was reset after `previousCursor` was read. */
  async function advanceCursor(previousCursor: number, nextCursor: number): Promise<void> {
    if (cursor !== previousCursor || cursor === nextCursor) return;
    await files.writeJson(CURSOR_PATH, nextCursor);
    cursor = nextCursor;
  }

  return {
    getCursor: () => cursor,
    upsertRecords,
    readPatients: () => runExclusively(readPatients),
    readChart: (patientId: string) => runExclusively(readChart, patientId),
    removeSubtree: (root: RecordKey) => runExclusively(removeSubtree, root),
    advanceCursor: (previousCursor: number, nextCursor: number) =>
      runExclusively(advanceCursor, previousCursor, nextCursor),
  };
}
