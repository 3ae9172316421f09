import type { DailyCase } from '@plinth/domain/daily-case/daily-case';
import type { Ranking } from '@plinth/domain/daily-case/ranking';
import {
  advanceStreak,
  getCurrentStreak,
  type StreakState,
} from '@plinth/domain/daily-case/streak';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAccount, useProfile } from '../account/context';
import { answerDailyCase, findStoredCase, loadDailyCase } from './actions';
import { flushCaseAnswers } from './answer-queue';

const getCaseQueryKey = (date: string) => ['daily-case', date];

export function useDailyCase(date: string) {
  const account = useAccount();
  return useQuery<DailyCase>({
    queryKey: getCaseQueryKey(date),
    queryFn: () => loadDailyCase(account, date),
    initialData: () => findStoredCase(account, date),
  });
}

export function useCaseAnswerMutation(shownCase: DailyCase) {
  const account = useAccount();
  return useMutation({
    mutationFn: (chosenIndex: number) => answerDailyCase(account, shownCase, chosenIndex),
    onSuccess: (answer) => account.queryClient.setQueryData(getCaseQueryKey(answer.date), answer),
  });
}

/** The streak on `today`, including queued answers. Screens use this, not `Profile.streak`. */
export function useStreak(today: string) {
  const profile = useProfile();
  const { lastResponse, queuedAnswers } = useStore(useAccount().dailyCase);
  const state = queuedAnswers.reduce<StreakState>(
    (previousState, { date }) => advanceStreak(previousState, date),
    lastResponse ?? profile,
  );
  return { streak: getCurrentStreak(state, today), bestStreak: state.bestStreak };
}

export function useRanking(date: string) {
  const account = useAccount();
  return useQuery({
    queryKey: ['ranking', date],
    async queryFn() {
      await flushCaseAnswers(account);
      return account.api.get<Ranking>('/ranking', { date });
    },
    // A cached ranking would omit the user's latest answer and hide the offline message.
    gcTime: 0,
  });
}
