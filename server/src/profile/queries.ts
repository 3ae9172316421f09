import type { Profile, ProfileUpdate } from '@plinth/domain/account/profile';
import type { Queryable } from '../database/pool';
import { HttpError } from '../http/errors';

export async function getProfile(database: Queryable, userId: string): Promise<Profile> {
  const { rows } = await database.query<Profile>(
    `SELECT id, email, display_name AS "displayName", phone_number AS "phoneNumber", role, interests,
            get_current_streak(streak, last_case_date, get_local_date(utc_offset_minutes)) AS streak,
            best_streak AS "bestStreak", last_case_date AS "lastCaseDate",
            EXISTS (SELECT FROM entitlements WHERE user_id = $1 AND expires_at > now()) AS "isPro"
     FROM users WHERE id = $1`,
    [userId],
  );
  if (!rows[0]) throw new HttpError(401, 'unauthorized', 'This account no longer exists.');
  return rows[0];
}

export async function updateProfile(database: Queryable, userId: string, update: ProfileUpdate) {
  await database.query(
    `UPDATE users
     SET display_name = coalesce($2, display_name),
         role = coalesce($3, role),
         interests = coalesce($4, interests)
     WHERE id = $1`,
    [userId, update.displayName, update.role, update.interests],
  );
}

/** Also revokes the user's sign-in code, which may have been sent to the previous number. */
export async function setPhoneNumber(
  database: Queryable,
  userId: string,
  phoneNumber: string | null,
) {
  await database.query(
    `WITH revoked AS (DELETE FROM one_time_codes WHERE user_id = $1 AND purpose = 'sign-in')
     UPDATE users SET phone_number = $2 WHERE id = $1`,
    [userId, phoneNumber],
  );
}
