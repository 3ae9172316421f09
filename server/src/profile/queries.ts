import type { Profile, ProfileUpdate } from '@plinth/domain/account/profile';
import type { Queryable } from '../database/pool';
import { HttpError } from '../http/errors';

export async function getProfile(database: Queryable, userId: string): Promise<Profile> {
  const { rows } = await database.query<Profile>(
    `SELECT id, email, display_name AS "displayName", role, interests,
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
