import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@plinth/domain/account/credentials';
import type { Queryable } from '../database/pool';
import { HttpError } from '../http/errors';
import { hashSecret } from './hash-secret';

const MAX_ATTEMPT_COUNT = 5;

export type CodePurpose = 'reset' | 'sign-in' | 'confirm-phone';

/** A code is valid only for the scope that it was created with. */
interface CodeScope<UserId = string> {
  userId: UserId;
  purpose: CodePurpose;
  /** The number that a `confirm-phone` code was sent to. */
  phoneNumber?: string;
}

const hashCode = (code: string, phoneNumber = '') => hashSecret(code + phoneNumber);

/** Creates a code, which replaces the user's previous code for `purpose`. */
export async function createCode(database: Queryable, { userId, purpose, phoneNumber }: CodeScope) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await database.query(
    `INSERT INTO one_time_codes (user_id, purpose, code_hash, expires_at)
     VALUES ($1, $2, $3, now() + make_interval(mins => $4))
     ON CONFLICT (user_id, purpose) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [userId, purpose, hashCode(code, phoneNumber), CODE_LIFETIME_MINUTES],
  );
  return code;
}

/**
 * Returns the user id when `code` matches, and throws a 400 otherwise. One statement counts the
 * attempt and expires a matching code, so concurrent requests can neither exceed the attempt limit
 * nor redeem a code twice.
 */
export async function redeemCode(
  database: Queryable,
  { userId, purpose, phoneNumber }: CodeScope<string | undefined>,
  code: string,
): Promise<string> {
  const { rows } = await database.query<{ isMatch: boolean }>(
    `UPDATE one_time_codes
     SET attempt_count = attempt_count + 1,
         expires_at = CASE WHEN code_hash = $3 THEN '-infinity' ELSE expires_at END
     WHERE user_id = $1 AND purpose = $2 AND expires_at > now() AND attempt_count < $4
     RETURNING code_hash = $3 AS "isMatch"`,
    [userId, purpose, hashCode(code, phoneNumber), MAX_ATTEMPT_COUNT],
  );
  if (!userId || !rows[0]?.isMatch) {
    throw new HttpError(400, 'invalid_code', 'That code is wrong or has expired.');
  }
  return userId;
}
