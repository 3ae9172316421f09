import { afterAll } from 'vitest';
import { startTestServer } from './test-server';

/** Starts a server for the calling Vitest file and closes it after the file's tests. */
export async function startFileServer(...args: Parameters<typeof startTestServer>) {
  const server = await startTestServer(...args);
  afterAll(server.close);
  return server;
}
