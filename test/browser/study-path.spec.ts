import { setDeviceDate } from './support/daily-case';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspect-screen';
import { scrollToEnd } from './support/reader';
import { answerItem, answerItems } from './support/study';

test.use({ timezoneId: 'UTC' });

async function missPharmacologyQuestions(page) {
  await page.goto('/game/true-or-false?category=pharmacology');
  for (let index = 0; index < 3; index += 1) await answerItem(page, { isCorrect: false });
}

test('Home shows the daily case and the path while every request is pending', async ({
  page,
  app,
  server,
}) => {
  await app.signIn();
  await page.goto('/');
  await page.getByTestId('study-path').waitFor();
  await page.route(`${server.url}/**`, () => {});
  await setDeviceDate(page, 1);

  await app.relaunch();

  // The timeout is shorter than the request timeout.
  await expect(page.getByTestId('study-path')).toBeVisible({ timeout: 12_000 });
  await expect(page.getByTestId('daily-case-card')).toContainText('Start a streak');
});

test('finishing the topic completes its step', async ({ page, app }) => {
  await app.signIn();
  await page.goto('/');
  await app.tapButton(/^Read a topic/);

  await scrollToEnd(page);
  await page.goBack();

  await expect(page.getByRole('button', { name: /^Read a topic.*, done$/ })).toBeVisible();
});

test('finishing the round completes its step', async ({ page, app }) => {
  await app.signIn();
  await page.goto('/');
  await app.tapButton('Play flashcards, Biomechanics');

  await answerItems(page, 10);
  await inspectScreen(page, 'round-result');
  await app.tapButton('Done');

  await expect(page.getByTestId('study-path')).toContainText('1 of 3 done');
  await page.getByTestId('study-path').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'home-study-path');
});

test('new statistics do not change the path on the same day', async ({ page, app }) => {
  await app.signIn();
  await page.goto('/');
  const initialText = await page.getByTestId('study-path').textContent();
  await missPharmacologyQuestions(page);

  await app.relaunch();

  await expect(page.getByTestId('study-path')).toHaveText(initialText);
});

test("the next day's path includes due reviews and the weakest subject", async ({ page, app }) => {
  await app.signIn();
  await missPharmacologyQuestions(page);

  await setDeviceDate(page, 1);
  await app.relaunch();

  await expect(page.getByTestId('study-path')).toContainText('Review what is due');
  await expect(
    page.getByRole('button', { name: 'Work on a weak spot, Pharmacology' }),
  ).toBeVisible();
});

test('a topic that becomes locked during the day leaves the path', async ({
  page,
  app,
  server,
}) => {
  const user = await app.signIn({ isPro: true, interests: ['knee'] });
  await page.goto('/');
  const readingStep = page.getByRole('button', { name: /^Read a topic/ });
  const paidStepText = await readingStep.textContent();

  await server.database.query('DELETE FROM entitlements WHERE user_id = $1', [user.id]);
  await app.relaunch();

  await expect(readingStep).not.toHaveText(paidStepText);
  await readingStep.click();
  await expect(page.getByTestId('reader-list')).toBeVisible();
});
