import { addScaled, ZERO, type Vector } from '../geometry';
import { getEntry, PoseError } from '../lookup';

export const DIRECTIONS = new Map<string, Vector>([
  ['front', [0, 0, 1]],
  ['behind', [0, 0, -1]],
  ['left', [1, 0, 0]],
  ['right', [-1, 0, 0]],
  ['up', [0, 1, 0]],
  ['down', [0, -1, 0]],
]);

/** The words of one clause. */
export type Clause = [subject: string, ...rest: string[]];

/** Splits text into comma-separated clauses, and each clause into words. */
export function splitClauses(text = ''): Clause[] {
  return text
    .split(',')
    .map((clause) => clause.trim())
    .filter(Boolean)
    .map((clause) => clause.split(/\s+/) as Clause);
}

export function isNumeric(word: string | undefined): boolean {
  return /^-?\d+(\.\d+)?$/.test(word ?? '');
}

export function parseNumber(word: string | undefined, keyword: string): number {
  if (!isNumeric(word)) throw new PoseError(`Expected a number after "${keyword}"`);
  return Number(word);
}

/** Parses direction and distance pairs, such as `front 40 left 10`. */
export function parseOffset(words: string[]): Vector | undefined {
  if (words.length === 0) return undefined;
  let offset = ZERO;
  for (let index = 0; index < words.length; index += 2) {
    const direction = getEntry(DIRECTIONS, words[index]!, 'direction');
    offset = addScaled(offset, direction, parseNumber(words[index + 1]!, words[index]!));
  }
  return offset;
}
