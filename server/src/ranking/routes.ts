import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { assertDeviceDate, deviceDateQuerySchema, getDateRange } from '../daily-case/device-date';
import { findRanking } from './queries';
import { addRankingDate } from './scores';

export const rankingRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database } = server;
  const schema = { querystring: deviceDateQuerySchema };

  server.get('/ranking', { schema }, async ({ query: { date }, userId }) => {
    const dateRange = getDateRange();
    assertDeviceDate(date, dateRange);
    const ranking = await findRanking(database, userId, date);
    if (ranking) return ranking;
    await addRankingDate(database, date, dateRange.earliestDate);
    return findRanking(database, userId, date);
  });
};
