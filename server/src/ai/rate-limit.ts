import type { FastifyRequest } from 'fastify';
import type pg from 'pg';
import { createRateLimit } from '../http/rate-limit';

/** Several whole simulator sessions fit in one window. */
export const AI_RATE_LIMIT = { name: 'ai', maxCount: 120, windowMinutes: 10 };

/** Returns a `preHandler` hook. All routes that use one share a single count per user. */
export function createAiRateLimitHook(pool: pg.Pool) {
  const rateLimit = createRateLimit(pool, AI_RATE_LIMIT);
  return (request: FastifyRequest) => rateLimit.consume(request.userId);
}
