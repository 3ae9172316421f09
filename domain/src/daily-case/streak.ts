import type { Profile } from '../account/profile';
import { countDaysBetween } from '../calendar/dates';

export type StreakState = Pick<Profile, 'streak' | 'bestStreak' | 'lastCaseDate'>;

/** Returns 0 once a whole day has passed without an answer. */
export function getCurrentStreak({ streak, lastCaseDate }: StreakState, today: string): number {
  return lastCaseDate !== null && countDaysBetween(lastCaseDate, today) <= 1 ? streak : 0;
}

/** An answer counts towards streak and ranking only when `date` is after `lastCaseDate`. */
export function isCountedDate({ lastCaseDate }: StreakState, date: string): boolean {
  return lastCaseDate === null || date > lastCaseDate;
}

/** Returns the state after an answer on `date`. */
export function advanceStreak(state: StreakState, date: string): StreakState {
  if (!isCountedDate(state, date)) return state;
  const streak = getCurrentStreak(state, date) + 1;
  return { streak, bestStreak: Math.max(state.bestStreak, streak), lastCaseDate: date };
}
