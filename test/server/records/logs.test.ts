import { expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../../support/test-server';
import { createSyncedAccount } from './support';

test('logs hold no name, note or search text, even after a database error', async () => {
  const writeOutput = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
  const server = await startTestServer({ logLevel: 'trace' });
  onTestFinished(() => server.close().finally(() => writeOutput.mockRestore()));
  const { user, patient } = await createSyncedAccount(server);

  await user.request('GET', '/patients?q=search-text');
  // PostgreSQL quotes the failing row in the error's `detail`.
  await server.database.query('ALTER TABLE patient_records ADD CHECK (false) NOT VALID');
  await user.request('PATCH', `/patients/${patient.id}`, { birthYear: 1980 });

  const output = writeOutput.mock.calls.map(([chunk]) => chunk).join('');
  expect(output).toContain('violates check constraint');
  expect(output).not.toMatch(/Test Patient|Knee pain|First visit|search-text/);
});
