import { beforeAll, describe, expect, test } from 'vitest';
import { takeCode } from '../support/codes';
import { startFileServer } from '../support/file-server';
import { PASSWORD } from '../support/test-server';

/** Every other table must reference `users`, directly or not. */
const TABLES_WITHOUT_USER_DATA = [
  'case_days',
  'case_versions',
  'migrations',
  'ranking_dates',
  'ranking_score_counts',
  'rate_limits',
];

const server = await startFileServer();

const signIn = (email, password) => server.request('POST', '/auth/sign-in', { email, password });
const changePassword = (user, password = PASSWORD) =>
  user.request('POST', '/account/password', { password, newPassword: 'a new password' });
const exportData = async (user) =>
  (await user.request('POST', '/account/export', { password: PASSWORD })).body;
const deleteAccount = (user) => user.request('POST', '/account/delete', { password: PASSWORD });

/** Returns `users` and the tables that reach it through foreign keys that match `keyCondition`. */
async function listUserTables(keyCondition = 'true'): Promise<string[]> {
  const { rows } = await server.database.query(
    `WITH RECURSIVE user_tables (id) AS (
       SELECT 'users'::regclass::oid
       UNION
       SELECT conrelid FROM pg_constraint JOIN user_tables ON confrelid = id WHERE ${keyCondition})
     SELECT id::regclass::text AS name FROM user_tables`,
  );
  return rows.map(({ name }) => name).sort();
}

test.each(['/account/password', '/account/export', '/account/delete'])(
  '%s refuses a wrong password',
  async (path) => {
    const user = await server.createUser();

    const { status, body } = await user.request('POST', path, {
      password: 'wrong',
      newPassword: 'a new password',
    });

    expect([status, body.code]).toEqual([403, 'wrong_password']);
  },
);

describe('change password', () => {
  test('replaces the password', async () => {
    const user = await server.createUser();
    await changePassword(user);

    expect((await signIn(user.email, PASSWORD)).status).toBe(401);
    expect((await signIn(user.email, 'a new password')).status).toBe(200);
  });

  test('revokes every session except the current one', async () => {
    const user = await server.createUser();
    const otherToken = (await signIn(user.email, PASSWORD)).body.token;
    await changePassword(user);

    expect((await user.request('GET', '/profile')).status).toBe(200);
    expect((await server.request('GET', '/profile', undefined, otherToken)).status).toBe(401);
  });

  test('is rate limited after ten wrong passwords', async () => {
    const user = await server.createUser();
    for (let attempt = 0; attempt < 10; attempt += 1) await changePassword(user, 'wrong');

    expect((await changePassword(user)).status).toBe(429);
  });
});

describe('the schema', () => {
  test('every table references users or is listed as holding no user data', async () => {
    const { rows } = await server.database.query(
      `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL ($1) ORDER BY 1`,
      [[...(await listUserTables()), ...TABLES_WITHOUT_USER_DATA]],
    );

    expect(rows).toEqual([]);
  });

  test('every table that references users is in the export', async () => {
    const exportedData = await exportData(await server.createUser());

    expect(Object.keys(exportedData).sort()).toEqual(await listUserTables());
  });

  test('every table that references users cascades from it through NOT NULL columns', async () => {
    const cascadingTables = await listUserTables(
      `confdeltype = 'c' AND NOT EXISTS (
         SELECT FROM pg_attribute WHERE attrelid = conrelid AND attnum = ANY (conkey) AND NOT attnotnull)`,
    );

    expect(cascadingTables).toEqual(await listUserTables());
  });
});

describe('export and deletion', () => {
  // These tables stand for a later migration that the export has no code for.
  beforeAll(() =>
    server.database.query(
      `CREATE TABLE notebooks (id serial PRIMARY KEY, owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE);
       CREATE TABLE notebook_pages (
         notebook_id integer NOT NULL REFERENCES notebooks ON DELETE CASCADE, body text, share_token text)`,
    ),
  );

  async function createUserWithPage(body: string) {
    const user = await server.createUser({ isPro: true });
    await server.database.query(
      `WITH notebook AS (INSERT INTO notebooks (owner_id) VALUES ($1) RETURNING id)
       INSERT INTO notebook_pages SELECT id, $2, 'private' FROM notebook`,
      [user.id, body],
    );
    return user;
  }

  async function listTablesContaining(text: string): Promise<string[]> {
    const matchingTables = [];
    for (const table of await listUserTables()) {
      const { rowCount } = await server.database.query(
        `SELECT FROM ${table} stored_row WHERE strpos(stored_row::text, $1) > 0`,
        [text],
      );
      if (rowCount > 0) matchingTables.push(table);
    }
    return matchingTables;
  }

  test("exports only the user's rows of an indirectly owned table", async () => {
    const user = await createUserWithPage('first page');
    await createUserWithPage('second page');

    expect((await exportData(user)).notebook_pages).toEqual([
      { notebook_id: expect.any(Number), body: 'first page' },
    ]);
  });

  test('exports no password, token or code hash', async () => {
    const user = await server.createUser();
    await server.request('POST', '/auth/reset', { email: user.email });
    await takeCode(server, user.email);

    const exportedData = await exportData(user);

    expect(exportedData.one_time_codes).toHaveLength(1);
    expect(JSON.stringify(exportedData)).not.toMatch(/hash|argon2|[0-9a-f]{64}/);
  });

  test("deletion removes all of the user's rows", async () => {
    const user = await createUserWithPage('deleted page');

    await deleteAccount(user);

    expect(await listTablesContaining(user.id)).toEqual([]);
    expect(await listTablesContaining('deleted page')).toEqual([]);
  });

  test("deletion leaves another user's data unchanged", async () => {
    const otherUser = await createUserWithPage('retained page');
    const expectedData = await exportData(otherUser);

    await deleteAccount(await createUserWithPage('removed page'));

    expect(await exportData(otherUser)).toEqual(expectedData);
  });
});
