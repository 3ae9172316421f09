import { subDays } from 'date-fns/subDays';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspect-screen';
import { signInWithPatient } from './support/patients';

test('a prescribed exercise prints with its dose, pictures and literal note', async ({
  page,
  app,
}) => {
  const note = '<b>Twice</b> a day & slowly';
  const { patientPath } = await signInWithPatient(app, { name: 'Test <i>Patient</i>' });
  await page.goto(patientPath);
  await app.tapButton('Add an exercise');
  await page.getByRole('searchbox').fill('bridge');
  await expect(page.getByTestId('picker-row').first()).toContainText(/bridge/i);
  await inspectScreen(page, 'exercise-picker');
  await page.getByTestId('picker-row').first().click();
  await page.getByTestId('sets').fill('3');
  await page.getByTestId('reps').fill('12');
  await page.getByTestId('holdSec').fill('5');
  await page.getByTestId('note').fill(note);
  await inspectScreen(page, 'prescription-form');
  await app.tapButton('Save exercise');

  const sheetPromise = page.waitForEvent('popup');
  await app.tapButton('Print home-exercise sheet');
  const sheet = await sheetPromise;

  await expect(sheet.getByText('Test <i>Patient</i>')).toBeVisible();
  await expect(sheet.getByText('3 sets of 12, hold 5 s')).toBeVisible();
  await expect(sheet.getByText(note)).toBeVisible();
  await expect
    .poll(() =>
      sheet.locator('img').evaluateAll((images) => images.map((image) => image.naturalWidth > 0)),
    )
    .toEqual([true, true]);
  await inspectScreen(sheet, 'exercise-sheet');
  await inspectScreen(page, 'patient-prescription');
});

test('a result from the Scorer attaches to a patient with its side', async ({ page, app }) => {
  const { fetchPatient } = await signInWithPatient(app);
  await page.goto('/scorer/ashworth');
  await page.getByTestId('scale-item-0').getByRole('radio').nth(3).click();
  await expect(page.getByRole('button', { name: 'Attach to a patient' })).toBeDisabled();
  await page.getByRole('radio', { name: 'Left', exact: true }).click();
  const band = await page.getByTestId('scale-band').innerText();
  await inspectScreen(page, 'scorer-attach');

  await app.tapButton('Attach to a patient');
  await page.getByTestId('patient-row').click();

  await expect(page.getByTestId('scale-result-row')).toContainText(band);
  await expect
    .poll(fetchPatient)
    .toMatchObject({ scaleResults: [{ side: 'left', answers: [3], total: 3, band }] });
});

test("leaving a patient's completed but unsaved scale asks first", async ({ page, app }) => {
  const { patientPath } = await signInWithPatient(app);
  await page.goto(`${patientPath}/scales`);
  await page.getByRole('searchbox').fill('Ashworth Scale');
  await app.tapButton(/^Ashworth Scale/);
  await page.getByTestId('scale-item-0').getByRole('radio').first().click();

  await app.tapButton('Back');

  await expect(page.getByText('Leave without saving?')).toBeVisible();
});

test('a repeated scale is charted with left and right apart', async ({ page, app }) => {
  const { patientPath } = await signInWithPatient(app);
  await page.goto(patientPath);

  for (const [side, grade] of [
    ['Left', 2],
    ['Right', 0],
    ['Left', 4],
  ] as const) {
    await app.tapButton('Add a scale result');
    await page.getByRole('searchbox').fill('Ashworth Scale');
    await app.tapButton(/^Ashworth Scale/);
    await page.getByTestId('scale-item-0').getByRole('radio').nth(grade).click();
    await page.getByRole('radio', { name: side, exact: true }).click();
    await app.tapButton('Save to the record');
  }

  await expect(page.getByTestId('trend')).toHaveText(
    /Left · First 2, latest 4.*Right · 0, measured once/,
  );
  await page.getByRole('button', { name: 'Delete patient' }).scrollIntoViewIfNeeded();
  await inspectScreen(page, 'patient-progress');
});

test('pain is charted per session, with no ad slot on the screen', async ({ page, app }) => {
  const { addSession, patientPath } = await signInWithPatient(app, {
    birthYear: 1968,
    complaint: 'Low back pain',
    history: { pain: 8, onset: 'Lifting, three weeks ago', redFlags: ['History of cancer'] },
  });
  for (const [index, pain] of [0, 3, 6, 5, 8].entries()) {
    const date = subDays(Date.now(), 7 * index).toISOString();
    await addSession({ date, pain, notes: 'Progressed the load', isDraft: false });
  }

  await page.goto(patientPath);

  await expect(page.getByTestId('trend')).toContainText('First 8, latest 0');
  await expect(page.getByTestId('ad-slot')).toBeHidden();
  await inspectScreen(page, 'patient-detail');
});
