import { getLocalDate } from '@plinth/domain/calendar/dates';
import { buildStudyPath, getActivityKey, requiresPro } from '@plinth/domain/study/study-path';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccount, useProfile } from '../account/context';
import { useCatalogue } from '../content/queries';
import { useToday } from '../hooks/use-today';
import { getPathForDate } from '../stores/study-path-store';
import { useDueReviewCount } from './use-due-review-count';

/** Returns today's steps with their completion, or undefined until the path has been built. */
export function useStudyPath() {
  const { study, reading } = useAccount();
  const profile = useProfile();
  const today = useToday();
  const catalogue = useCatalogue().data;
  const dueReviewCount = useDueReviewCount(today);
  const { steps: storedSteps, completedKeys } = getPathForDate(useStore(study.path), today);
  // Pro can expire during the day, which locks a topic of the stored path.
  const steps = !profile.isPro && storedSteps?.some(requiresPro) ? null : storedSteps;

  useEffect(() => {
    // `today` is stale while Home is unfocused, and must not overwrite the path of a newer date.
    if (steps || !catalogue || today !== getLocalDate()) return;
    const { progressByTopicId } = reading.getState();
    const { reviews } = study.schedule.getState();
    const { stats } = study.statistics.getState();
    const input = { today, catalogue, profile, progressByTopicId, reviews, stats };
    study.path.saveSteps(today, buildStudyPath(input));
  }, [steps, today, catalogue, profile, reading, study]);

  return steps?.map((step) => ({
    step,
    isComplete:
      completedKeys.includes(getActivityKey(step)) ||
      (step.kind === 'review' && dueReviewCount === 0),
  }));
}
