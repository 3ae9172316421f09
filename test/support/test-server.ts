import { randomUUID } from 'node:crypto';
import { buildDevServer } from '../../dev/server/build-dev-server';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/server/database';
import type { ReceivedMessage } from '../../dev/server/mail-catcher';
import { DATABASE_URL } from '../../dev/server/settings';
import type { ServerServices } from '../../server/src/services';

export const PASSWORD = 'correct horse battery';
const YEAR_MS = 365 * 86_400_000;

export function createReceipt(expiryMs = Date.now() + YEAR_MS): string {
  return `local:${randomUUID()}:${expiryMs}`;
}

/** Starts the real API on a free loopback port, with a new database that `close` drops. */
export async function startTestServer(overrides: Partial<ServerServices> = {}) {
  const databaseUrl = replaceDatabaseName(DATABASE_URL, `plinth_test_${randomUUID().slice(0, 8)}`);
  await createDatabaseIfMissing(databaseUrl);
  const messages: ReceivedMessage[] = [];
  const fastify = await buildDevServer(databaseUrl, (message) => messages.push(message), overrides);
  const url = await fastify.listen({ host: '127.0.0.1', port: 0 });

  async function sendRequest(method, path: string, payload?: object, token?: string) {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    const response = await fastify.inject({ method, url: path, payload, headers });
    const isJson = String(response.headers['content-type']).includes('json');
    return { status: response.statusCode, body: isJson ? response.json() : response.rawPayload };
  }

  /** Creates a signed-in user who has completed onboarding. */
  async function createUser({
    isPro = false,
    displayName = 'Student',
    interests = ['biomechanics'],
  } = {}) {
    const email = `${randomUUID().slice(0, 8)}@example.com`;
    const { body } = await sendRequest('POST', '/auth/sign-up', {
      email,
      password: PASSWORD,
      displayName,
    });
    const request = (method, path: string, payload?: object) =>
      sendRequest(method, path, payload, body.token);
    await request('PATCH', '/profile', { role: 'student', interests });
    if (isPro) await request('POST', '/billing/receipt', { receipt: createReceipt() });
    return { id: body.profile.id as string, email, token: body.token as string, request };
  }

  async function close() {
    fastify.server.closeAllConnections();
    await fastify.close();
    await dropDatabase(databaseUrl);
  }

  return {
    fastify,
    database: fastify.database,
    databaseUrl,
    url,
    messages,
    request: sendRequest,
    createUser,
    close,
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
