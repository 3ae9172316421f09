import { sumBy } from 'es-toolkit/math';
import { estimateLongestWordEm, estimateWidthEm } from './text-width';

export const CELL_PADDING = 9;
const MAX_COLUMN_WIDTH_EM = 15;

/** Returns the width at which no word of `cells` breaks, and the width at which they read well. */
function estimateColumn(cells: string[], fontSize: number) {
  const toWidth = (widthEm: number) =>
    Math.min(MAX_COLUMN_WIDTH_EM, widthEm) * fontSize + 2 * CELL_PADDING;
  const minWidth = toWidth(Math.max(...cells.map(estimateLongestWordEm)));
  // The square root keeps a cell's shape constant as its text grows.
  const readableWidth = toWidth(Math.sqrt(Math.max(...cells.map(estimateWidthEm)) * 2.4));
  return { minWidth, preferredWidth: Math.max(minWidth, readableWidth) };
}

/** Fits the columns to `availableWidth` when no word would break. Otherwise the table scrolls. */
export function computeColumnWidths(
  rows: string[][],
  fontSize: number,
  availableWidth: number,
): number[] {
  const columns = (rows[0] ?? []).map((_, columnIndex) =>
    estimateColumn(
      rows.map((row) => row[columnIndex] ?? ''),
      fontSize,
    ),
  );
  const spareWidth = availableWidth - sumBy(columns, (column) => column.minWidth);
  if (spareWidth < 0) return columns.map((column) => column.preferredWidth);

  const getWeight = ({ minWidth, preferredWidth }: (typeof columns)[number]) =>
    preferredWidth - minWidth + CELL_PADDING;
  const totalWeight = sumBy(columns, getWeight);
  return columns.map((column) => column.minWidth + (spareWidth * getWeight(column)) / totalWeight);
}
