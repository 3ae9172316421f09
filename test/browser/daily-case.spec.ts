import { getDate, ROTATION, seedRankedUsers } from '../support/daily-case';
import { answerCase, setDeviceDate } from './support/daily-case';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspect-screen';

const OFFLINE_MESSAGE = "You're offline — try again when connected";

test.use({ timezoneId: 'UTC' });

test('acceptance check 1: streak continues', async ({ page, app }) => {
  await app.signIn();
  await page.goto('/');
  await page.getByTestId('daily-case-card').click();

  const { reasoning } = await answerCase(page);

  await expect(page.getByTestId('case-verdict')).toContainText('1-day streak');
  await expect(page.getByText(reasoning)).toBeInViewport();
  await inspectScreen(page, 'daily-case-result');

  await setDeviceDate(page, 1);
  await app.relaunch('/daily-case');
  await answerCase(page);

  await expect(page.getByTestId('case-verdict')).toContainText('2-day streak');
});

test('acceptance check 2: no double counting', async ({ page, app }) => {
  const user = await app.signIn();
  await page.goto('/daily-case');
  const title = await page.getByTestId('case-title').innerText();
  const { correctIndex } = ROTATION.find((entry) => entry.title === title);
  // Another device answers incorrectly while this one still shows the question.
  await user.request('POST', '/case/answer', {
    date: getDate(),
    chosenIndex: (correctIndex + 1) % 4,
  });
  const { body: rankingBefore } = await user.request('GET', '/ranking');

  await answerCase(page);

  await expect(page.getByTestId('case-verdict')).toContainText('Not quite');
  await expect(page.getByTestId('case-verdict')).toContainText('1-day streak');
  await page.getByRole('tab', { name: 'Ranking' }).click();
  await expect(page.getByTestId('own-score')).toHaveText('10');
  expect((await user.request('GET', '/ranking')).body).toEqual(rankingBefore);
});

test('Home shows the new streak after going back from an answer', async ({ page, app }) => {
  await app.signIn();
  await page.goto('/');
  await page.getByTestId('daily-case-card').click();
  await answerCase(page);

  await page.goBack();

  await expect(page.getByTestId('daily-case-card')).toContainText('1-day streak');
});

test('Home shows a lapsed streak as 0 while offline', async ({ page, app }) => {
  await app.signIn();
  await page.goto('/daily-case');
  await answerCase(page);

  await app.setAirplaneMode(true);
  await setDeviceDate(page, 2);
  await app.relaunch();

  await expect(page.getByTestId('daily-case-card')).toContainText('Start a streak');
});

test('a wrong device date is reported', async ({ page, app }) => {
  await app.signIn();
  await setDeviceDate(page, 9);

  await page.goto('/daily-case');

  await expect(page.getByText(/date looks wrong/)).toBeVisible();
});

test('a free user who submits offline keeps the selected option', async ({ page, app }) => {
  await app.signIn();
  await page.goto('/daily-case');
  await page.getByRole('radio').first().click();
  await inspectScreen(page, 'daily-case-question');

  await app.setAirplaneMode(true);
  await app.tapButton('Submit answer');

  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();
  await expect(page.getByRole('radio').first()).toBeChecked();
});

test('the ranking shows the position of a user outside the top 100', async ({
  page,
  app,
  server,
}) => {
  await server.database.query('DELETE FROM ranking_dates');
  await seedRankedUsers(server.database, 150, 5);
  const user = await app.signIn();
  await user.request('POST', '/case/answer', { date: getDate(), chosenIndex: 0 });
  const { body: ranking } = await user.request('GET', '/ranking');

  await page.goto('/daily-case?tab=ranking');

  await expect(page.getByTestId('own-position')).toHaveText(`#${ranking.me.position}`);
  await expect(page.getByTestId('ranking-row').first()).toContainText(ranking.top[0].displayName);
  await inspectScreen(page, 'ranking');
});

test('the ranking shows the offline message without a connection', async ({ page, app }) => {
  await app.signIn();
  await page.goto('/daily-case');
  await app.setAirplaneMode(true);

  await page.getByRole('tab', { name: 'Ranking' }).click();

  await expect(page.getByRole('heading', { name: OFFLINE_MESSAGE })).toBeVisible();
});
