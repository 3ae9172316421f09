import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspect-screen';
import { signInWithPatient } from './support/patients';

const PATIENT = {
  name: 'Zoë Example',
  birthYear: 1975,
  complaint: 'Pain under the left heel',
  history: {
    chief: "Zoe's first steps in the morning are the sorest. No numbness.",
    pain: 5,
    relieving: 'rest',
  },
};

test('accepts a hypothesis into the record', async ({ page, app }) => {
  const { patientPath } = await signInWithPatient(app, PATIENT);
  await page.goto(patientPath);
  await app.tapButton(/^AI insights/);
  await expect(page.getByText('Educational support, not a diagnosis')).toBeVisible();
  await inspectScreen(page, 'insights');

  await app.tapButton('Accept: Plantar heel pain');
  await expect(page.getByText('In the record')).toBeVisible();
  await page.goBack();

  await expect(page.getByTestId('hypothesis-list')).toContainText('Plantar heel pain');
});

test('adds a suggested exercise to the prescription', async ({ page, app }) => {
  const { patientPath } = await signInWithPatient(app, PATIENT);
  await page.goto(patientPath);
  await app.tapButton(/^AI insights/);

  await page
    .getByRole('button', { name: /^Add to prescription/ })
    .last()
    .click();
  await expect(page.getByText('In the prescription')).toBeVisible();
  await inspectScreen(page, 'insights-exercises');
  await page.goBack();

  await expect(page.getByTestId('prescription-row')).toHaveCount(1);
});

test('withholds exercises while a red flag stands', async ({ page, app }) => {
  const { patientPath, addSession } = await signInWithPatient(app, PATIENT);
  await addSession({ notes: 'Left calf is hot and swollen since a flight.', isDraft: false });

  await page.goto(`${patientPath}/insights`);

  await expect(page.getByTestId('red-flag').first()).toContainText('deep vein thrombosis');
  await expect(page.getByText('Exercises are withheld while a red flag stands.')).toBeVisible();
});

test("sends no part of the patient's name", async ({ page, app }) => {
  const { patientPath, addSession } = await signInWithPatient(app, PATIENT);
  await addSession({
    notes: 'Mrs EXAMPLE walks further.',
    transcript: 'Hello Zoë',
    isDraft: false,
  });
  await page.goto(patientPath);
  await expect(page.getByText(/walks further/)).toBeVisible();

  const requestPromise = page.waitForRequest(
    (request) => request.url().endsWith('/ai/insights') && request.method() === 'POST',
  );
  await app.tapButton(/^AI insights/);

  const body = (await requestPromise).postData();
  expect(body).toContain('Mrs [patient] walks further.');
  expect(body).not.toMatch(/zo[eë]|example/i);
});

test('shows the offline message', async ({ page, app }) => {
  const { patientPath } = await signInWithPatient(app, PATIENT);
  await page.goto(patientPath);
  await expect(page.getByTestId('patient-detail')).toBeVisible();
  await app.setAirplaneMode(true);

  await app.tapButton(/^AI insights/);

  await expect(
    page.getByRole('heading', { name: "You're offline — try again when connected" }),
  ).toBeVisible();
});
