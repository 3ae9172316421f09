import { difference, union } from 'es-toolkit/array';
import { pick, pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { FIELD_SCHEMAS } from './fields';
import type { UpdateOperation } from './operations';
import {
  getRecordKey,
  type Conflict,
  type Fields,
  type FieldValue,
  type StoredRecord,
} from './record';

/** Users do not type these, so the last write wins. */
const CONFLICT_FREE_FIELDS = ['isDraft', 'summary', 'summaryStatus', 'summaryError'];

/**
 * Builds the update from `snapshot`, the record as its editor saw it, to `values`.
 * Throws a ZodError when a changed value is invalid.
 */
export function buildUpdate(
  snapshot: StoredRecord,
  values: Partial<Fields>,
  operationId: string,
): UpdateOperation {
  const changedValues = pickBy(
    values,
    (value, field) => value !== undefined && !isEqual(value, snapshot.fields[field]),
  );
  const fields: Fields = FIELD_SCHEMAS[snapshot.kind].partial().parse(changedValues);
  return {
    ...getRecordKey(snapshot),
    type: 'update',
    operationId,
    fields,
    base: pick(snapshot.fields, Object.keys(fields)),
    resolvedConflictIds: [],
  };
}

function toTextList(value: FieldValue): string[] {
  return Array.isArray(value) ? value.map(String) : [];
}

/** Applies the additions and removals between `base` and `incoming` to `current`. */
function mergeLists(current: string[], base: string[], incoming: string[]): string[] {
  const removedItems = difference(base, incoming);
  const addedItems = difference(incoming, base);
  return union(difference(current, removedItems), addedItems);
}

/**
 * A three-way merge by field. When a field changed after `update.base` was read, the incoming
 * value is stored and the value that it replaces becomes a conflict.
 */
export function mergeUpdate(record: StoredRecord, update: UpdateOperation): StoredRecord {
  const fields = { ...record.fields };
  const conflicts = record.conflicts.filter(({ id }) => !update.resolvedConflictIds.includes(id));

  for (const [field, incoming] of Object.entries(update.fields)) {
    const current = record.fields[field] ?? null;
    const base = update.base[field] ?? null;
    if (Array.isArray(incoming)) {
      fields[field] = mergeLists(toTextList(current), toTextList(base), toTextList(incoming));
      continue;
    }
    fields[field] = incoming;
    if (current !== base && current !== incoming && !CONFLICT_FREE_FIELDS.includes(field)) {
      conflicts.push({ id: `${update.operationId}:${field}`, field, value: current });
    }
  }
  return { ...record, fields, conflicts };
}

/** Returns one update with the effect of both, or null unless `second` continues from `first`. */
export function combineUpdates(
  first: UpdateOperation,
  second: UpdateOperation,
): UpdateOperation | null {
  const isContinuation = Object.keys(second.fields).every(
    (field) => !(field in first.fields) || isEqual(first.fields[field], second.base[field]),
  );
  if (first.id !== second.id || !isContinuation) return null;
  return {
    ...second,
    fields: { ...first.fields, ...second.fields },
    base: { ...second.base, ...first.base },
    resolvedConflictIds: union(first.resolvedConflictIds, second.resolvedConflictIds),
  };
}

/** Returns both texts of `conflict` as one value, or null when the field cannot hold that value. */
export function joinConflictValues(
  record: StoredRecord,
  { field, value }: Conflict,
): string | null {
  const values = [value, record.fields[field]];
  if (field === 'name' || !values.every((text) => typeof text === 'string' && text !== ''))
    return null;
  const joinedValue = values.join('\n\n');
  const { success } = FIELD_SCHEMAS[record.kind].partial().safeParse({ [field]: joinedValue });
  return success ? joinedValue : null;
}
