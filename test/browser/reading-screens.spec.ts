import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspect-screen';
import { scrollToEnd, scrollToFraction, waitForStablePosition } from './support/reader';
import { answerItems } from './support/study';

const LEVERS_PATH = '/topic/forces-torque-and-levers';

test.beforeEach(({ app }) => app.signIn());

test('Home offers a new user a first topic from their interests', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByTestId('start-reading')).toContainText('Forces, torque and levers');
  await inspectScreen(page, 'home-new');
});

for (const name of ['Simulator', 'Consultation']) {
  test(`Home shows ${name} without scrolling on a small phone`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await page.goto('/');
    await page.getByTestId('start-reading').waitFor();

    await expect(page.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
  });
}

test('a double tap on the Home card opens one Reader', async ({ page }) => {
  await page.goto('/');

  // Both taps arrive before the Reader covers Home, as they can during a phone's transition.
  await page.getByTestId('start-reading').evaluate((card: HTMLElement) => {
    card.click();
    card.click();
  });
  await waitForStablePosition(page);

  await expect(page.getByTestId('reader-list')).toHaveCount(1);
});

test('Home offers a retake after the quiz of a finished topic', async ({ page, app }) => {
  await page.goto(LEVERS_PATH);
  await scrollToEnd(page);
  await app.tapButton('Take the topic quiz');
  await answerItems(page, 9);

  await app.relaunch();

  await expect(page.getByRole('button', { name: 'Retake quiz' })).toBeVisible();
});

test('the Home card names the section and the passage', async ({ page, app }) => {
  await page.goto(`${LEVERS_PATH}?heading=mechanical-advantage`);
  await expect(page.getByRole('heading', { name: 'Mechanical advantage' })).toBeInViewport();
  await inspectScreen(page, 'reader-callout');

  await app.tapButton('Back');

  await expect(page.getByTestId('continue-reading')).toContainText(
    /Biomechanics.*Mechanical advantage.*Mechanical advantage is the moment arm.*\d+% · \d min left/,
  );
  await inspectScreen(page, 'home-continue');
});

test('Home offers the quiz and the next topic after a topic is finished', async ({ page, app }) => {
  await page.goto(LEVERS_PATH);
  await expect(page.getByTestId('reader-block-0')).toBeVisible();
  await inspectScreen(page, 'reader-top');
  await scrollToEnd(page);
  await inspectScreen(page, 'reader-end');

  await app.tapButton('Back');

  await expect(page.getByRole('button', { name: 'Take the quiz' })).toBeVisible();
  await expect(page.getByText(/Up next: .*gait cycle/)).toBeVisible();
  await inspectScreen(page, 'home-finished');
});

test('Summaries shows the progress of a topic and of its subject', async ({ page, app }) => {
  await page.goto('/topic/anatomical-terms-planes-and-axes');
  await scrollToFraction(page, 0.5);

  await app.relaunch('/summaries');
  await app.tapButton(/^Human Anatomy 14 topics · \d+% read/);

  await expect(page.getByRole('button', { name: /planes and axes, \d+% read/ })).toBeVisible();
  await inspectScreen(page, 'summaries');
});

const READER_PANELS = {
  Index: 'reader-index',
  'Text settings': 'reader-text-settings',
  'Find in topic': 'reader-find',
};

for (const [buttonName, screenName] of Object.entries(READER_PANELS)) {
  test(`"${buttonName}" has no serious accessibility violation`, async ({ page, app }) => {
    await page.goto(LEVERS_PATH);
    await scrollToFraction(page, 0.4);
    await app.tapButton(buttonName);

    await inspectScreen(page, screenName);
  });
}

const LOADED_TEXT_BY_PATH = {
  '/exam-points/biomechanics': 'Likely on the exam',
  '/saved': 'No favourites yet',
  '/paywall': 'Buy Pro',
  '/no-such-page': 'There is nothing here',
};

for (const [path, loadedText] of Object.entries(LOADED_TEXT_BY_PATH)) {
  test(`${path} has no serious accessibility violation`, async ({ page }) => {
    await page.goto(path);
    await expect(page.getByText(loadedText).first()).toBeVisible();

    await inspectScreen(page, path.split('/')[1]);
  });
}
