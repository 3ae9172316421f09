import type { Vector } from '../geometry';

export const SIDES = ['L', 'R'] as const;
export type Side = (typeof SIDES)[number];

/** Paired structures are defined for the left side and mirrored for the right. */
export function mirrorVector([x, y, z]: Vector, side: Side | undefined): Vector {
  return [side === 'R' ? -x : x, y, z];
}

/** Splits `knee.R` into its stem and side. A name without a side suffix is its own stem. */
export function splitSide(name: string): { stem: string; side?: Side } {
  const side = SIDES.find((candidate) => name.endsWith(`.${candidate}`));
  return side ? { stem: name.slice(0, -2), side } : { stem: name };
}

/** Creates the `<name>.L` and `<name>.R` entries of each definition. */
export function createSidedEntries<Definition, Entry>(
  definitions: Record<string, Definition>,
  createEntry: (definition: Definition, side: Side) => Entry,
): [string, Entry][] {
  return Object.entries(definitions).flatMap(([name, definition]) =>
    SIDES.map((side): [string, Entry] => [`${name}.${side}`, createEntry(definition, side)]),
  );
}

/** Appends `side` when `name` is a paired key of `table`. */
export function applySide(table: ReadonlyMap<string, unknown>, name: string, side?: Side): string {
  return table.has(`${name}.${side}`) ? `${name}.${side}` : name;
}

/** Returns the keys of `table` that `name` denotes: a paired name without a suffix denotes both. */
export function expandSides(table: ReadonlyMap<string, unknown>, name: string): string[] {
  return [name, `${name}.L`, `${name}.R`].filter((key) => table.has(key));
}
