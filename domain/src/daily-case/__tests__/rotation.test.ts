import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../../calendar/dates';
import { createRotation, selectCase } from '../rotation';

const DATE = '2027-06-01';

const createCases = (area, count: number) =>
  Array.from({ length: count }, (_, index) => ({ id: `${area}-${index}`, area }));

test('spreads each area over the cycle', () => {
  const rotation = createRotation([...createCases('sports', 4), ...createCases('pelvic', 2)]);

  expect(rotation.map(({ area }) => area).join(' ')).toBe(
    'sports pelvic sports sports pelvic sports',
  );
});

test('a cycle that starts on any date serves every case once', () => {
  const rotation = createCases('sports', 11);
  fc.assert(
    fc.property(fc.integer({ min: -5000, max: 50_000 }), (dayOffset) => {
      const servedCases = rotation.map((_, index) =>
        selectCase(rotation, addDays(DATE, dayOffset + index), null),
      );

      expect(new Set(servedCases).size).toBe(rotation.length);
    }),
  );
});

test('continues after the anchor whatever the length of the rotation', () => {
  const anchor = { id: 'sports-3', date: DATE };
  fc.assert(
    fc.property(fc.integer({ min: 5, max: 400 }), (caseCount) => {
      const rotation = createCases('sports', caseCount);

      expect(selectCase(rotation, addDays(DATE, 1), anchor).id).toBe('sports-4');
    }),
  );
});

test('ignores an anchor whose case was removed', () => {
  const rotation = createCases('sports', 7);

  const selectedCase = selectCase(rotation, DATE, { id: 'removed', date: '2027-05-30' });

  expect(selectedCase).toBe(selectCase(rotation, DATE, null));
});
