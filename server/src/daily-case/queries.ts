import {
  gradeAnswer,
  type AnsweredCase,
  type CaseVersion,
} from '@plinth/domain/daily-case/daily-case';
import { advanceStreak, isCountedDate, type StreakState } from '@plinth/domain/daily-case/streak';
import type pg from 'pg';
import { runInTransaction, type Queryable } from '../database/pool';
import { HttpError } from '../http/errors';
import { updateUserScores } from '../ranking/scores';

/** Returns the full case that the user answered on `date`, or undefined before they answer. */
export async function findAnsweredCase(
  database: Queryable,
  userId: string,
  date: string,
): Promise<AnsweredCase | undefined> {
  const { rows } = await database.query<{ content: CaseVersion; chosenIndex: number }>(
    `SELECT content, chosen_index AS "chosenIndex"
     FROM case_answers JOIN case_versions ON case_versions.id = version_id
     WHERE user_id = $1 AND date = $2`,
    [userId, date],
  );
  return rows[0] && gradeAnswer(rows[0].content, date, rows[0].chosenIndex);
}

/** Returns the stored state, whose `streak` may have lapsed. */
export async function getStreakState(
  database: Queryable,
  userId: string,
  lockClause: '' | 'FOR NO KEY UPDATE' = '',
): Promise<StreakState> {
  const { rows } = await database.query<StreakState>(
    `SELECT streak, best_streak AS "bestStreak", last_case_date AS "lastCaseDate"
     FROM users WHERE id = $1 ${lockClause}`,
    [userId],
  );
  if (!rows[0]) throw new HttpError(401, 'unauthorized', 'This account no longer exists.');
  return rows[0];
}

/** Stores `answer` unless its date already has one. Returns the stored answer and the streak. */
export function recordAnswer(
  pool: pg.Pool,
  userId: string,
  answer: AnsweredCase,
  utcOffsetMinutes: number,
): Promise<{ firstAnswer: AnsweredCase; streakState: StreakState }> {
  const { date, versionId, chosenIndex, correct } = answer;
  return runInTransaction(pool, async (transaction) => {
    // The row lock serialises the user's concurrent answers.
    const previousState = await getStreakState(transaction, userId, 'FOR NO KEY UPDATE');
    const isCounted = isCountedDate(previousState, date);
    if (!isCounted) {
      const firstAnswer = await findAnsweredCase(transaction, userId, date);
      if (firstAnswer) return { firstAnswer, streakState: previousState };
    }

    const streakState = advanceStreak(previousState, date);
    const { streak, bestStreak } = streakState;
    await transaction.query({
      name: 'record-case-answer',
      text: `WITH inserted_answer AS (
         INSERT INTO case_answers (user_id, date, version_id, chosen_index, is_correct, is_counted)
         VALUES ($1, $2, $3, $4, $5, $6) RETURNING is_counted
       )
       UPDATE users SET last_case_date = $2, streak = $7, best_streak = $8, utc_offset_minutes = $9
       FROM inserted_answer WHERE id = $1 AND is_counted`,
      values: [
        userId,
        date,
        versionId,
        chosenIndex,
        correct,
        isCounted,
        streak,
        bestStreak,
        utcOffsetMinutes,
      ],
    });
    if (isCounted) await updateUserScores(transaction, userId);
    return { firstAnswer: answer, streakState };
  });
}
