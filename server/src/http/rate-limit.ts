import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { hashSecret } from '../auth/hash-secret';
import { HttpError } from './errors';

interface RateLimitOptions {
  name: string;
  maxCount: number;
  windowMinutes: number;
}

// Keys contain email and IP addresses, which must not outlive a deleted account.
const hashKey = (key: string) => hashSecret(key).toString('base64url');

/** Counts in PostgreSQL, so all instances on one database share the limit. */
export function createRateLimit(pool: pg.Pool, options: RateLimitOptions) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: options.name,
    points: options.maxCount,
    duration: options.windowMinutes * 60,
  });

  return {
    /** Counts one use of `key`, and throws a 429 when it exceeds `maxCount`. */
    async consume(key: string): Promise<void> {
      try {
        await limiter.consume(hashKey(key));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const minutes = Math.max(1, Math.ceil(rejection.msBeforeNext / 60_000));
        throw new HttpError(429, 'rate_limited', `Too many attempts. Try again in ${minutes} min.`);
      }
    },
    async reset(key: string): Promise<void> {
      await limiter.delete(hashKey(key));
    },
  };
}
