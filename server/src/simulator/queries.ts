import type { Assessment, Exchange, ScenarioListItem } from '@plinth/domain/simulator/session';
import type { Queryable } from '../database/pool';
import { HttpError } from '../http/errors';

export interface StoredSession {
  id: string;
  scenarioId: string;
  exchanges: Exchange[];
  assessment: Assessment | null;
}

type ScenarioProgress = Pick<
  ScenarioListItem,
  'id' | 'activeSessionId' | 'lastFinishedSessionId' | 'bestScore'
>;

const SESSION_COLUMNS = 'id, scenario_id AS "scenarioId", exchanges, assessment';

export async function listScenarioProgress(database: Queryable, userId: string) {
  const { rows } = await database.query<ScenarioProgress>(
    `SELECT scenario_id AS id,
            (array_agg(id) FILTER (WHERE assessment IS NULL))[1] AS "activeSessionId",
            (array_agg(id ORDER BY created_at DESC) FILTER (WHERE assessment IS NOT NULL))[1]
              AS "lastFinishedSessionId",
            max((assessment ->> 'score')::integer) AS "bestScore"
     FROM simulator_sessions WHERE user_id = $1 GROUP BY scenario_id`,
    [userId],
  );
  return rows;
}

/** Returns the user's active session for `scenarioId`, creating one if there is none. */
export async function startSession(database: Queryable, userId: string, scenarioId: string) {
  // The update changes nothing: it makes RETURNING yield the existing row.
  const { rows } = await database.query<StoredSession>(
    `INSERT INTO simulator_sessions (user_id, scenario_id) VALUES ($1, $2)
     ON CONFLICT (user_id, scenario_id) WHERE assessment IS NULL DO UPDATE SET scenario_id = $2
     RETURNING ${SESSION_COLUMNS}`,
    [userId, scenarioId],
  );
  return rows[0]!;
}

/** Throws a 404 unless `userId` owns the session. */
export async function getSession(
  database: Queryable,
  userId: string,
  sessionId: string,
  lockClause: '' | 'FOR UPDATE' = '',
): Promise<StoredSession> {
  const { rows } = await database.query<StoredSession>(
    `SELECT ${SESSION_COLUMNS} FROM simulator_sessions WHERE user_id = $1 AND id = $2 ${lockClause}`,
    [userId, sessionId],
  );
  if (!rows[0]) throw new HttpError(404, 'not_found', 'This interview was not found.');
  return rows[0];
}

export async function saveSession(database: Queryable, session: StoredSession): Promise<void> {
  await database.query(
    'UPDATE simulator_sessions SET exchanges = $2, assessment = $3 WHERE id = $1',
    [session.id, JSON.stringify(session.exchanges), session.assessment],
  );
}
