import { sum } from 'es-toolkit/math';

export const CELL_PADDING = 10;
const CHARACTER_WIDTH_EM = 0.6;
const MAX_LINE_LENGTH = 26;

/** Returns the line length, in characters, at which `text` breaks no word and wraps to few lines. */
function estimateLineLength(text: string): number {
  const longestWordLength = Math.max(...text.split(/\s+/).map((word) => word.length));
  // The square root keeps a cell's shape constant as its text grows. Short words need one spare
  // character, because their average glyph width varies most.
  return Math.min(
    MAX_LINE_LENGTH,
    Math.max(longestWordLength + (longestWordLength < 8 ? 1 : 0), Math.sqrt(text.length * 3.5)),
  );
}

/** Returns one width per column. Their sum is at least `availableWidth`; when more, the table scrolls. */
export function computeColumnWidths(
  rows: string[][],
  fontSize: number,
  availableWidth: number,
): number[] {
  const minWidths = (rows[0] ?? []).map((_, columnIndex) => {
    const lineLength = Math.max(...rows.map((row) => estimateLineLength(row[columnIndex] ?? '')));
    return Math.ceil(lineLength * fontSize * CHARACTER_WIDTH_EM) + 2 * CELL_PADDING;
  });
  const stretchFactor = Math.max(1, availableWidth / sum(minWidths));
  return minWidths.map((width) => width * stretchFactor);
}
