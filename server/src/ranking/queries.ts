import type { Ranking } from '@plinth/domain/daily-case/ranking';
import type { Queryable } from '../database/pool';

/** Returns undefined when the scores for `date` have not been computed. */
export async function findRanking(
  database: Queryable,
  userId: string,
  date: string,
): Promise<Ranking | undefined> {
  const { rows } = await database.query<Ranking>({
    name: 'find-ranking',
    text: `WITH top_scores AS (
       SELECT user_id, streak, score FROM ranking_scores
       WHERE date = $2 AND score > 0 ORDER BY score DESC, user_id LIMIT 100
     ), top_entries AS (
       SELECT rank() OVER (ORDER BY score DESC) AS position, score, streak, user_id = $1 AS "isMe",
              (SELECT display_name FROM users WHERE id = user_id) AS "displayName"
       FROM top_scores ORDER BY score DESC, user_id
     )
     SELECT (SELECT coalesce(json_agg(top_entries), '[]') FROM top_entries) AS top,
            json_build_object(
              'position', (SELECT coalesce(sum(user_count), 0) + 1 FROM ranking_score_counts
                           WHERE date = $2 AND score > coalesce(own.score, 0)),
              'score', coalesce(own.score, 0),
              'streak', coalesce(own.streak, 0)
            ) AS me
     FROM ranking_dates
     LEFT JOIN ranking_scores AS own ON own.user_id = $1 AND own.date = $2
     WHERE ranking_dates.date = $2`,
    values: [userId, date],
  });
  return rows[0];
}
