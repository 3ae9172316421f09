import { expandSides } from './body/sides';

/** An error in pose data, as opposed to a defect of the generator. */
export class PoseError extends Error {}

export function getEntry<Entry>(
  table: ReadonlyMap<string, Entry>,
  name: string,
  kind: string,
): Entry {
  const entry = table.get(name);
  if (entry === undefined) throw new PoseError(`Unknown ${kind} "${name}"`);
  return entry;
}

/** Like expandSides, but throws a PoseError when `name` denotes no key. */
export function resolveNames(
  table: ReadonlyMap<string, unknown>,
  name: string,
  kind: string,
): string[] {
  const names = expandSides(table, name);
  if (names.length === 0) throw new PoseError(`Unknown ${kind} "${name}"`);
  return names;
}
