import { randomUUID } from 'node:crypto';
import { buildUpdate } from '@plinth/domain/records/merge';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspect-screen';
import { signInWithPatient, submitSignIn } from './support/patients';

/** Edits a note offline in the browser, while another device can still reach the server. */
async function editSharedNoteOffline(page, app) {
  const { patientPath, fetchPatient, addSession, sendOperation } = await signInWithPatient(app);
  const session = await addSession({ notes: 'First visit' });
  await page.goto(patientPath);
  await page.getByTestId('session-row').click();
  await app.setAirplaneMode(true);
  await page.getByTestId('notes').fill('Written on the phone');
  await expect(page.getByTestId('save-state')).toHaveText('Draft saved');
  return { sendOperation, session, fetchPatient };
}

test('a note edited on two devices shows both versions and can keep both', async ({
  page,
  app,
}) => {
  const { sendOperation, session, fetchPatient } = await editSharedNoteOffline(page, app);
  await sendOperation(buildUpdate(session, { notes: 'Written on the tablet' }, randomUUID()));

  await app.setAirplaneMode(false);
  await expect(page.getByTestId('conflict')).toHaveText(/on the phone.*on the tablet/);
  await inspectScreen(page, 'session-conflict');
  await app.tapButton('Keep both');

  const notes = 'Written on the tablet\n\nWritten on the phone';
  await expect(page.getByTestId('notes')).toHaveValue(notes);
  await expect.poll(fetchPatient).toMatchObject({ sessions: [{ notes, conflicts: [] }] });
});

test('a refused note stays visible until it is discarded', async ({ page, app }) => {
  const { sendOperation, session } = await editSharedNoteOffline(page, app);
  await sendOperation({ ...session, type: 'delete' });

  await app.relaunch('/patients');
  await expect(page.getByText('1 change waiting to sync')).toBeVisible();
  await app.setAirplaneMode(false);
  await app.tapButton('1 change could not be sent');
  await expect(page.getByTestId('refused-write')).toContainText('Written on the phone');
  await inspectScreen(page, 'patient-sync');
  await app.tapButton('Discard');
  await app.tapButton('Discard change');

  await expect(page.getByTestId('refused-write')).toHaveCount(0);
});

test('unsent work survives a 401 for its own account only', async ({ page, app, server }) => {
  const { user, patientPath } = await signInWithPatient(app);
  const nextUser = await server.createUser();
  await page.goto(patientPath);
  await app.tapButton('New session');
  await server.database.query('DELETE FROM auth_sessions WHERE user_id = $1', [user.id]);
  await page.getByTestId('notes').fill('Unsent note');
  const listNoteOwners = async () =>
    (
      await server.database.query(
        `SELECT user_id FROM patient_records WHERE fields->>'notes' = 'Unsent note'`,
      )
    ).rows;

  await submitSignIn(page, nextUser.email);
  await page.getByRole('tab', { name: 'Patients' }).click();
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await expect(page.getByText('No patients yet')).toBeVisible();
  expect(await listNoteOwners()).toEqual([]);
  await app.tapButton('Profile');
  await app.tapButton('Sign out');
  await submitSignIn(page, user.email);

  await expect.poll(listNoteOwners).toEqual([{ user_id: user.id }]);
});
