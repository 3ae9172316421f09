import { describe, expect, test } from 'vitest';
import { takeCode } from '../support/codes';
import { startFileServer } from '../support/file-server';
import { PASSWORD } from '../support/test-server';

const server = await startFileServer();

const signUp = (email, password = PASSWORD) =>
  server.request('POST', '/auth/sign-up', { email, password, displayName: 'Student' });
const signIn = (email, password = PASSWORD) =>
  server.request('POST', '/auth/sign-in', { email, password });
const confirmReset = (email, code) =>
  server.request('POST', '/auth/reset/confirm', { email, code, password: 'a new password' });

async function requestResetCode(email: string) {
  await server.request('POST', '/auth/reset', { email });
  return takeCode(server, email);
}

describe('sign-up and sign-in', () => {
  test('emails that differ in case and spacing are one account', async () => {
    const { body } = await signUp(' Ana@Uni.edu ');

    expect((await signUp('ana@uni.edu')).body.code).toBe('email_taken');
    expect((await signIn('ANA@uni.edu')).body.profile.id).toBe(body.profile.id);
  });

  test('a password matches in either Unicode normalisation form', async () => {
    await signUp('accent@example.com', 'café au lait'.normalize('NFC'));

    expect((await signIn('accent@example.com', 'café au lait'.normalize('NFD'))).status).toBe(200);
  });

  test('a short password is refused with the cause', async () => {
    const { status, body } = await signUp('short@example.com', 'short');

    expect(status).toBe(400);
    expect(body.message).toContain('at least 8 characters');
  });

  test('an unknown email and a wrong password get the same response', async () => {
    const { email } = await server.createUser();

    expect(await signIn(email, 'wrong')).toEqual(await signIn('unknown@example.com', 'wrong'));
  });

  test('the password and the token are stored as hashes', async () => {
    const { id, token } = await server.createUser();

    const { rows } = await server.database.query(
      `SELECT password_hash, token_hash = sha256(convert_to($2, 'UTF8')) AS is_token_hashed
       FROM users JOIN auth_sessions ON user_id = id WHERE id = $1`,
      [id, token],
    );

    expect(rows).toEqual([
      { password_hash: expect.stringMatching(/^\$argon2id\$/), is_token_hashed: true },
    ]);
  });

  test('the eleventh sign-in after ten failures is rate limited', async () => {
    const { email } = await server.createUser();
    for (let attempt = 0; attempt < 10; attempt += 1) await signIn(email, 'wrong');

    expect((await signIn(email)).status).toBe(429);
  });

  test('a class of 120 signs up from one address', async () => {
    const responses = await Promise.all(
      Array.from({ length: 120 }, (_, index) => signUp(`seat-${index}@example.com`)),
    );

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200]));
  });
});

describe('sessions', () => {
  test('a request without a token gets 401', async () => {
    expect((await server.request('GET', '/profile')).status).toBe(401);
  });

  test('sign-out revokes the token', async () => {
    const user = await server.createUser();
    await user.request('POST', '/auth/sign-out');

    expect((await user.request('GET', '/profile')).status).toBe(401);
  });

  test('an expired token gets 401', async () => {
    const user = await server.createUser();
    await server.database.query('UPDATE auth_sessions SET expires_at = now() WHERE user_id = $1', [
      user.id,
    ]);

    expect((await user.request('GET', '/profile')).status).toBe(401);
  });
});

describe('password reset', () => {
  test('the response is the same for a registered and an unknown email', async () => {
    const { email } = await server.createUser();

    expect(await server.request('POST', '/auth/reset', { email })).toEqual(
      await server.request('POST', '/auth/reset', { email: 'unknown@example.com' }),
    );
  });

  test('replaces the password', async () => {
    const { email } = await server.createUser();
    await confirmReset(email, await requestResetCode(email));

    expect((await signIn(email)).status).toBe(401);
    expect((await signIn(email, 'a new password')).status).toBe(200);
  });

  test('revokes existing sessions', async () => {
    const user = await server.createUser();
    await confirmReset(user.email, await requestResetCode(user.email));

    expect((await user.request('GET', '/profile')).status).toBe(401);
  });

  test('a code is redeemed once, also by concurrent requests', async () => {
    const { email } = await server.createUser();
    const code = await requestResetCode(email);

    const responses = await Promise.all([1, 2, 3].map(() => confirmReset(email, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  test('a code is invalid after five wrong attempts', async () => {
    const { email } = await server.createUser();
    const code = await requestResetCode(email);
    for (let attempt = 0; attempt < 5; attempt += 1) await confirmReset(email, '00000000');

    expect((await confirmReset(email, code)).body.code).toBe('invalid_code');
  });

  test('an expired code is refused', async () => {
    const { id, email } = await server.createUser();
    const code = await requestResetCode(email);
    await server.database.query('UPDATE one_time_codes SET expires_at = now() WHERE user_id = $1', [
      id,
    ]);

    expect((await confirmReset(email, code)).body.code).toBe('invalid_code');
  });
});
