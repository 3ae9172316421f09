import { expect, test } from 'vitest';
import { addStat, findWeakestCategory, listCategoryStats } from '../statistics';

const TODAY = '2027-03-30';

const createStat = (category: string, correct: number, answered: number, date = TODAY) => ({
  date,
  category,
  answered,
  correct,
});

test('merges answers with the same date and category', () => {
  const stats = addStat([createStat('anatomy', 1, 2)], createStat('anatomy', 0, 1));

  expect(stats).toEqual([createStat('anatomy', 1, 3)]);
});

test('totals include today and the 29 days before it', () => {
  const stats = [
    createStat('anatomy', 0, 8, '2027-02-28'),
    createStat('anatomy', 1, 4, '2027-03-01'),
    createStat('anatomy', 2, 2),
  ].reduce(addStat, []);

  expect(listCategoryStats(stats, TODAY)).toEqual([
    { category: 'anatomy', answered: 6, correct: 3 },
  ]);
});

test('the weakest category has the lowest accuracy', () => {
  const stats = [createStat('anatomy', 10, 20), createStat('physiology', 1, 4)];

  expect(findWeakestCategory(stats, TODAY)).toBe('physiology');
});

test.each([
  ['too few answers', createStat('anatomy', 0, 2)],
  ['no incorrect answer', createStat('anatomy', 9, 9)],
])('a category with %s is not the weakest', (_label, stat) => {
  expect(findWeakestCategory([stat], TODAY)).toBeUndefined();
});
