import { scaleSchema, type Scale } from '@plinth/domain/content/scale';
import {
  getTotalRange,
  listAlerts,
  listSubtotals,
  scoreScale,
} from '@plinth/domain/scales/scoring';
import { describe, expect, it } from 'vitest';
import { CONTENT_SOURCE_DIRECTORY } from '../../directories';
import { SourceReader } from '../source-reader';
import { PUBLISHED_RANGES } from './published-ranges';

const scales = new SourceReader(CONTENT_SOURCE_DIRECTORY)
  .readDirectory('scales', scaleSchema)
  .map(({ entry }) => entry);
const getScale = (id: string) => scales.find((scale) => scale.id === id);

function listReachableTotals({ items }: Scale): number[] {
  return items.reduce(
    (totals, { options }) => [
      ...new Set(totals.flatMap((total) => options.map(({ points }) => total + points))),
    ],
    [0],
  );
}

/** Returns the numbers, from 1, of the items on which an option matching `label` has `points`. */
function listItemNumbers({ items }: Scale, label: RegExp, points: number): number[] {
  return items.flatMap(({ options }, index) =>
    options.some((option) => label.test(option.label) && option.points === points) ? index + 1 : [],
  );
}

it('has a published range for every scale', () => {
  expect(scales.map(({ id }) => id).sort()).toEqual(Object.keys(PUBLISHED_RANGES).sort());
});

describe.each(scales)('$id', (scale) => {
  it('has the published item count and range', () => {
    const { min, max } = getTotalRange(scale.items);

    expect([scale.items.length, min, max]).toEqual(PUBLISHED_RANGES[scale.id]);
  });

  it('has exactly one band for each reachable total', () => {
    const invalidTotals = listReachableTotals(scale).filter(
      (total) => scale.bands.filter(({ min, max }) => min <= total && total <= max).length !== 1,
    );

    expect(invalidTotals).toEqual([]);
  });
});

it('reverses items 4, 8, 12 and 16 of the TSK-17', () => {
  expect(listItemNumbers(getScale('tsk-17'), /disagree/i, 4)).toEqual([4, 8, 12, 16]);
});

it('scores "No" on items 1, 5, 7, 11 and 13 of the GDS-15', () => {
  expect(listItemNumbers(getScale('gds-15'), /^No/, 1)).toEqual([1, 5, 7, 11, 13]);
});

it.each([1, 2, 3])('alerts on option %i of PHQ-9 item 9 before any other answer', (optionIndex) => {
  const answers = [...Array(8).fill(null), optionIndex];

  expect(listAlerts(getScale('phq-9'), answers)).toEqual([
    expect.stringContaining('suicide risk assessment'),
  ]);
});

it('reports the three parts of the Glasgow Coma Scale', () => {
  const scale = getScale('gcs');

  expect(listSubtotals(scale, scoreScale(scale, [1, 1, 0]).points)).toEqual([
    { name: 'Eye', subtotal: 3, max: 4 },
    { name: 'Verbal', subtotal: 4, max: 5 },
    { name: 'Motor', subtotal: 6, max: 6 },
  ]);
});
