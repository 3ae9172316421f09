import { isDue } from '@plinth/domain/study/reviews';
import { useStore } from 'zustand';
import { useAccount } from '../account/context';

export function useDueReviewCount(today: string): number {
  return useStore(
    useAccount().study.schedule,
    ({ reviews }) => reviews.filter((review) => isDue(review, today)).length,
  );
}
