import type pg from 'pg';
import { runInTransaction, type Queryable } from '../database/pool';

// Adding a date holds this advisory lock exclusively and an answer holds it shared, so the scores
// of a new date cannot miss a concurrent answer.
const RANKING_LOCK_KEY = 1_799_400_200_001;

/** Recomputes the scores whose `column` equals `value`, and applies the changes to the histogram. */
async function saveScores(transaction: Queryable, column: 'user_id' | 'date', value: string) {
  // ORDER BY makes all transactions lock histogram rows in one order, which prevents deadlocks.
  await transaction.query({
    name: `save-scores-by-${column}`,
    text: `WITH saved AS (
       INSERT INTO ranking_scores (user_id, date, streak, score)
       SELECT user_id, date, streak, score FROM computed_ranking_scores WHERE ${column} = $1
       ON CONFLICT (user_id, date) DO UPDATE SET streak = excluded.streak, score = excluded.score
       RETURNING date, score
     ), changes AS (
       SELECT date, score, -1 AS delta FROM ranking_scores WHERE ${column} = $1
       UNION ALL
       SELECT date, score, 1 FROM saved
     )
     INSERT INTO ranking_score_counts AS counts (date, score, user_count)
     SELECT date, score, sum(delta) FROM changes GROUP BY date, score ORDER BY date, score
     ON CONFLICT (date, score) DO UPDATE SET user_count = counts.user_count + excluded.user_count`,
    values: [value],
  });
}

/** Must run in the transaction that changed the user's streak or answers. */
export async function updateUserScores(transaction: Queryable, userId: string): Promise<void> {
  await transaction.query('SELECT pg_advisory_xact_lock_shared($1)', [RANKING_LOCK_KEY]);
  await saveScores(transaction, 'user_id', userId);
}

/** Computes every user's score for `date`, once, and deletes the dates before `earliestDate`. */
export function addRankingDate(pool: pg.Pool, date: string, earliestDate: string): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    await transaction.query('SELECT pg_advisory_xact_lock($1)', [RANKING_LOCK_KEY]);
    const { rowCount } = await transaction.query(
      'INSERT INTO ranking_dates (date) VALUES ($1) ON CONFLICT DO NOTHING',
      [date],
    );
    if (rowCount === 0) return;
    await transaction.query('DELETE FROM ranking_dates WHERE date < $1', [earliestDate]);
    await saveScores(transaction, 'date', date);
  });
}
