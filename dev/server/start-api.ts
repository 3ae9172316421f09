import { buildDevServer } from './build-dev-server';
import { createDatabaseIfMissing } from './database';
import { API_PORT, DATABASE_URL } from './settings';
import { HAS_POCKETSPHINX } from './speech-server';
import { createTestLogins, TEST_LOGINS, TEST_PASSWORD } from './test-logins';

export async function startApi(): Promise<void> {
  await createDatabaseIfMissing(DATABASE_URL).catch((error: NodeJS.ErrnoException) => {
    console.error(
      `Cannot use PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
    process.exit(1);
  });
  const server = await buildDevServer(DATABASE_URL, ({ to, text }) =>
    console.log(`\nMessage to ${to}:\n${text}`),
  );
  await createTestLogins(server.database);
  // All interfaces, so that a phone on the same network can connect.
  await server.listen({ host: '0.0.0.0', port: API_PORT });

  console.log(`API:         http://localhost:${API_PORT}`);
  if (!HAS_POCKETSPHINX) {
    console.log('Speech:      off (install pocketsphinx and pocketsphinx-en-us to transcribe)');
  }
  console.log(
    `Test logins: ${TEST_LOGINS.map(({ email }) => email).join(', ')} (password ${TEST_PASSWORD})`,
  );
}
