// The export is derived from the schema, so a new table needs no code here: a user owns exactly
// the rows that ON DELETE CASCADE would remove with them.
import pg from 'pg';
import { runInTransaction, type Queryable } from '../database/pool';

/** Matching columns are never exported, and neither is any `bytea` column (hashes and audio). */
const SECRET_COLUMN_PATTERN = 'hash|password|secret|token';

/** Table and column names are quoted for SQL. Column lists are separated by commas. */
interface ForeignKey {
  table: string;
  columns: string;
  parentTable: string;
  parentColumns: string;
}

async function listCascadingKeys(database: Queryable): Promise<ForeignKey[]> {
  const { rows } = await database.query<ForeignKey>(
    `SELECT conrelid::regclass::text AS "table",
            string_agg(quote_ident(child.attname), ', ' ORDER BY key_index) AS columns,
            confrelid::regclass::text AS "parentTable",
            string_agg(quote_ident(parent.attname), ', ' ORDER BY key_index) AS "parentColumns"
     FROM pg_constraint
     CROSS JOIN unnest(conkey, confkey) WITH ORDINALITY AS pair (child_number, parent_number, key_index)
     JOIN pg_attribute child ON child.attrelid = conrelid AND child.attnum = child_number
     JOIN pg_attribute parent ON parent.attrelid = confrelid AND parent.attnum = parent_number
     WHERE contype = 'f' AND confdeltype = 'c'
     GROUP BY pg_constraint.oid, conrelid, confrelid
     ORDER BY 1`,
  );
  return rows;
}

/** Maps each user-owned table to one SQL condition per foreign-key path. `$1` is the user id. */
function buildOwnerConditions(keys: ForeignKey[]): Map<string, string[]> {
  const conditionsByTable = new Map<string, string[]>();

  function visitTable(table: string, condition: string, ancestors: string[]): void {
    if (ancestors.includes(table)) return;
    conditionsByTable.set(table, [...(conditionsByTable.get(table) ?? []), condition]);
    for (const key of keys.filter(({ parentTable }) => parentTable === table)) {
      const parentRows = `SELECT ${key.parentColumns} FROM ${table} WHERE ${condition}`;
      visitTable(key.table, `(${key.columns}) IN (${parentRows})`, [...ancestors, table]);
    }
  }

  visitTable('users', 'id = $1', []);
  return conditionsByTable;
}

async function listExportedColumns(database: Queryable, table: string): Promise<string[]> {
  const { rows } = await database.query<{ name: string }>(
    `SELECT attname AS name FROM pg_attribute
     WHERE attrelid = $1::regclass AND attnum > 0 AND NOT attisdropped
       AND atttypid <> 'bytea'::regtype AND attname !~* $2
     ORDER BY attnum`,
    [table, SECRET_COLUMN_PATTERN],
  );
  return rows.map(({ name }) => pg.escapeIdentifier(name));
}

/** Returns the rows that `userId` owns, keyed by table name, from one snapshot. */
export function exportUserData(pool: pg.Pool, userId: string): Promise<Record<string, object[]>> {
  return runInTransaction(pool, async (transaction) => {
    await transaction.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
    const rowsByTable: Record<string, object[]> = {};
    for (const [table, conditions] of buildOwnerConditions(await listCascadingKeys(transaction))) {
      const columns = await listExportedColumns(transaction, table);
      const { rows } = await transaction.query<{ content: object }>(
        `SELECT to_json(owned_row) AS content
         FROM (SELECT ${columns.join(', ')} FROM ${table} WHERE ${conditions.join(' OR ')}) owned_row`,
        [userId],
      );
      rowsByTable[table] = rows.map((row) => row.content);
    }
    return rowsByTable;
  });
}
