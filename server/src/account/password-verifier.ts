import type pg from 'pg';
import { isCurrentPassword } from '../auth/queries';
import { HttpError } from '../http/errors';
import { createRateLimit } from '../http/rate-limit';

/** Re-authenticates a signed-in user. All verifiers share one attempt limit per user. */
export function createPasswordVerifier(database: pg.Pool) {
  const attemptLimit = createRateLimit(database, {
    name: 'password',
    maxCount: 10,
    windowMinutes: 15,
  });

  return async function verifyPassword(userId: string, password: string): Promise<void> {
    await attemptLimit.consume(userId);
    if (!(await isCurrentPassword(database, userId, password))) {
      // 403, because a 401 ends the app's session.
      throw new HttpError(403, 'wrong_password', 'That is not your current password.');
    }
    await attemptLimit.reset(userId);
  };
}
