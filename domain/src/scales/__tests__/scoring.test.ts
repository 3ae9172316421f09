import { describe, expect, it } from 'vitest';
import { formatTotal, scoreScale, type ScaleItem } from '../scoring';

function createItem(points: number[]): ScaleItem {
  return {
    text: 'Item',
    input: 'radio',
    options: points.map((value) => ({ label: 'Option', points: value })),
  };
}

const scale = {
  id: 'example',
  items: [createItem([0, 2]), createItem([1, 0, -1]), createItem([0, 3, 3])],
  bands: [
    { min: -1, max: 5, label: 'Low' },
    { min: 6, max: 6, label: 'High' },
  ],
};

describe('scoreScale', () => {
  it('sums the points of the chosen options and finds their band', () => {
    expect(scoreScale(scale, [1, 0, 1])).toEqual({
      optionIndexes: [1, 0, 1],
      points: [2, 1, 3],
      total: 6,
      band: 'High',
    });
  });

  it('treats negative points as an answer', () => {
    expect(scoreScale(scale, [0, 2, 0]).total).toBe(-1);
  });

  it('distinguishes two options with equal points', () => {
    expect(scoreScale(scale, [0, 0, 2]).optionIndexes).toEqual([0, 0, 2]);
  });

  it.each([
    ['an unanswered item', [1, null, 1]],
    ['too few answers', [1, 0]],
    ['too many answers', [1, 0, 1, 0]],
    ['an index past the last option', [2, 0, 1]],
    ['a negative index', [-1, 0, 1]],
    ['a fractional index', [0.5, 0, 1]],
  ])('returns null for %s', (_description, answers) => {
    expect(scoreScale(scale, answers)).toBeNull();
  });
});

it.each([
  ['number', 12, '12'],
  ['roman', 3, 'III'],
  ['signed', 2, '+2'],
  ['signed', 0, '0'],
  ['signed', -4, '−4'],
] as const)('formatTotal formats the %s total %i as %s', (totalFormat, total, expected) => {
  expect(formatTotal({ totalFormat }, total)).toBe(expected);
});
