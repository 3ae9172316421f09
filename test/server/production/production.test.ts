import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import pg from 'pg';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../../dev/server/database';
import { startMailCatcher } from '../../../dev/server/mail-catcher';
import { DATABASE_URL } from '../../../dev/server/settings';
import domainPackage from '../../../domain/package.json';
import serverPackage from '../../../server/package.json';
import { takeCode } from '../../support/codes';
import { startMockSpeechServer } from '../../support/mock-speech-server';
import {
  AUDIO_SKIP_REASON,
  createDraftSession,
  synthesizeRecording,
} from '../../support/recordings';
import { PASSWORD } from '../../support/test-server';
import {
  buildProductionServer,
  DIST_DIRECTORY,
  runBuiltFile,
  startBuiltServer,
} from './built-server';

const WAIT_TIMEOUT_MS = 20_000;

const databaseUrl = replaceDatabaseName(DATABASE_URL, `plinth_test_${randomUUID().slice(0, 8)}`);
const messages = [];
const mailCatcher = await startMailCatcher((message) => messages.push(message));
const startInstance = () => startBuiltServer(databaseUrl, mailCatcher.url);

await Promise.all([buildProductionServer(), createDatabaseIfMissing(databaseUrl)]);
// Started together, so both migrate the empty database at once.
const [first, second] = await Promise.all([startInstance(), startInstance()]);
const database = new pg.Client(databaseUrl);
await database.connect();

afterAll(async () => {
  await Promise.all([first.stop(), second.stop(), database.end(), mailCatcher.close()]);
  await dropDatabase(databaseUrl);
});

async function signUp(instance = first) {
  const email = `${randomUUID()}@example.com`;
  const { body } = await instance.request('POST', '/auth/sign-up', {
    email,
    password: PASSWORD,
    displayName: 'Student',
  });
  return { email, token: body.token };
}

const getProfile = (instance, token) => instance.request('GET', '/profile', undefined, token);

/** Starts a transactional request that waits on a lock until `database` runs COMMIT. */
async function startBlockedRequest(instance, token) {
  await database.query('BEGIN; LOCK TABLE patient_records');
  const response = instance.request(
    'POST',
    '/patients',
    { id: randomUUID(), name: 'Patient' },
    token,
  );
  await vi.waitUntil(async () => {
    const { rowCount } = await database.query(
      'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
    );
    return rowCount > 0;
  }, WAIT_TIMEOUT_MS);
  return { response };
}

describe('the build', () => {
  const readBuiltFiles = (extension: string) =>
    readdirSync(DIST_DIRECTORY)
      .filter((name) => name.endsWith(extension))
      .map((name) => readFileSync(path.join(DIST_DIRECTORY, name), 'utf8'));

  test('contains only sources from server/ and domain/', () => {
    const sources = readBuiltFiles('.map').flatMap((json) => JSON.parse(json).sources);

    expect(sources).toContain('../src/main.ts');
    expect(sources.filter((source) => !/^\.\.\/(\.\.\/domain\/)?src\//.test(source))).toEqual([]);
  });

  test('imports only the dependencies of server/ and domain/', () => {
    const declaredPackages = Object.keys({
      ...serverPackage.dependencies,
      ...domainPackage.dependencies,
    });
    const imports = readBuiltFiles('.js')
      .join('\n')
      .matchAll(/(?:^import [^"\n]*|^} from |\bimport\()"(?!node:)((?:@[^/]+\/)?[^/"]+)/gm);
    const importedPackages = Array.from(imports, ([, name]) => name);

    expect(importedPackages).toContain('fastify');
    expect(importedPackages.filter((name) => !declaredPackages.includes(name))).toEqual([]);
  });
});

describe('one instance', () => {
  test('exits with the name of each missing or invalid setting', async () => {
    const { exitCode, stderr } = await runBuiltFile('main.js', { PORT: 'eighty' });

    expect(exitCode).toBe(1);
    expect(stderr.split('\n')).toEqual([
      'DATABASE_URL is not set',
      'SMTP_URL is not set',
      'MAIL_FROM is not set',
      'CONTENT_DIRECTORY is not set',
      expect.stringMatching(/^PORT is invalid/),
    ]);
  });

  test('publishes its OpenAPI description', async () => {
    const { paths } = (await first.request('GET', '/openapi.json')).body;

    const { schema } = paths['/auth/sign-in'].post.requestBody.content['application/json'];
    expect(schema.required).toEqual(['email', 'password']);
  });

  test('marks only authenticated routes as needing a token', async () => {
    const { paths } = (await first.request('GET', '/openapi.json')).body;

    expect(paths['/profile'].get.security).toEqual([{ sessionToken: [] }]);
    expect(paths['/auth/sign-in'].post.security).toBeUndefined();
  });

  test('serves requests again after losing every database connection, one in a transaction', async () => {
    const { token } = await signUp();
    const { response } = await startBlockedRequest(first, token);

    await database.query(
      `SELECT pg_terminate_backend(pid, ${WAIT_TIMEOUT_MS}) FROM pg_stat_activity
       WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid();
       COMMIT`,
    );

    expect((await response).body.code).toBe('internal_error');
    expect((await getProfile(first, token)).status).toBe(200);
  });

  test('finishes a running request on SIGTERM and exits with code 0', async () => {
    const instance = await startInstance();
    const { response } = await startBlockedRequest(instance, (await signUp()).token);

    const exitCode = instance.stop();
    await vi.waitFor(
      () => expect(instance.request('GET', '/health')).rejects.toThrow(),
      WAIT_TIMEOUT_MS,
    );
    await database.query('COMMIT');

    expect((await response).status).toBe(200);
    expect(await exitCode).toBe(0);
  });
});

describe('two instances on one database', () => {
  test('a sign-out on one ends the session on the other', async () => {
    const { token } = await signUp();
    expect((await getProfile(second, token)).status).toBe(200);

    await first.request('POST', '/auth/sign-out', {}, token);

    expect((await getProfile(second, token)).status).toBe(401);
  });

  test('a code that is sent to both at once is redeemed once', async () => {
    const { email } = await signUp();
    await first.request('POST', '/auth/code', { email, channel: 'email' });
    const code = await takeCode({ messages }, email);

    const responses = await Promise.all(
      [first, second].map((instance) =>
        instance.request('POST', '/auth/code/confirm', { email, code }),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test('they share a rate limit', async () => {
    const credentials = { email: (await signUp()).email, password: 'wrong' };
    for (let attempt = 0; attempt < 10; attempt += 1)
      await first.request('POST', '/auth/sign-in', credentials);

    expect((await second.request('POST', '/auth/sign-in', credentials)).status).toBe(429);
  });

  test('a write that is sent to both at once is stored once', async () => {
    const { token } = await signUp();
    const patient = { id: randomUUID(), name: 'Patient' };

    const responses = await Promise.all(
      [first, second].map((instance) => instance.request('POST', '/patients', patient, token)),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    expect(
      (await second.request('GET', '/patients', undefined, token)).body.patients,
    ).toMatchObject([patient]);
  });
});

describe('the Pro command', () => {
  const runProCommand = (...commandArguments) =>
    runBuiltFile('pro-command.js', { DATABASE_URL: databaseUrl }, commandArguments);

  test('grants Pro, whatever the case of the email', async () => {
    const { email, token } = await signUp();

    await runProCommand('grant', email.toUpperCase());

    expect((await getProfile(first, token)).body.isPro).toBe(true);
  });

  test('grants Pro for a number of days', async () => {
    const { email } = await signUp();

    await runProCommand('grant', email, '30');

    const { rows } = await database.query(
      'SELECT expires_at FROM entitlements JOIN users ON user_id = id WHERE email = $1',
      [email],
    );
    expect((rows[0].expires_at - Date.now()) / 86_400_000).toBeCloseTo(30, 0);
  });

  test('revokes Pro', async () => {
    const { email, token } = await signUp();
    await runProCommand('grant', email);

    await runProCommand('revoke', email);

    expect((await getProfile(first, token)).body.isPro).toBe(false);
  });

  test.each([
    [['grant', 'unknown@example.com'], 'No account has the email unknown@example.com'],
    [['grant', 'unknown@example.com', '0'], 'Usage:'],
    [[], 'Usage:'],
  ])('fails for the arguments %j', async (commandArguments, expectedMessage) => {
    expect(await runProCommand(...commandArguments)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  });
});

test.for(['SIGTERM', 'SIGKILL'])(
  'a transcription interrupted by %s finishes after a restart',
  async (signal, { skip }) => {
    skip(AUDIO_SKIP_REASON !== '', AUDIO_SKIP_REASON);
    // A separate database, because `first` and `second` would otherwise take the job.
    const jobDatabaseUrl = replaceDatabaseName(
      DATABASE_URL,
      `plinth_test_${randomUUID().slice(0, 8)}`,
    );
    await createDatabaseIfMissing(jobDatabaseUrl);
    onTestFinished(() => dropDatabase(jobDatabaseUrl));
    const speechServer = await startMockSpeechServer();
    onTestFinished(speechServer.close);
    const settings = { SPEECH_SERVER_URL: speechServer.baseUrl, PATH: process.env.PATH };
    const instance = await startBuiltServer(jobDatabaseUrl, mailCatcher.url, settings);
    const { token } = await signUp(instance);
    const session = await createDraftSession(instance, token);
    await session.uploadAudio(await synthesizeRecording('My knee hurts'));
    await session.saveSession();
    await vi.waitUntil(() => speechServer.requests.length > 0, WAIT_TIMEOUT_MS);

    expect(await instance.stop(signal)).toBe(signal === 'SIGTERM' ? 0 : undefined);
    speechServer.setText('My knee hurts.');
    const restartedInstance = await startBuiltServer(jobDatabaseUrl, mailCatcher.url, settings);
    onTestFinished(() => restartedInstance.stop());

    await expect
      .poll(
        () => restartedInstance.request('GET', `/patients/${session.patientId}`, undefined, token),
        { timeout: WAIT_TIMEOUT_MS },
      )
      .toMatchObject({
        body: { sessions: [{ summaryStatus: 'done', transcript: 'My knee hurts.' }] },
      });
  },
);
