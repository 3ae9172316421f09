import {
  gradeAnswer,
  isAnswered,
  withholdAnswer,
  type CaseVersion,
  type DailyCase,
  type DailyCaseResponse,
} from '@plinth/domain/daily-case/daily-case';
import { selectCase } from '@plinth/domain/daily-case/rotation';
import { CASES_PATH } from '@plinth/domain/pack/paths';
import type { Account } from '../account/open-account';
import { hasErrorCode } from '../api/errors';
import { sendAnswer, sendQueuedAnswers } from './answer-queue';

export function findStoredCase({ dailyCase }: Account, date: string): DailyCase | undefined {
  const { queuedAnswers, lastResponse } = dailyCase.getState();
  const queuedAnswer = queuedAnswers.find((answer) => answer.date === date);
  return queuedAnswer ?? (lastResponse?.date === date ? lastResponse : undefined);
}

function canUsePack({ profile }: Account, requestError: unknown): boolean {
  return hasErrorCode(requestError, 'offline') && profile.getState().isPro;
}

/** Returns the server's case for `date`. Offline, a Pro user gets it from the pack. */
export function loadDailyCase(account: Account, date: string): Promise<DailyCase> {
  const { api, content, dailyCase } = account;
  return dailyCase.runExclusively(async () => {
    try {
      await sendQueuedAnswers(account);
      const response = await api.get<DailyCaseResponse>('/case/today', { date });
      dailyCase.setState({ lastResponse: response });
      return response;
    } catch (error) {
      if (!canUsePack(account, error)) throw error;
      const storedCase = findStoredCase(account, date);
      if (storedCase) return storedCase;
      const rotation = await content.readJson<CaseVersion[]>(CASES_PATH);
      return withholdAnswer(selectCase(rotation, date, dailyCase.getState().lastResponse), date);
    }
  });
}

/** Submits an answer to `shownCase`. Offline, a Pro user's is graded from the pack and queued. */
export function answerDailyCase(
  account: Account,
  shownCase: DailyCase,
  chosenIndex: number,
): Promise<DailyCase> {
  const { content, dailyCase } = account;
  const { date, versionId } = shownCase;
  return dailyCase.runExclusively(async () => {
    try {
      await sendQueuedAnswers(account);
      return await sendAnswer(account, { date, versionId, chosenIndex });
    } catch (error) {
      if (!canUsePack(account, error)) throw error;
      const storedCase = findStoredCase(account, date);
      if (storedCase && isAnswered(storedCase)) return storedCase;

      const rotation = await content.readJson<CaseVersion[]>(CASES_PATH);
      const version = rotation.find((candidate) => candidate.versionId === versionId);
      if (!version) throw error;
      const answer = gradeAnswer(version, date, chosenIndex);
      dailyCase.setState((state) => ({ queuedAnswers: [...state.queuedAnswers, answer] }));
      return answer;
    }
  });
}
