import { groupBy, partition, sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { addDays } from '../calendar/dates';

export const STATISTICS_DAY_COUNT = 30;
/** Limited by count and not by age, so that a wrong device date cannot delete history. */
const MAX_STORED_STAT_COUNT = 2000;
/** With fewer answers, a category's accuracy is too noisy to call it the weakest. */
const MIN_ANSWER_COUNT = 3;

export interface StudyStat {
  date: string;
  /** The subject id. */
  category: string;
  answered: number;
  correct: number;
}

export type AnswerCounts = Pick<StudyStat, 'answered' | 'correct'>;
export type CategoryStat = Omit<StudyStat, 'date'>;

export function getAccuracy({ answered, correct }: AnswerCounts): number {
  return correct / answered;
}

export function sumAnswerCounts(counts: AnswerCounts[]): AnswerCounts {
  return {
    answered: sumBy(counts, ({ answered }) => answered),
    correct: sumBy(counts, ({ correct }) => correct),
  };
}

/** Adds the counts of `addition` to the row with its date and category. */
export function addStat(stats: StudyStat[], addition: StudyStat): StudyStat[] {
  const [matchingStats, otherStats] = partition(
    stats,
    ({ date, category }) => date === addition.date && category === addition.category,
  );
  const mergedStat = { ...addition, ...sumAnswerCounts([...matchingStats, addition]) };
  return [...otherStats, mergedStat].slice(-MAX_STORED_STAT_COUNT);
}

/** Returns each category's totals over the last `STATISTICS_DAY_COUNT` days, least accurate first. */
export function listCategoryStats(stats: StudyStat[], today: string): CategoryStat[] {
  const startDate = addDays(today, 1 - STATISTICS_DAY_COUNT);
  const recentStats = stats.filter(({ date }) => date >= startDate);
  const categoryStats = Object.entries(groupBy(recentStats, ({ category }) => category)).map(
    ([category, rows]) => ({ category, ...sumAnswerCounts(rows) }),
  );
  return sortBy(categoryStats, [getAccuracy, 'category']);
}

export function findWeakestCategory(stats: StudyStat[], today: string): string | undefined {
  return listCategoryStats(stats, today).find(
    ({ answered, correct }) => answered >= MIN_ANSWER_COUNT && correct < answered,
  )?.category;
}
