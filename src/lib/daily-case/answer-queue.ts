import type { CaseAnswer, DailyCaseResponse } from '@plinth/domain/daily-case/daily-case';
import type { Account } from '../account/open-account';
import { refreshProfile } from '../account/profile-actions';
import { reconcilePurchase } from '../account/purchases';
import { AppError } from '../api/errors';

export async function sendAnswer(
  { api, dailyCase }: Account,
  { date, versionId, chosenIndex }: Omit<CaseAnswer, 'utcOffsetMinutes'>,
): Promise<DailyCaseResponse> {
  const utcOffsetMinutes = -new Date().getTimezoneOffset();
  const body: CaseAnswer = { date, versionId, chosenIndex, utcOffsetMinutes };
  const response = await api.post<DailyCaseResponse>('/case/answer', body);
  dailyCase.setState({ lastResponse: response });
  return response;
}

/** The caller must hold `dailyCase.runExclusively`. */
export async function sendQueuedAnswers(account: Account): Promise<void> {
  const { dailyCase } = account;
  const { queuedAnswers } = dailyCase.getState();
  if (queuedAnswers.length === 0) return;

  // The server accepts old answers only from a Pro user, so it must first learn of a renewal.
  await refreshProfile(account);
  await Promise.allSettled([reconcilePurchase(account)]);

  for (const answer of queuedAnswers) {
    try {
      await sendAnswer(account, answer);
    } catch (error) {
      const isPermanent = error instanceof AppError && error.httpStatus === 400;
      if (!isPermanent) throw error;
      dailyCase.setState((state) => ({ refusedDates: [...state.refusedDates, answer.date] }));
    }
    dailyCase.setState((state) => ({ queuedAnswers: state.queuedAnswers.slice(1) }));
  }
}

/**
 * Sends the account's queued answers in order. Rejects at the first transient failure and keeps
 * the unsent answers. Sending an answer twice has no effect on the server.
 */
export function flushCaseAnswers(account: Account): Promise<void> {
  return account.dailyCase.runExclusively(() => sendQueuedAnswers(account));
}
