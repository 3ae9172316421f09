import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, countDaysBetween } from '../../calendar/dates';
import { listDueReviews, MAX_REVIEW_COUNT, updateReviews } from '../reviews';

const TODAY = '2027-03-01';
const ITEM = { id: 'forces-torque-and-levers/third-class-lever', category: 'biomechanics' };
const MISSED_REVIEWS = updateReviews([], ITEM, false, TODAY);

test('an item that was never missed is not scheduled', () => {
  expect(updateReviews([], ITEM, true, TODAY)).toEqual([]);
});

test('a missed item is due from the next day', () => {
  expect(listDueReviews(MISSED_REVIEWS, TODAY)).toEqual([]);
  expect(listDueReviews(MISSED_REVIEWS, addDays(TODAY, 1))).toMatchObject([{ itemId: ITEM.id }]);
});

test('a correct answer on the day of the miss does not postpone the review', () => {
  expect(updateReviews(MISSED_REVIEWS, ITEM, true, TODAY)).toEqual(MISSED_REVIEWS);
});

test('each correct review lengthens the interval', () => {
  let [review] = MISSED_REVIEWS;
  for (let reviewCount = 0; reviewCount < 5; reviewCount += 1) {
    const previousIntervalDays = countDaysBetween(review.lastReviewDate, review.dueDate);

    [review] = updateReviews([review], ITEM, true, review.dueDate);

    expect(countDaysBetween(review.lastReviewDate, review.dueDate)).toBeGreaterThan(
      previousIntervalDays,
    );
  }
});

test('a miss is due the next day after any history, including dates out of order', () => {
  const answerArbitrary = fc.tuple(fc.boolean(), fc.integer({ min: -3, max: 400 }));
  fc.assert(
    fc.property(fc.array(answerArbitrary, { size: 'large' }), (answers) => {
      const reviews = answers.reduce(
        (previousReviews, [isCorrect, dayOffset]) =>
          updateReviews(previousReviews, ITEM, isCorrect, addDays(TODAY, dayOffset)),
        [],
      );

      expect(updateReviews(reviews, ITEM, false, TODAY)).toMatchObject([
        { dueDate: addDays(TODAY, 1) },
      ]);
    }),
  );
});

test('the serialised schedule stays below 2 MB', () => {
  const oversizedReviews = Array.from({ length: MAX_REVIEW_COUNT * 2 }, (_, index) => ({
    ...MISSED_REVIEWS[0],
    itemId: String(index).padStart(130, 'x'),
  }));

  expect(JSON.stringify(updateReviews(oversizedReviews, ITEM, false, TODAY)).length).toBeLessThan(
    2_000_000,
  );
});
