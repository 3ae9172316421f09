import { getDate, ROTATION } from '../support/daily-case';
import { answerCase, setDeviceDate } from './support/daily-case';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspect-screen';
import { getShownItem } from './support/study';

const PRACTICE_FILE_PATTERN = /^(catalogue|cases|quizzes)/;

test.use({ timezoneId: 'UTC' });

/** Signs in a Pro user, downloads a pack reduced to the practice files, and disconnects. */
async function startOfflineSession(page, app) {
  const user = await app.signIn({ isPro: true });
  const { body: manifest } = await user.request('GET', '/pack/manifest');
  const files = manifest.files.filter(({ path }) => PRACTICE_FILE_PATTERN.test(path));
  // A context route has lower priority than the page route of airplane mode.
  await page
    .context()
    .route('**/pack/manifest', (route) => route.fulfill({ json: { ...manifest, files } }));
  await page.goto('/settings/offline');
  await app.tapButton(/^Download/);
  await page.getByText('Ready for offline use').waitFor();
  await app.setAirplaneMode(true);
  return user;
}

async function answerAfterColdStart(page, app, dayOffset: number) {
  await setDeviceDate(page, dayOffset);
  await app.relaunch('/daily-case');
  return answerCase(page);
}

test('a game works offline after a cold start', async ({ page, app }) => {
  await startOfflineSession(page, app);

  await app.relaunch('/game/quiz?category=rheumatology');

  expect((await getShownItem(page)).category).toBe('rheumatology');
});

test('answers given offline are replayed in order on reconnection', async ({ page, app }) => {
  const user = await startOfflineSession(page, app);
  for (const dayOffset of [-2, -1, 0]) await answerAfterColdStart(page, app, dayOffset);
  await expect(page.getByText('3 answers waiting to be sent')).toBeVisible();
  await expect(page.getByTestId('case-verdict')).toContainText('3-day streak');
  await inspectScreen(page, 'daily-case-offline');

  await app.setAirplaneMode(false);

  await expect(page.getByText(/waiting to be sent/)).toBeHidden();
  expect((await user.request('GET', '/ranking')).body.me).toMatchObject({ streak: 3, score: 33 });
});

test('the offline case is the one that the server gives other users', async ({
  page,
  app,
  server,
}) => {
  await startOfflineSession(page, app);
  const otherUser = await server.createUser();

  const shownCase = await answerAfterColdStart(page, app, 1);

  const { body } = await otherUser.request('GET', `/case/today?date=${getDate(1)}`);
  expect(body.id).toBe(shownCase.id);
});

test('an offline answer is graded against the case shown when the schedule differs', async ({
  page,
  app,
  server,
}) => {
  const user = await startOfflineSession(page, app);
  // Schedules today first, so that the row inserted below does not become the rotation's anchor.
  await user.request('GET', '/case/today');
  const shownCase = await answerAfterColdStart(page, app, -9);
  const scheduledCase = ROTATION.find(
    ({ correctIndex }) => correctIndex !== shownCase.correctIndex,
  );
  await server.database.query('INSERT INTO case_days VALUES ($1, $2)', [
    getDate(-9),
    scheduledCase.versionId,
  ]);

  await app.setAirplaneMode(false);

  await expect.poll(async () => (await user.request('GET', '/ranking')).body.me.score).toBe(1);
});

test('a refused answer is reported and does not block later answers', async ({ page, app }) => {
  const user = await startOfflineSession(page, app);
  for (const dayOffset of [-31, 0]) await answerAfterColdStart(page, app, dayOffset);

  await app.setAirplaneMode(false);

  await expect(page.getByText(/1 offline answer could not be counted/)).toBeVisible();
  await expect.poll(async () => (await user.request('GET', '/profile')).body.streak).toBe(1);
  await inspectScreen(page, 'daily-case-refused');
});

test('a server error leaves the answer in the queue', async ({ page, app }) => {
  await startOfflineSession(page, app);
  await answerAfterColdStart(page, app, 0);
  await page.route('**/case/answer', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: 'Server error' } }),
  );
  await app.setAirplaneMode(false);

  await page.getByRole('tab', { name: 'Ranking' }).click();

  await expect(page.getByText('Server error')).toBeVisible();
  await expect(page.getByText('1 answer waiting to be sent')).toBeVisible();
});

test("another account on the device does not send the first account's answers", async ({
  page,
  app,
}) => {
  await startOfflineSession(page, app);
  await answerAfterColdStart(page, app, 0);
  await app.signIn();
  await app.setAirplaneMode(false);

  await page.goto('/daily-case?tab=ranking');

  await expect(page.getByTestId('own-score')).toHaveText('0');
});
