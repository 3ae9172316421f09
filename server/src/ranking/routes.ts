import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { assertDeviceDate, deviceDateQuerySchema, getDateRange } from '../daily-case/device-date';
import { findRanking } from './queries';
import { addRankingDate } from './scores';

// The reply is about 10 kB, so compressing it costs more time than it saves.
const options = { schema: { querystring: deviceDateQuerySchema }, compress: false } as const;

export const rankingRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database } = server;

  server.get('/ranking', options, async ({ query: { date }, userId }) => {
    const dateRange = getDateRange();
    assertDeviceDate(date, dateRange);
    const ranking = await findRanking(database, userId, date);
    if (ranking) return ranking;
    await addRankingDate(database, date, dateRange.earliestDate);
    return findRanking(database, userId, date);
  });
};
