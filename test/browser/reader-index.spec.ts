import { createSections, FIXTURE_TOPIC_PATH, publishFixtureTopic } from './support/fixture-topic';
import { expect, test } from './support/fixtures';
import { swipe } from './support/gestures';
import { expectSamePosition, scrollToFraction, waitForStablePosition } from './support/reader';

test.use({ hasTouch: true });
test.beforeEach(({ app }) => app.signIn());

const getDrawer = (page) => page.getByRole('dialog', { name: 'Index' });
const getCurrentRow = (page) => page.getByRole('button', { name: /current section$/ });

async function openFixture(page, body: string) {
  await publishFixtureTopic(page, body);
  await page.goto(FIXTURE_TOPIC_PATH);
  await expect(page.getByTestId('reader-block-0')).toBeVisible();
}

async function jumpToSection(page, app, name: string, occurrenceIndex = 0) {
  await app.tapButton('Index');
  await page
    .getByRole('button', { name: new RegExp(`^${name}(,|$)`) })
    .nth(occurrenceIndex)
    .click();
  await expect(getDrawer(page)).toBeHidden();
  return waitForStablePosition(page);
}

test('a jump puts the heading at the top', async ({ page, app }) => {
  await openFixture(page, createSections(60));

  const position = await jumpToSection(page, app, 'Section 41');

  expect(position.text).toBe('Section 41');
  expect(Math.abs(position.hiddenPx)).toBeLessThanOrEqual(2);
});

test('"Back to where I was" undoes a jump', async ({ page, app }) => {
  await openFixture(page, createSections(30));
  const position = await scrollToFraction(page, 0.2);
  await jumpToSection(page, app, 'Section 25');

  await app.tapButton('Back to where I was');

  await expectSamePosition(page, position);
});

test('marks a short last section as current after a jump to it', async ({ page, app }) => {
  await openFixture(page, `${createSections(6)}\n\n## Summary\n\nOne line.`);
  await jumpToSection(page, app, 'Summary');

  await app.tapButton('Index');

  await expect(getCurrentRow(page)).toHaveText('Summary');
});

test('opens with heading 50 of 60 in view', async ({ page, app }) => {
  await openFixture(page, createSections(60));
  await jumpToSection(page, app, 'Section 50');

  await app.tapButton('Index');

  await expect(getCurrentRow(page)).toHaveText('Section 50');
  await expect(getCurrentRow(page)).toBeInViewport({ ratio: 1 });
});

test('reaches each of two headings with the same text', async ({ page, app }) => {
  await openFixture(page, createSections(10).replace(/## Section [26]\n/g, '## Treatment\n'));

  expect(await jumpToSection(page, app, 'Treatment', 1)).toMatchObject({
    text: 'Treatment',
    index: 21,
  });
  expect(await jumpToSection(page, app, 'Treatment', 0)).toMatchObject({
    text: 'Treatment',
    index: 5,
  });
});

test('keeps the ticks of scrolled sections after scrolling back', async ({ page, app }) => {
  await openFixture(page, createSections(10));
  await scrollToFraction(page, 0.4);
  await scrollToFraction(page, 0);

  await app.tapButton('Index');

  await expect(page.getByRole('button', { name: 'Section 2, read' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Section 9', exact: true })).toBeVisible();
});

test('does not tick the sections that a jump skips', async ({ page, app }) => {
  await openFixture(page, createSections(10));
  await jumpToSection(page, app, 'Section 6');

  await app.tapButton('Index');

  await expect(getDrawer(page)).toContainText('0 of 10 sections read');
});

test('an exam point jumps to its callout', async ({ page, app }) => {
  await page.goto('/topic/forces-torque-and-levers');
  await app.tapButton('Index');
  await page.getByRole('tab', { name: 'Exam points' }).click();

  await app.tapButton(/Most muscles work as third-class levers/);

  expect((await waitForStablePosition(page)).text).toMatch(/Likely on the exam\s+Most muscles/i);
});

test('opens by a swipe from the right', async ({ page }) => {
  await openFixture(page, createSections(5));

  await swipe(page, { x: 360, y: 400 }, { x: 150, y: 400 });

  await expect(getDrawer(page)).toBeVisible();
});

const CLOSE_ACTIONS = {
  'the backdrop': (page) => page.getByTestId('backdrop').click({ position: { x: 10, y: 400 } }),
  Escape: (page) => page.keyboard.press('Escape'),
  'a swipe': (page) => swipe(page, { x: 120, y: 600 }, { x: 340, y: 600 }),
};

for (const [name, closeDrawer] of Object.entries(CLOSE_ACTIONS)) {
  test(`closes by ${name}`, async ({ page, app }) => {
    await openFixture(page, createSections(5));
    await app.tapButton('Index');
    await page.getByRole('tab', { name: 'Sections' }).click({ trial: true });

    await closeDrawer(page);

    await expect(getDrawer(page)).toBeHidden();
  });
}
