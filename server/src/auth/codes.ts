import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@plinth/domain/account/credentials';
import type { Queryable } from '../database/pool';
import { hashSecret } from './hash-secret';

const MAX_ATTEMPT_COUNT = 5;

export type CodePurpose = 'reset';

/** Creates a code, which replaces the user's previous code for `purpose`. */
export async function createCode(database: Queryable, userId: string, purpose: CodePurpose) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await database.query(
    `INSERT INTO one_time_codes (user_id, purpose, code_hash, expires_at)
     VALUES ($1, $2, $3, now() + make_interval(mins => $4))
     ON CONFLICT (user_id, purpose) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [userId, purpose, hashSecret(code), CODE_LIFETIME_MINUTES],
  );
  return code;
}

/**
 * Returns whether `code` matches. One statement counts the attempt and expires a matching code,
 * so concurrent requests can neither exceed the attempt limit nor redeem a code twice.
 */
export async function redeemCode(
  database: Queryable,
  userId: string | undefined,
  purpose: CodePurpose,
  code: string,
): Promise<boolean> {
  const { rows } = await database.query<{ isMatch: boolean }>(
    `UPDATE one_time_codes
     SET attempt_count = attempt_count + 1,
         expires_at = CASE WHEN code_hash = $3 THEN '-infinity' ELSE expires_at END
     WHERE user_id = $1 AND purpose = $2 AND expires_at > now() AND attempt_count < $4
     RETURNING code_hash = $3 AS "isMatch"`,
    [userId, purpose, hashSecret(code), MAX_ATTEMPT_COUNT],
  );
  return rows[0]?.isMatch ?? false;
}
