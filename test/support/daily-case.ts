import { addDays, getUtcDate } from '@plinth/domain/calendar/dates';
import type { CaseVersion } from '@plinth/domain/daily-case/daily-case';
import { CASES_PATH } from '@plinth/domain/pack/paths';
import { readPackJson } from './built-pack';

export const ROTATION: CaseVersion[] = readPackJson(CASES_PATH);

/** Returns the date `dayOffset` days after the server's date. */
export const getDate = (dayOffset = 0) => addDays(getUtcDate(new Date()), dayOffset);

/**
 * Inserts `userCount` users, each with answers on `dayCount` consecutive days. The last answer is
 * from yesterday for four users in five; the streak of the others has lapsed.
 */
export async function seedRankedUsers(database, userCount: number, dayCount: number) {
  await database.query(
    `WITH seeded_users AS (
       INSERT INTO users (id, email, password_hash, display_name, streak, best_streak, last_case_date)
       SELECT md5(number::text)::uuid, 'seeded-' || number || '@example.com', '', 'Student ' || number,
              $2 + number % 40, $2 + number % 40, $3::date - CASE WHEN number % 5 = 0 THEN 3 ELSE 1 END
       FROM generate_series(1, $1::integer) AS number ORDER BY 1
       RETURNING id, last_case_date
     )
     INSERT INTO case_answers (user_id, date, version_id, chosen_index, is_correct, is_counted)
     SELECT id, last_case_date - age, $4, 0, hashtext(id::text || age) % 3 <> 0, true
     FROM seeded_users, generate_series($2::integer - 1, 0, -1) AS age ORDER BY 1, 2`,
    [userCount, dayCount, getDate(), ROTATION[0].versionId],
  );
}

/** Computes the reply of `GET /ranking` with one aggregate over `users` and `case_answers`. */
export async function computeBaselineRanking(database, userId: string, date = getDate()) {
  const { rows } = await database.query(
    `WITH totals AS (
       SELECT id, display_name, coalesce(correct_count, 0) AS correct_count,
              CASE WHEN last_case_date >= $2::date - 1 THEN streak ELSE 0 END AS streak
       FROM users LEFT JOIN (
         SELECT user_id, count(*) AS correct_count FROM case_answers
         WHERE is_correct AND is_counted AND date >= $2::date - 29 GROUP BY user_id
       ) AS answers ON user_id = id
     ), ranked AS (
       SELECT *, rank() OVER (ORDER BY score DESC) AS position,
              row_number() OVER (ORDER BY score DESC, id) <= 100 AND score > 0 AS is_top
       FROM (SELECT *, streak * 10 + correct_count AS score FROM totals) AS scores
     )
     SELECT position, score, streak, id = $1 AS "isMe", display_name AS "displayName", is_top AS "isTop"
     FROM ranked WHERE is_top OR id = $1 ORDER BY score DESC, id`,
    [userId, date],
  );
  const { position, score, streak } = rows.find(({ isMe }) => isMe);
  const top = rows.flatMap(({ isTop, ...entry }) => (isTop ? [entry] : []));
  return { top, me: { position, score, streak } };
}
