import type { Page } from '@playwright/test';
import type { TestServer } from '../support/test-server';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspect-screen';
import { signInWithPatient, submitSignIn } from './support/patients';

const RESTORED_NOTICE = 'This is what you typed earlier';

/** Revokes the token, and reconnects so that the app's next sync receives a 401. */
async function expireToken(page: Page, app, server: TestServer, userId: string) {
  await app.setAirplaneMode(true);
  await server.database.query('DELETE FROM auth_sessions WHERE user_id = $1', [userId]);
  await app.setAirplaneMode(false);
  await expect(page.getByText('You were signed out')).toBeVisible();
}

async function signInToPatients(page: Page, email: string) {
  await submitSignIn(page, email);
  await page.getByRole('tab', { name: 'Patients' }).click();
}

test('a 401 during a recording keeps the part in progress', async ({
  page,
  app,
  server,
  context,
}) => {
  await context.grantPermissions(['microphone']);
  const { user, patientPath } = await signInWithPatient(app);
  await page.goto(patientPath);
  await app.tapButton('New session');
  await app.tapButton('Record');
  await expect(page.getByTestId('recorded-time')).toHaveText(/^0:0[1-9]/);

  await expireToken(page, app, server, user.id);
  await signInToPatients(page, user.email);
  await page.getByTestId('patient-row').click();

  await expect(page.getByTestId('session-row')).toHaveText(/Draft0:\d\d/);
});

test.describe('a new-patient form interrupted by a 401', () => {
  let email: string;

  test.beforeEach(async ({ page, app, server }) => {
    const user = await app.signIn();
    email = user.email;
    await page.goto('/patient/new');
    await page.getByTestId('name').fill('Test Patient');
    await page.getByRole('checkbox', { name: 'Saddle numbness' }).click();
    await expireToken(page, app, server, user.id);
  });

  /** Saving waits for the draft to be read, and is refused only when no name was restored. */
  async function expectEmptyForm(page: Page, app) {
    await app.tapButton('New patient');
    await app.tapButton('Save patient');
    await expect(page.getByText('Enter a name of at least 2 characters')).toBeVisible();
    await expect(page.getByText(RESTORED_NOTICE)).toBeHidden();
  }

  async function reopenForm(page: Page, app) {
    await signInToPatients(page, email);
    await app.tapButton('New patient');
    await expect(page.getByText(RESTORED_NOTICE)).toBeVisible();
  }

  test('is restored for its own account', async ({ page, app }) => {
    await reopenForm(page, app);

    await expect(page.getByTestId('name')).toHaveValue('Test Patient');
    await expect(page.getByRole('checkbox', { name: 'Saddle numbness' })).toBeChecked();
    await inspectScreen(page, 'patient-form-restored');
  });

  test('is not shown to another account', async ({ page, app, server }) => {
    await signInToPatients(page, (await server.createUser()).email);

    await expectEmptyForm(page, app);
  });

  test('is not restored again once saved', async ({ page, app }) => {
    await reopenForm(page, app);

    await app.tapButton('Save patient');
    await expect(page.getByTestId('patient-detail')).toBeVisible();
    await app.tapButton('Back');

    await expectEmptyForm(page, app);
  });

  test('is not restored again once discarded', async ({ page, app }) => {
    await reopenForm(page, app);

    await app.tapButton('Back');
    await app.tapButton('Discard changes');

    await expectEmptyForm(page, app);
  });
});

test("a restored edit keeps another device's later value as a conflict", async ({
  page,
  app,
  server,
}) => {
  const { user, patientPath } = await signInWithPatient(app);
  await page.goto(patientPath);
  await app.tapButton('Edit patient');
  await page.getByTestId('complaint').fill('Typed on the phone');
  await user.request('PATCH', patientPath.replace('/patient/', '/patients/'), {
    complaint: 'Typed on the tablet',
  });
  await expireToken(page, app, server, user.id);
  await signInToPatients(page, user.email);
  await page.getByText('Typed on the tablet').click();
  await app.tapButton('Edit patient');
  await expect(page.getByText(RESTORED_NOTICE)).toBeVisible();

  await app.tapButton('Save patient');

  await expect(page.getByTestId('conflict')).toHaveText(/on the phone.*on the tablet/);
});
