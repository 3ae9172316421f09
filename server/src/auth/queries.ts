import argon2 from 'argon2';
import type { Queryable } from '../database/pool';

// OWASP's Argon2id parameters. 19 MiB per hash lets a whole class sign in at once.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password, ARGON2_OPTIONS);
}

/** Returns the new user's id, or undefined when `email` is already registered. */
export async function insertUser(
  database: Queryable,
  user: { email: string; password: string; displayName: string },
): Promise<string | undefined> {
  const { rows } = await database.query<{ id: string }>(
    `INSERT INTO users (email, password_hash, display_name) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO NOTHING RETURNING id`,
    [user.email, await hashPassword(user.password), user.displayName],
  );
  return rows[0]?.id;
}

export async function findUserByEmail(database: Queryable, email: string) {
  const { rows } = await database.query<{
    id: string;
    passwordHash: string;
    phoneNumber: string | null;
    isEmailContested: boolean;
  }>(
    `SELECT id, password_hash AS "passwordHash", phone_number AS "phoneNumber",
            is_email_contested AS "isEmailContested"
     FROM users WHERE email = $1`,
    [email],
  );
  return rows[0];
}

export async function isCurrentPassword(database: Queryable, userId: string, password: string) {
  const { rows } = await database.query<{ passwordHash: string }>(
    'SELECT password_hash AS "passwordHash" FROM users WHERE id = $1',
    [userId],
  );
  return rows[0] ? argon2.verify(rows[0].passwordHash, password) : false;
}

/** Atomically sets the password and revokes the user's codes and sessions, except `keptTokenHash`. */
export async function replacePassword(
  database: Queryable,
  userId: string,
  password: string,
  keptTokenHash?: Buffer,
) {
  await database.query(
    `WITH revoked_sessions AS (
            DELETE FROM auth_sessions WHERE user_id = $1 AND token_hash IS DISTINCT FROM $3),
          revoked_codes AS (DELETE FROM one_time_codes WHERE user_id = $1)
     UPDATE users SET password_hash = $2 WHERE id = $1`,
    [userId, await hashPassword(password), keptTokenHash],
  );
}

export async function setEmailContested(database: Queryable, email: string, isContested: boolean) {
  await database.query('UPDATE users SET is_email_contested = $2 WHERE email = $1', [
    email,
    isContested,
  ]);
}

/** Every user-owned table cascades from `users`. */
export async function deleteUser(database: Queryable, userId: string): Promise<void> {
  await database.query('DELETE FROM users WHERE id = $1', [userId]);
}
