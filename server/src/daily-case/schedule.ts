import type { CaseVersion } from '@plinth/domain/daily-case/daily-case';
import { selectCase, type RotationAnchor } from '@plinth/domain/daily-case/rotation';
import type { Queryable } from '../database/pool';

export async function insertCaseVersions(database: Queryable, versions: CaseVersion[]) {
  // ORDER BY prevents a deadlock between instances that start together with different packs.
  await database.query(
    `INSERT INTO case_versions (id, content)
     SELECT content ->> 'versionId' AS id, content FROM jsonb_array_elements($1) AS content
     ORDER BY id ON CONFLICT DO NOTHING`,
    [JSON.stringify(versions)],
  );
}

export async function findCaseVersion(database: Queryable, versionId: string) {
  const { rows } = await database.query<{ content: CaseVersion }>(
    'SELECT content FROM case_versions WHERE id = $1',
    [versionId],
  );
  return rows[0]?.content;
}

async function findLatestAnchor(database: Queryable): Promise<RotationAnchor | null> {
  const { rows } = await database.query<RotationAnchor>(
    `SELECT date, content ->> 'id' AS id
     FROM case_days JOIN case_versions ON case_versions.id = version_id
     ORDER BY date DESC LIMIT 1`,
  );
  return rows[0] ?? null;
}

/** Returns the case for `date`. The first call for a date selects it from `rotation` permanently. */
export async function getScheduledCase(
  database: Queryable,
  rotation: CaseVersion[],
  date: string,
): Promise<CaseVersion> {
  const { rows } = await database.query<{ content: CaseVersion }>(
    'SELECT content FROM case_versions WHERE id = (SELECT version_id FROM case_days WHERE date = $1)',
    [date],
  );
  if (rows[0]) return rows[0].content;

  const { versionId } = selectCase(rotation, date, await findLatestAnchor(database));
  await database.query(
    'INSERT INTO case_days (date, version_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [date, versionId],
  );
  // Reads the row back, because another instance may have inserted it first.
  return getScheduledCase(database, rotation, date);
}
