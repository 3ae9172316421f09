import { z } from 'zod';
import { FIELD_SCHEMAS, timestampSchema, type RecordKind } from './fields';
import type { Fields, RecordKey, StoredRecord, Tombstone } from './record';

export const MAX_BATCH_OPERATIONS = 100;

export interface CreateOperation extends RecordKey {
  type: 'create';
  fields: Fields;
  createdAt: string;
}

export interface UpdateOperation extends RecordKey {
  type: 'update';
  /** The idempotency key. Creates and deletes are idempotent by record id. */
  operationId: string;
  /** The changed fields only. */
  fields: Fields;
  /** The value of each changed field when the edit began. */
  base: Fields;
  resolvedConflictIds: string[];
}

export interface DeleteOperation extends RecordKey {
  type: 'delete';
}

export type Operation = CreateOperation | UpdateOperation | DeleteOperation;

export interface SyncResponse {
  /** The current state of each record that changed after the request's cursor. */
  changes: (StoredRecord | Tombstone)[];
  cursor: number;
  hasMore: boolean;
}

export const recordIdSchema = z.uuid().toLowerCase();
const keySchema = z.object({ id: recordIdSchema, patientId: recordIdSchema });
const baseValueSchema = z.union([
  z.string(),
  z.number(),
  z.boolean(),
  z.null(),
  z.array(z.string()),
]);

function buildCreateSchema(kind: RecordKind) {
  return keySchema.extend({
    type: z.literal('create'),
    kind: z.literal(kind),
    fields: FIELD_SCHEMAS[kind],
    createdAt: timestampSchema,
  });
}

function buildUpdateSchema(kind: RecordKind) {
  return keySchema.extend({
    type: z.literal('update'),
    kind: z.literal(kind),
    operationId: recordIdSchema,
    fields: FIELD_SCHEMAS[kind].partial(),
    base: z.record(z.string(), baseValueSchema),
    resolvedConflictIds: z.array(z.string()).max(100),
  });
}

/** Audio parts are created by `POST /sessions/:id/audio`. They and scale results are immutable. */
const operationSchema = z.discriminatedUnion('type', [
  z.discriminatedUnion('kind', [
    buildCreateSchema('patient'),
    buildCreateSchema('session'),
    buildCreateSchema('prescription'),
    buildCreateSchema('scaleResult'),
  ]),
  z.discriminatedUnion('kind', [
    buildUpdateSchema('patient'),
    buildUpdateSchema('session'),
    buildUpdateSchema('prescription'),
  ]),
  keySchema.extend({
    type: z.literal('delete'),
    kind: z.enum(Object.keys(FIELD_SCHEMAS) as RecordKind[]),
    sessionId: recordIdSchema.optional(),
  }),
]);

export const syncRequestSchema = z.object({
  cursor: z.int().nonnegative(),
  operations: z
    .array(
      operationSchema.refine(
        ({ kind, id, patientId }) => (kind === 'patient') === (id === patientId),
        'id must equal patientId if and only if kind is "patient"',
      ),
    )
    .max(MAX_BATCH_OPERATIONS),
});
