import { createRateLimit } from '../../server/src/http/rate-limit';
import type { TestServer } from './test-server';

/** Consumes all `options.maxCount` uses of `key`. */
export async function exhaustRateLimit({ database }: TestServer, options, key: string) {
  const rateLimit = createRateLimit(database, options);
  await Promise.all(Array.from({ length: options.maxCount }, () => rateLimit.consume(key)));
}
