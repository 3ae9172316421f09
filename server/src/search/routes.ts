import { MAX_QUERY_LENGTH } from '@plinth/domain/search/parse-query';
import type { SearchResponse } from '@plinth/domain/search/response';
import { pick } from 'es-toolkit/object';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createRateLimit } from '../http/rate-limit';
import { getProfile } from '../profile/queries';
import { MAX_RESULT_COUNT, searchByMeaning } from './search-by-meaning';
import { loadSearchIndex, loadTextIndex } from './search-index';

/** Separate from the AI limit, because the app searches at every pause in typing. */
const SEARCH_RATE_LIMIT = { name: 'search', maxCount: 600, windowMinutes: 10 };

const querystring = z.object({
  q: z
    .string()
    .trim()
    .min(1, 'Type something to search for')
    .max(MAX_QUERY_LENGTH, `Use ${MAX_QUERY_LENGTH} characters or fewer`),
});

export const searchRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database, services } = server;
  const rateLimit = createRateLimit(database, SEARCH_RATE_LIMIT);

  server.get('/search', { schema: { querystring } }, async (request): Promise<SearchResponse> => {
    await rateLimit.consume(request.userId);
    const { q: query } = request.query;
    const [{ isPro }, textIndex, searchIndex] = await Promise.all([
      getProfile(database, request.userId),
      loadTextIndex(services.contentDirectory),
      loadSearchIndex(services.contentDirectory).catch((err: unknown) =>
        request.log.error({ err }, 'Search index failed to load'),
      ),
    ]);

    if (!searchIndex) {
      const results = textIndex.searchText(query).slice(0, MAX_RESULT_COUNT);
      return {
        mode: 'text',
        results: results.map((result) => pick(result, ['type', 'id', 'title', 'snippet'])),
      };
    }
    const textResults = textIndex.matchAllWords(query);
    return {
      mode: 'meaning',
      results: searchByMeaning(searchIndex, query, { textResults, isPro }),
    };
  });
};
