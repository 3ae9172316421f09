import { sortBy } from 'es-toolkit/array';
import { fsrs, Rating, type FSRSState } from 'ts-fsrs';
import { addDays, countDaysBetween } from '../calendar/dates';
import type { QuizItem } from '../pack/quiz';

/** Keeps the stored list below Android's limit of 2 MB for one async-storage value. */
export const MAX_REVIEW_COUNT = 6000;

// Scheduling is in whole days: repetition within a day is the flashcard round's job.
const scheduler = fsrs({ enable_short_term: false, maximum_interval: 365 });

export interface Review extends FSRSState {
  itemId: string;
  category: string;
  lastReviewDate: string;
  dueDate: string;
}

type ReviewItem = Pick<QuizItem, 'id' | 'category'>;

function scheduleReview(
  previous: Review | undefined,
  item: ReviewItem,
  isCorrect: boolean,
  today: string,
): Review {
  // `today` precedes `lastReviewDate` after a flight west or a change of the device's clock.
  const elapsedDays = Math.max(0, countDaysBetween(previous?.lastReviewDate ?? today, today));
  const rating = isCorrect ? Rating.Good : Rating.Again;
  const { stability, difficulty } = scheduler.next_state(previous ?? null, elapsedDays, rating);
  const intervalDays = isCorrect ? scheduler.next_interval(stability, elapsedDays) : 1;
  return {
    itemId: item.id,
    category: item.category,
    stability,
    difficulty,
    lastReviewDate: today,
    dueDate: addDays(today, intervalDays),
  };
}

/**
 * An incorrect answer makes `item` due tomorrow. A correct answer lengthens its interval, unless
 * the item was never missed or was already answered today.
 */
export function updateReviews(
  reviews: Review[],
  item: ReviewItem,
  isCorrect: boolean,
  today: string,
): Review[] {
  const previous = reviews.find(({ itemId }) => itemId === item.id);
  if (isCorrect && (!previous || previous.lastReviewDate === today)) return reviews;
  const otherReviews = reviews.filter((review) => review !== previous);
  return [...otherReviews, scheduleReview(previous, item, isCorrect, today)].slice(
    -MAX_REVIEW_COUNT,
  );
}

export function isDue({ dueDate }: Review, today: string): boolean {
  return dueDate <= today;
}

/** Returns the reviews due by `today`, the most overdue first. */
export function listDueReviews(reviews: Review[], today: string): Review[] {
  const dueReviews = reviews.filter((review) => isDue(review, today));
  return sortBy(dueReviews, ['dueDate']);
}
