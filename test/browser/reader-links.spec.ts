import { FIXTURE_TOPIC_PATH, publishFixtureTopic } from './support/fixture-topic';
import { expect, test } from './support/fixtures';
import {
  expectSamePosition,
  scrollByDistance,
  scrollToEnd,
  scrollToFraction,
  waitForStablePosition,
} from './support/reader';

const LEVERS_TITLE = 'Forces, torque and levers';
const LEVERS_PATH = '/topic/forces-torque-and-levers';
const PASSAGE_PATH = `${LEVERS_PATH}?heading=mechanical-advantage`;
const PREVIEW_END_DISTANCE_PX = 3000;

test.beforeEach(({ app }) => app.signIn({ isPro: true }));

async function openPassageFromGame(page, app) {
  await page.goto('/game/quiz?category=pharmacology');
  await page.getByTestId('answer-option').first().click();
  await app.tapButton('Read the passage');
  await waitForStablePosition(page);
}

async function scrollFromPassage(page, distancePx: number) {
  await page.goto(PASSAGE_PATH);
  await waitForStablePosition(page);
  await scrollByDistance(page, distancePx);
}

test('Home continues a topic that a game’s passage link opened', async ({ page, app }) => {
  await page.goto(LEVERS_PATH);
  await scrollToFraction(page, 0.2);
  await openPassageFromGame(page, app);

  await app.relaunch();

  await expect(page.getByTestId('continue-reading')).toContainText('Pharmacology');
});

test('"Back to where I was" returns from a passage to the game', async ({ page, app }) => {
  await openPassageFromGame(page, app);

  await app.tapButton('Back to where I was');

  await expect(page.getByTestId('answer-explanation')).toBeVisible();
});

test('scrolling within a linked passage keeps the saved position', async ({ page, app }) => {
  await page.goto(LEVERS_PATH);
  const position = await scrollToFraction(page, 0.2);
  await scrollFromPassage(page, 400);

  await app.relaunch(LEVERS_PATH);

  await expectSamePosition(page, position);
});

test('scrolling far from a linked passage saves the new position', async ({ page, app }) => {
  await page.goto(LEVERS_PATH);
  await waitForStablePosition(page);
  await scrollFromPassage(page, PREVIEW_END_DISTANCE_PX);
  const position = await waitForStablePosition(page);

  await app.relaunch(LEVERS_PATH);

  await expectSamePosition(page, position);
});

test('the overwritten position is reachable after a preview ends', async ({ page, app }) => {
  await page.goto(LEVERS_PATH);
  const position = await scrollToFraction(page, 0.2);
  await scrollFromPassage(page, PREVIEW_END_DISTANCE_PX);

  await app.tapButton('Back to where I was');

  await expectSamePosition(page, position);
});

test('a topic stays finished after its quiz links to a passage', async ({ page, app }) => {
  await page.goto(LEVERS_PATH);
  await scrollToEnd(page);
  await app.tapButton('Take the topic quiz');
  await page.getByTestId('answer-option').first().click();
  await app.tapButton('Read the passage');
  await waitForStablePosition(page);

  await app.relaunch();

  await expect(page.getByText('Topic finished')).toBeVisible();
});

test('a topic stays finished after a jump is undone', async ({ page, app }) => {
  await page.goto(LEVERS_PATH);
  await scrollToEnd(page);
  await app.tapButton('Read from the start');
  await app.tapButton('Back to where I was');

  await app.relaunch();

  await expect(page.getByText('Topic finished')).toBeVisible();
});

test('a link to a finished topic opens its start', async ({ page }) => {
  await publishFixtureTopic(page, 'See [levers](plinth:topic/forces-torque-and-levers).');
  await page.goto(LEVERS_PATH);
  await scrollToEnd(page);
  await page.goto(FIXTURE_TOPIC_PATH);

  await page.getByRole('link', { name: 'levers' }).click();

  await expect(page.getByRole('heading', { name: LEVERS_TITLE })).toBeInViewport();
  expect((await waitForStablePosition(page)).index).toBe(0);
});

test('keeps the sections read in a second Reader for the same topic', async ({ page, app }) => {
  await page.goto(LEVERS_PATH);
  await app.tapButton('Index');
  await page.getByRole('tab', { name: 'Exam points' }).click();
  await app.tapButton('Revise exam points only');
  await page.getByRole('link', { name: 'Read: Splitting a muscle force' }).click();
  await waitForStablePosition(page);
  await scrollToEnd(page);

  await app.tapButton('Back');
  await app.tapButton('Back');
  await app.tapButton('Index');
  await page.getByRole('tab', { name: 'Sections' }).click();

  await expect(page.getByRole('button', { name: /^Mechanical advantage, read/ })).toBeVisible();
});
