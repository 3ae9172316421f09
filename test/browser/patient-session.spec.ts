import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspect-screen';
import { signInWithPatient } from './support/patients';

test('acceptance check 8: microphone denied', async ({ page, app, context }) => {
  await context.grantPermissions([]);
  const { patientPath, fetchPatient } = await signInWithPatient(app);
  await page.goto(patientPath);

  await app.tapButton('New session');
  await expect(page.getByTestId('record')).toBeDisabled();
  await expect(page.getByText('The microphone is turned off for Plinth')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await inspectScreen(page, 'session-denied');
  await page.getByTestId('notes').fill('Walked 200 m');
  await app.tapButton('Save session');

  await expect(page.getByTestId('session-row')).toBeVisible();
  await expect
    .poll(fetchPatient)
    .toMatchObject({ sessions: [{ notes: 'Walked 200 m', pain: null, isDraft: false }] });
});

test('an offline draft survives a kill and is sent from Home on reconnection', async ({
  page,
  app,
}) => {
  const { patientPath, fetchPatient } = await signInWithPatient(app);
  await page.goto(patientPath);
  await app.tapButton('New session');
  await app.setAirplaneMode(true);
  await page.getByTestId('notes').pressSequentially('Less swelling today', { delay: 50 });
  await expect(page.getByTestId('save-state')).toHaveText('Draft saved');

  await app.relaunch(patientPath);
  await expect(page.getByTestId('session-row')).toHaveText(/Less swelling today.*Draft/);
  await app.relaunch('/');
  await expect(page.getByText('No connection')).toBeVisible();
  await app.setAirplaneMode(false);

  await expect
    .poll(fetchPatient)
    .toMatchObject({ sessions: [{ notes: 'Less swelling today', conflicts: [] }] });
});

test.describe('with the microphone allowed', () => {
  test.use({ permissions: ['microphone'] });

  test('records in two parts, relaunches offline, plays back and uploads', async ({
    page,
    app,
  }) => {
    const { patientPath, fetchPatient } = await signInWithPatient(app);
    await page.goto(patientPath);
    await app.tapButton('New session');
    await app.setAirplaneMode(true);
    await expect(page.getByText('consent before you record')).toBeVisible();

    await app.tapButton('Record');
    await expect(page.getByTestId('recorded-time')).toHaveText(/^0:0[2-9]/);
    await app.tapButton('Pause recording');
    await app.tapButton('Resume recording');
    await expect(page.getByTestId('recorded-time')).toHaveText(/^0:(09|1\d)/);
    await app.tapButton('Save session');
    await expect(page.getByText('Session saved')).toBeVisible();

    await app.relaunch(patientPath);
    await page.getByTestId('session-row').click();
    await app.tapButton('Play recording');
    await expect(page.getByTestId('playback-time')).toHaveText(/0:0[7-9]/);
    await expect(page.getByTestId('playback-time')).toHaveText('0:00');
    await app.setAirplaneMode(false);
    await inspectScreen(page, 'session-playback');

    const part = { mimeType: 'audio/webm' };
    await expect.poll(fetchPatient).toMatchObject({ sessions: [{ audioParts: [part, part] }] });
  });

  test('a kill during a recording keeps its finished parts', async ({ page, app }) => {
    const { patientPath } = await signInWithPatient(app);
    await page.clock.install();
    await page.goto(patientPath);
    await app.tapButton('New session');
    await app.tapButton('Record');
    await expect(page.getByTestId('recorded-time')).toHaveText(/^0:0[1-9]/);
    await page.clock.fastForward('02:00');
    await expect(page.getByTestId('session-row')).toHaveText(/Draft2:\d\d/);
    await inspectScreen(page, 'session-recording');
    await expect(page.getByText('Recording now')).toBeVisible();

    await app.relaunch(patientPath);

    await expect(page.getByTestId('session-row')).toHaveText(/Draft2:\d\d/);
  });

  test('leaving the screen during a recording keeps it', async ({ page, app }) => {
    const { patientPath } = await signInWithPatient(app);
    await page.goto(patientPath);
    await app.tapButton('New session');
    await app.tapButton('Record');
    await expect(page.getByTestId('recorded-time')).toHaveText(/^0:0[1-9]/);

    await app.tapButton('Back');

    await expect(page.getByRole('button', { name: /Draft 0:0[1-9]/ })).toBeVisible();
  });
});
