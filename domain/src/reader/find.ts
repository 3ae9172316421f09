import { foldText } from '../text/normalize';
import type { Block } from './document';

export const MIN_QUERY_LENGTH = 2;

/** Offsets into a string. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface Match extends TextRange {
  blockIndex: number;
}

/** Folding can change the length of a character, so each folded code unit keeps its source range. */
function foldWithRanges(text: string) {
  let folded = '';
  const sourceRanges: TextRange[] = [];
  for (const { 0: character, index: start } of text.matchAll(/\s+|\P{M}\p{M}*/gu)) {
    const foldedCharacter = character.trim() === '' ? ' ' : foldText(character);
    folded += foldedCharacter;
    while (sourceRanges.length < folded.length)
      sourceRanges.push({ start, end: start + character.length });
  }
  return { folded, sourceRanges };
}

/** Returns the non-overlapping matches of `query`, ignoring case, accents and extra spaces. */
export function findMatches(blocks: Block[], query: string): Match[] {
  const needle = foldWithRanges(query.trim()).folded;
  if (needle.length < MIN_QUERY_LENGTH) return [];

  return blocks.flatMap(({ text }, blockIndex) => {
    // Skips the per-character fold for the blocks that cannot match.
    if (!foldText(text).replace(/\s+/g, ' ').includes(needle)) return [];
    const { folded, sourceRanges } = foldWithRanges(text);
    const matches: Match[] = [];
    for (
      let index = folded.indexOf(needle);
      index !== -1;
      index = folded.indexOf(needle, index + needle.length)
    ) {
      const start = sourceRanges[index]?.start ?? 0;
      const end = sourceRanges[index + needle.length - 1]?.end ?? text.length;
      matches.push({ blockIndex, start, end });
    }
    return matches;
  });
}
