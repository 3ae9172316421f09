import {
  caseAnswerSchema,
  gradeAnswer,
  MAX_QUEUED_ANSWER_AGE_DAYS,
  withholdAnswer,
  type CaseAnswer,
  type CaseVersion,
  type DailyCase,
  type DailyCaseResponse,
} from '@plinth/domain/daily-case/daily-case';
import { getCurrentStreak, type StreakState } from '@plinth/domain/daily-case/streak';
import { CASES_PATH } from '@plinth/domain/pack/paths';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { HttpError } from '../http/errors';
import { readServerFile } from '../pack/server-files';
import { getProfile } from '../profile/queries';
import { assertDeviceDate, deviceDateQuerySchema, getDateRange } from './device-date';
import { findAnsweredCase, getStreakState, recordAnswer } from './queries';
import { findCaseVersion, getScheduledCase, insertCaseVersions } from './schedule';

// The replies are about 2 kB, so compressing them costs more time than it saves.
const todayOptions = { schema: { querystring: deviceDateQuerySchema }, compress: false } as const;
const answerOptions = { schema: { body: caseAnswerSchema }, compress: false } as const;

function createResponse(dailyCase: DailyCase, streakState: StreakState): DailyCaseResponse {
  return { ...dailyCase, ...streakState, streak: getCurrentStreak(streakState, dailyCase.date) };
}

export const dailyCaseRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database, services } = server;
  const rotation = await readServerFile<CaseVersion[]>(services.contentDirectory, CASES_PATH);
  await insertCaseVersions(database, rotation);

  // A date's case never changes, so the cache needs no invalidation.
  const casesByDate = new Map<string, CaseVersion>();
  async function getCachedCase(date: string): Promise<CaseVersion> {
    const scheduledCase =
      casesByDate.get(date) ?? (await getScheduledCase(database, rotation, date));
    casesByDate.set(date, scheduledCase);
    return scheduledCase;
  }

  /** Only a Pro user answers offline, so only they may send an old date or another case. */
  async function getShownCase(userId: string, { date, versionId }: CaseAnswer) {
    const checkIsPro = async () => (await getProfile(database, userId)).isPro;

    const isQueued = date < getDateRange().earliestDate && (await checkIsPro());
    assertDeviceDate(date, isQueued ? getDateRange(MAX_QUEUED_ANSWER_AGE_DAYS) : getDateRange());

    const scheduledCase = await getCachedCase(date);
    if (versionId === undefined || versionId === scheduledCase.versionId) return scheduledCase;
    const offlineCase = await findCaseVersion(database, versionId);
    if (offlineCase && (await checkIsPro())) return offlineCase;
    throw new HttpError(400, 'invalid_case', 'That is not the case for this day.');
  }

  server.get('/case/today', todayOptions, async ({ query: { date }, userId }) => {
    assertDeviceDate(date);
    const dailyCase =
      (await findAnsweredCase(database, userId, date)) ??
      withholdAnswer(await getCachedCase(date), date);
    return createResponse(dailyCase, await getStreakState(database, userId));
  });

  server.post('/case/answer', answerOptions, async ({ body, userId }) => {
    const shownCase = await getShownCase(userId, body);
    if (body.chosenIndex >= shownCase.options.length) {
      throw new HttpError(400, 'invalid_option', 'Choose one of the options shown.');
    }
    const answer = gradeAnswer(shownCase, body.date, body.chosenIndex);
    const result = await recordAnswer(database, userId, answer, body.utcOffsetMinutes);
    return createResponse(result.firstAnswer, result.streakState);
  });
};
