import { getLocalDate } from '@plinth/domain/calendar/dates';
import type { StudyFilters } from '@plinth/domain/study/games';
import { updateReviews, type Review } from '@plinth/domain/study/reviews';
import type { QuizAnswer } from '@plinth/domain/study/round';
import { addStat, type StudyStat } from '@plinth/domain/study/statistics';
import { openPersistedStore } from './persisted-store';
import { openStudyPathStore } from './study-path-store';

/** Each store has its own async-storage key, because Android limits a value to 2 MB. */
export async function openStudyStores(prefix: string) {
  const [filters, statistics, schedule, path] = await Promise.all([
    openPersistedStore<StudyFilters>({ name: `${prefix}/study-filters`, version: 1 }, {}),
    openPersistedStore<{ stats: StudyStat[] }>(
      { name: `${prefix}/study-statistics`, version: 1 },
      { stats: [] },
    ),
    openPersistedStore<{ reviews: Review[] }>(
      { name: `${prefix}/study-reviews`, version: 1 },
      { reviews: [] },
    ),
    openStudyPathStore(prefix),
  ]);

  function recordAnswer({ item, isCorrect }: QuizAnswer): void {
    const date = getLocalDate();
    const stat = { date, category: item.category, answered: 1, correct: isCorrect ? 1 : 0 };
    statistics.setState(({ stats }) => ({ stats: addStat(stats, stat) }));

    const previousReviews = schedule.getState().reviews;
    const reviews = updateReviews(previousReviews, item, isCorrect, date);
    if (reviews !== previousReviews) schedule.setState({ reviews });
  }

  return { filters, statistics, schedule, path, recordAnswer };
}
