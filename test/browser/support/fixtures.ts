import { test as base, expect } from '@playwright/test';
import { serveWebBuild, WEB_OUTPUT_DIRECTORY } from '../../../dev/server/web-build';
import { startTestServer, type TestServer } from '../../support/test-server';
import { createAppDriver } from './app-driver';

export { expect };

/** Each worker has its own API, database and static server. An uncaught page error fails a test. */
export const test = base.extend<
  { app: ReturnType<typeof createAppDriver> },
  { server: TestServer; appUrl: string }
>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  appUrl: [
    async ({ server }, provide) => {
      const webServer = await serveWebBuild(
        WEB_OUTPUT_DIRECTORY,
        0,
        Number(new URL(server.url).port),
      );
      await provide(`http://127.0.0.1:${webServer.address().port}`);
      webServer.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ appUrl }, provide) => provide(appUrl),
  app: async ({ page, server }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(createAppDriver(page, server));
    expect(pageErrors).toEqual([]);
  },
});
