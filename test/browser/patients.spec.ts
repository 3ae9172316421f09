import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspect-screen';
import { signInWithPatient } from './support/patients';

const EMPTY_STATE = 'No patients yet — add your first';

test('acceptance check 6: empty patient list', async ({ page, app }) => {
  const user = await app.signIn();
  await page.goto('/patients');
  await expect(page.getByText(EMPTY_STATE)).toBeVisible();
  await inspectScreen(page, 'patients-empty');

  await app.tapButton('New patient');
  await page.getByTestId('name').fill('Test Patient');
  await page.getByTestId('pain').fill('11');
  await app.tapButton('Save patient');
  await expect(page.getByText('Enter a whole number from 0 to 10')).toBeVisible();
  await expect(page.getByTestId('name')).toHaveValue('Test Patient');
  await inspectScreen(page, 'patient-form');

  await page.getByTestId('pain').fill('7');
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '7');
  await app.tapButton('Save patient');
  await expect(page.getByTestId('history')).toContainText('7 out of 10');
  await app.tapButton('Back');

  await expect(page.getByTestId('patient-row')).toContainText('Test Patient');
  await expect
    .poll(async () => (await user.request('GET', '/patients')).body.patients)
    .toMatchObject([{ name: 'Test Patient', history: { pain: 7 } }]);
});

test('acceptance check 7: delete with undo', async ({ page, app }) => {
  const { fetchPatient } = await signInWithPatient(app);
  await page.goto('/patients');
  await page.getByTestId('patient-row').click();

  await app.tapButton('Delete patient');
  await expect(page.getByText(EMPTY_STATE)).toBeVisible();
  await app.tapButton('Undo');
  await page.getByTestId('patient-row').click();

  await app.tapButton('Delete patient');
  await expect.poll(fetchPatient).toMatchObject({ code: 'not_found' });
  await app.relaunch('/patients');
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await expect(page.getByText(EMPTY_STATE)).toBeVisible();
});

test('a delete made offline survives a kill inside the undo window', async ({ page, app }) => {
  const { fetchPatient } = await signInWithPatient(app);
  await page.goto('/patients');
  await page.getByTestId('patient-row').click();
  await app.setAirplaneMode(true);
  await app.tapButton('Delete patient');
  await expect(page.getByText('Patient deleted')).toBeVisible();

  await app.relaunch('/patients');
  await expect(page.getByText(EMPTY_STATE)).toBeVisible();
  await app.setAirplaneMode(false);

  await expect.poll(fetchPatient).toMatchObject({ code: 'not_found' });
});

test('untouched pain is saved as not recorded', async ({ page, app }) => {
  await app.signIn();
  await page.goto('/patient/new');
  await page.getByTestId('name').fill('Test Patient');

  await app.tapButton('Save patient');

  await expect(page.getByTestId('history')).toContainText('Not recorded');
});

test('search finds a name however it is typed', async ({ page, app }) => {
  const { user } = await signInWithPatient(app, {
    name: 'José O’Neil',
    birthYear: 1968,
    complaint: 'Low back pain that spreads to the left leg',
    history: { pain: 7, redFlags: ['History of cancer'] },
  });
  await user.request('POST', '/patients', {
    id: randomUUID(),
    name: 'A Test Patient With A Very Long Double-Barrelled Family Name',
  });
  await page.goto('/patients');
  await expect(page.getByTestId('patient-row')).toHaveCount(2);
  await inspectScreen(page, 'patients');

  for (const query of ['josé', 'JOSE', "O'Neil"]) {
    await page.getByRole('searchbox').fill(query);
    await expect(page.getByTestId('patient-row')).toHaveText([/José O’Neil/]);
  }
});

test('ticked and typed red flags are saved and shown', async ({ page, app }) => {
  const { patientPath } = await signInWithPatient(app);
  await page.goto(patientPath);
  await app.tapButton('Edit history');
  await page.getByRole('checkbox', { name: 'Saddle numbness' }).click();
  await page.getByTestId('otherRedFlag').fill('On anticoagulants');

  await app.tapButton('Save patient');

  await expect(page.getByTestId('red-flags')).toHaveText(/Saddle numbness.*On anticoagulants/);
});

test('hypotheses are saved one for each line', async ({ page, app }) => {
  const { patientPath, fetchPatient } = await signInWithPatient(app);
  await page.goto(patientPath);
  await app.tapButton('Add hypotheses');
  await page.getByTestId('hypotheses').fill('Meniscal tear\n\n Patellofemoral pain ');
  await inspectScreen(page, 'patient-hypotheses');

  await app.tapButton('Save hypotheses');

  await expect
    .poll(fetchPatient)
    .toMatchObject({ hypotheses: ['Meniscal tear', 'Patellofemoral pain'] });
});

test('leaving a form with typed text asks first', async ({ page, app }) => {
  await app.signIn();
  await page.goto('/patients');
  await app.tapButton('New patient');
  await page.getByTestId('name').fill('Test Patient');

  await app.tapButton('Back');
  await app.tapButton('Cancel');
  await expect(page.getByTestId('name')).toHaveValue('Test Patient');
  await app.tapButton('Back');
  await app.tapButton('Discard changes');

  await expect(page.getByText(EMPTY_STATE)).toBeVisible();
});
