import { sum, sumBy } from 'es-toolkit/math';
import type { Scale } from '../content/scale';

export type ScaleItem = Scale['items'][number];

/**
 * The chosen option's index for each item, or null while the item is unanswered. Points cannot
 * identify an answer: two options can have equal points, and points can be negative.
 */
export type ScaleAnswers = readonly (number | null)[];

export interface ScaleScore {
  optionIndexes: number[];
  /** The points of each item, in item order. */
  points: number[];
  total: number;
  /** The label of the band that contains `total`. */
  band: string;
}

const ROMAN_NUMERALS = ['0', 'I', 'II', 'III', 'IV', 'V'];

export function getTotalRange(items: ScaleItem[]): { min: number; max: number } {
  const listPoints = (item: ScaleItem) => item.options.map((option) => option.points);
  return {
    min: sumBy(items, (item) => Math.min(...listPoints(item))),
    max: sumBy(items, (item) => Math.max(...listPoints(item))),
  };
}

/** Returns null unless `answers` holds exactly one valid option index for every item. */
export function scoreScale(
  scale: Pick<Scale, 'id' | 'items' | 'bands'>,
  answers: ScaleAnswers,
): ScaleScore | null {
  if (answers.length !== scale.items.length) return null;
  const optionIndexes = answers.filter((answer) => answer !== null);
  const points = optionIndexes.flatMap(
    (optionIndex, itemIndex) => scale.items[itemIndex]?.options[optionIndex]?.points ?? [],
  );
  if (points.length !== scale.items.length) return null;

  const total = sum(points);
  const band = scale.bands.find(({ min, max }) => min <= total && total <= max);
  if (!band) throw new Error(`No band of scale "${scale.id}" contains total ${total}`);
  return { optionIndexes, points, total, band: band.label };
}

/** Returns the subtotal of each subscale, in item order. */
export function listSubtotals({ items }: Pick<Scale, 'items'>, points: number[]) {
  const names = new Set(items.flatMap((item) => item.subscale ?? []));
  return [...names].map((name) => ({
    name,
    subtotal: sum(points.filter((_, index) => items[index]?.subscale === name)),
    max: getTotalRange(items.filter((item) => item.subscale === name)).max,
  }));
}

/** Returns the alerts of the chosen options. They apply whatever the total, and without one. */
export function listAlerts({ items }: Pick<Scale, 'items'>, answers: ScaleAnswers): string[] {
  return answers.flatMap((optionIndex, itemIndex) =>
    optionIndex === null ? [] : (items[itemIndex]?.options[optionIndex]?.alert ?? []),
  );
}

export function formatTotal({ totalFormat }: Pick<Scale, 'totalFormat'>, total: number): string {
  if (total < 0) return `−${-total}`;
  if (totalFormat === 'roman') return ROMAN_NUMERALS[total] ?? String(total);
  return totalFormat === 'signed' && total > 0 ? `+${total}` : String(total);
}

export function formatTotalRange(
  scale: Pick<Scale, 'totalFormat'>,
  { min, max }: { min: number; max: number },
): string {
  if (min === max) return formatTotal(scale, min);
  // A dash beside a minus sign is hard to read.
  return [formatTotal(scale, min), formatTotal(scale, max)].join(min < 0 ? ' to ' : '–');
}
