import { setDeviceDate } from './support/daily-case';
import { expect, test } from './support/fixtures';
import { swipe } from './support/gestures';
import { inspectScreen } from './support/inspect-screen';
import { answerItem, answerItems, getShownItem } from './support/study';

const CARD_LEFT = { x: 70, y: 380 };
const CARD_RIGHT = { x: 320, y: 380 };

test.use({ timezoneId: 'UTC', hasTouch: true });

test('acceptance check 11: flashcard swipe', async ({ page, app }) => {
  await app.signIn();
  await page.goto('/study');
  await app.tapButton(/^Flashcards/);
  const { prompt } = await getShownItem(page);
  await inspectScreen(page, 'flashcard');

  await swipe(page, CARD_RIGHT, CARD_LEFT);

  await expect(page.getByTestId('question-prompt')).not.toHaveText(prompt);
  await answerItems(page, 9);
  await expect(page.getByTestId('question-prompt')).toHaveText(prompt);
  await app.relaunch('/statistics');
  await expect(page.getByTestId('answer-totals')).toHaveText('9 of 10 answers');
  await inspectScreen(page, 'statistics');
});

test('a right swipe is recorded as correct', async ({ page, app }) => {
  await app.signIn();
  await page.goto('/game/flashcards');
  await getShownItem(page);

  await swipe(page, CARD_LEFT, CARD_RIGHT);

  await expect(page.getByTestId('round-progress')).toHaveText('9 to go');
  await app.relaunch('/statistics');
  await expect(page.getByTestId('answer-totals')).toHaveText('1 of 1 answer');
});

test('tapping a flashcard reveals its answer', async ({ page, app }) => {
  await app.signIn();
  await page.goto('/game/flashcards?category=biomechanics');
  const { explanation } = await getShownItem(page);

  await page.getByTestId('flashcard').tap();

  await expect(page.getByText(explanation)).toBeVisible();
  await inspectScreen(page, 'flashcard-answer');
});

test('a round uses the selected subject and difficulty', async ({ page, app }) => {
  await app.signIn();
  await page.goto('/study');
  await app.tapButton('Subject: All subjects');
  await page.getByRole('radio', { name: 'Human Anatomy' }).click();
  await page.getByRole('tab', { name: 'Hard' }).click();

  await app.tapButton(/^Quiz/);

  for (const item of await answerItems(page, 4)) {
    expect(item).toMatchObject({ type: 'mcq', category: 'human-anatomy', difficulty: 3 });
  }
});

test('a question missed in a topic quiz returns for review the next day', async ({ page, app }) => {
  await app.signIn();
  await page.goto('/quiz/forces-torque-and-levers');
  await answerItem(page);
  const missedItem = await answerItem(page, { isCorrect: false });

  await setDeviceDate(page, 1);
  await app.relaunch('/study');
  await expect(page.getByText('1 question to review')).toBeVisible();
  await inspectScreen(page, 'study');
  await app.tapButton('Start review');

  expect(await getShownItem(page)).toEqual(missedItem);
});

test('a passage link into a locked topic opens the Paywall', async ({ page, app }) => {
  await app.signIn();
  await page.goto('/quiz/stretching');
  await page.getByTestId('answer-option').first().click();

  await app.tapButton('Read the passage');

  await expect(page.getByText(/is part of Pro/)).toBeVisible();
});

for (const url of ['/game/quiz', '/daily-case']) {
  test(`${url} shows the ad slot to a free user`, async ({ page, app }) => {
    await app.signIn();

    await page.goto(url);

    await expect(page.getByTestId('ad-slot')).toBeVisible();
  });
}

test('a free user offline plays the subjects that are on the device', async ({ page, app }) => {
  await app.signIn();
  await page.goto('/game/quiz?category=pharmacology');
  await getShownItem(page);
  await app.waitForInstalledFile('catalogue.json');

  await app.setAirplaneMode(true);
  await app.relaunch('/game/true-or-false');

  expect(await getShownItem(page)).toMatchObject({ type: 'tf', category: 'pharmacology' });
});

test('a game with no quiz file on the device shows the offline message', async ({ page, app }) => {
  await app.signIn();
  await page.goto('/');
  await page.getByTestId('study-path').waitFor();
  await app.setAirplaneMode(true);

  await app.tapButton(/^Play flashcards/);

  await expect(page.getByText(/not on your phone yet/)).toBeVisible();
});

test('the empty review screen leads to the Study tab', async ({ page, app }) => {
  await app.signIn();
  await page.goto('/review');
  await expect(page.getByText('Nothing is due today')).toBeVisible();
  await inspectScreen(page, 'review-empty');

  await app.tapButton('Choose a game');

  await expect(page.getByText('Start a round')).toBeVisible();
});

test('a new round starts from the result screen', async ({ page, app }) => {
  await app.signIn();
  await page.goto('/game/true-or-false');
  await answerItems(page, 10);

  await app.tapButton('Next round');

  await expect(page.getByTestId('round-progress')).toHaveText('1 of 10');
});

test('Statistics links to the ranking', async ({ page, app }) => {
  await app.signIn();
  await page.goto('/statistics');
  await expect(page.getByText('No answers in the last 30 days')).toBeVisible();
  await inspectScreen(page, 'statistics-empty');

  await app.tapButton(/^Daily case ranking/);

  await expect(page.getByTestId('own-position')).toHaveText('Not ranked');
  await inspectScreen(page, 'ranking-unranked');
});
