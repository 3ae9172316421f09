import { detectAudioType } from '@plinth/domain/records/audio';
import { FIELD_SCHEMAS, type FieldsOf, type RecordKind } from '@plinth/domain/records/fields';
import { buildUpdate } from '@plinth/domain/records/merge';
import type { Operation } from '@plinth/domain/records/operations';
import {
  getRecordKey,
  type Conflict,
  type FieldValue,
  type RecordKey,
  type RecordOf,
  type StoredRecord,
} from '@plinth/domain/records/record';
import { AppError } from '../../api/errors';
import type { LocalStore } from './local-store';
import type { Bytes } from './sealed-files';
import { softDeleteRecord } from './soft-delete';
import type { QueueEntry } from './write-queue';

interface RecordWriterOptions {
  openLocal(): Promise<LocalStore>;
  generateId(): string;
  onWrite(key: RecordKey): void;
}

/** Every method resolves once its write is sealed on the device. None waits for the network. */
export function createRecordWriter({ openLocal, generateId, onWrite }: RecordWriterOptions) {
  async function enqueueOperation(operation: Operation): Promise<void> {
    const { queue } = await openLocal();
    await queue.appendOperation(operation);
    onWrite(operation);
  }

  async function createRecord<Kind extends RecordKind>(
    { id = generateId(), ...parent }: Omit<RecordKey, 'id'> & { kind: Kind; id?: string },
    values: FieldsOf<Kind>,
  ): Promise<RecordOf<Kind>> {
    const fields = FIELD_SCHEMAS[parent.kind].parse(values) as FieldsOf<Kind>;
    const key = { ...parent, id };
    const createdAt = new Date().toISOString();
    await enqueueOperation({ ...key, type: 'create', fields, createdAt });
    return { ...key, fields, conflicts: [], createdAt, updatedAt: createdAt };
  }

  function createPatient(values: FieldsOf<'patient'>) {
    const id = generateId();
    return createRecord({ kind: 'patient', id, patientId: id }, values);
  }

  /**
   * `snapshot` is the record as the user saw it when the edit began: concurrent edits are detected
   * against it. Returns the snapshot for a further edit.
   */
  async function updateRecord<Kind extends RecordKind>(
    snapshot: RecordOf<Kind>,
    values: Partial<FieldsOf<Kind>>,
  ): Promise<RecordOf<Kind>> {
    const update = buildUpdate(snapshot, values, generateId());
    if (Object.keys(update.fields).length > 0) await enqueueOperation(update);
    return { ...snapshot, fields: { ...snapshot.fields, ...update.fields } };
  }

  async function resolveConflict(record: StoredRecord, conflict: Conflict, value: FieldValue) {
    const update = buildUpdate(record, { [conflict.field]: value }, generateId());
    await enqueueOperation({ ...update, resolvedConflictIds: [conflict.id] });
  }

  /** Deletes `record` with its descendants. Returns the function that undoes it. */
  async function deleteRecord(record: RecordKey): Promise<() => Promise<void>> {
    const key = getRecordKey(record);
    const undoDelete = await softDeleteRecord(await openLocal(), key, () => onWrite(key));
    onWrite(key);
    return () => undoDelete().then(() => onWrite(key));
  }

  async function addAudioPart(session: RecordKey, bytes: Bytes, durationMs: number) {
    const mimeType = detectAudioType(bytes);
    if (!mimeType) {
      throw new AppError(
        'audio_unsupported',
        'Your phone could not record the latest part. Earlier audio is saved.',
      );
    }
    const key = {
      kind: 'audioPart',
      id: generateId(),
      patientId: session.patientId,
      sessionId: session.id,
    } as const;
    const local = await openLocal();
    await local.writeAudio(key, bytes);
    return createRecord(key, { durationMs, mimeType, sizeBytes: bytes.length });
  }

  async function retryRefusedWrite({ name, operation }: QueueEntry): Promise<void> {
    const { queue } = await openLocal();
    await queue.setRefusal(name, undefined);
    onWrite(operation);
  }

  async function discardRefusedWrite({ name, operation }: QueueEntry): Promise<void> {
    const local = await openLocal();
    if (operation.type === 'create') await local.purgeSubtree(operation);
    else await local.queue.removeEntries([name]);
    onWrite(operation);
  }

  return {
    createPatient,
    createRecord,
    updateRecord,
    resolveConflict,
    deleteRecord,
    addAudioPart,
    retryRefusedWrite,
    discardRefusedWrite,
  };
}
