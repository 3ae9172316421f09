import sharp from 'sharp';
import { createSections, FIXTURE_TOPIC_PATH, publishFixtureTopic } from './support/fixture-topic';
import { expect, test } from './support/fixtures';
import {
  getReaderList,
  scrollToEnd,
  setLargestText,
  waitForStablePosition,
} from './support/reader';

const FIGURE = '![Levers](figures/lever-classes.svg)';

test.beforeEach(({ app }) => app.signIn());

async function openFixture(page, body: string) {
  await publishFixtureTopic(page, body);
  await page.goto(FIXTURE_TOPIC_PATH);
}

for (const [word, topicPath] of Object.entries({
  Photobiomodulation: '/topic/photobiomodulation',
  bronchoconstriction: '/topic/asthma?heading=exercise-induced-bronchoconstriction',
  metacarpophalangeal: '/topic/osteoarthritis?block=13',
})) {
  test(`"${word}" stays on one line at 320 px and 24 pt`, async ({ page, app }) => {
    await app.signIn({ isPro: true });
    await page.setViewportSize({ width: 320, height: 640 });
    await page.goto(topicPath);
    await setLargestText(app);
    const { index } = await waitForStablePosition(page);

    const lineCount = await page
      .getByTestId(`reader-block-${index}`)
      .getByText(word)
      .first()
      .evaluate((element, text) => {
        const startIndex = element.textContent.indexOf(text);
        const range = document.createRange();
        range.setStart(element.firstChild, startIndex);
        range.setEnd(element.firstChild, startIndex + text.length);
        return range.getClientRects().length;
      }, word);

    expect(lineCount).toBe(1);
  });
}

test('ten columns at 320 px and 24 pt stay aligned and reachable', async ({ page, app }) => {
  const createRow = (getCell) =>
    `| ${Array.from({ length: 10 }, (_, index) => getCell(index)).join(' | ')} |`;
  await page.setViewportSize({ width: 320, height: 640 });
  await openFixture(
    page,
    [(index) => `H${index}`, () => '---', (index) => 'wide '.repeat(index) + `c${index}`]
      .map(createRow)
      .join('\n'),
  );
  await setLargestText(app);

  const listLeftEdges = (role) =>
    page
      .getByRole(role)
      .evaluateAll((cells) => cells.map((cell) => cell.getBoundingClientRect().left));
  await expect(page.getByRole('cell')).toHaveCount(10);
  expect(await listLeftEdges('cell')).toEqual(await listLeftEdges('columnheader'));

  await page.getByTestId('table-scroll').hover();
  await page.mouse.wheel(5000, 0);
  await expect(page.getByRole('columnheader', { name: 'H9' })).toBeInViewport({ ratio: 0.99 });
});

test('applies the alignment of a table column', async ({ page }) => {
  await openFixture(page, '| Force | Size |\n| --- | ---: |\n| Hand | 15 N |');

  await expect(page.getByText('15 N')).toHaveCSS('text-align', 'right');
});

test('shows a transparent figure on a light ground in the dark theme', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openFixture(page, FIGURE);

  const { dominant } = await sharp(
    await page.getByRole('img', { name: 'Levers' }).screenshot(),
  ).stats();

  expect(Math.min(dominant.r, dominant.g, dominant.b)).toBeGreaterThan(240);
});

test('opens a figure and zooms it', async ({ page, app }) => {
  await openFixture(page, FIGURE);
  await app.tapButton('Enlarge figure: Levers');

  await app.tapButton('Zoom in');

  const image = page.getByRole('dialog').getByRole('img', { name: 'Levers' });
  await expect.poll(async () => (await image.boundingBox()).width).toBeCloseTo(780, 0);
});

test('keeps the figures of an opened topic for offline reading', async ({ page, app }) => {
  await openFixture(page, `${createSections(8)}\n\n${FIGURE}`);
  await expect(page.getByTestId('reader-block-0')).toBeVisible();
  await app.waitForInstalledFile('figures/lever-classes.webp');

  await app.setAirplaneMode(true);
  await app.relaunch(FIXTURE_TOPIC_PATH);
  await scrollToEnd(page);

  await expect(page.getByRole('img', { name: 'Levers' })).toBeVisible();
});

test('shows HTML and clinical shorthand as typed', async ({ page }) => {
  const text = '(R) knee (P)ROM <img src=x onerror="document.title=1"> <b>bold</b>';
  await openFixture(page, text);

  await expect(page.getByTestId('reader-block-1')).toHaveText(text);
  await expect(getReaderList(page).locator('img, b')).toHaveCount(0);
});

test('keeps the text size after a relaunch and stops at 24 pt', async ({ page, app }) => {
  await openFixture(page, 'Body text.');
  await setLargestText(app);

  await app.relaunch(FIXTURE_TOPIC_PATH);
  await app.tapButton('Text settings');

  await expect(page.getByText('Body text.').last()).toHaveCSS('font-size', '24px');
  await expect(page.getByRole('button', { name: 'Larger text' })).toBeDisabled();
});

test('find counts matches without case or accents and steps through them', async ({
  page,
  app,
}) => {
  await openFixture(
    page,
    `Guillain-Barré syndrome.\n\n${createSections(10)}\n\nAlso guillain-barre.`,
  );
  await app.tapButton('Find in topic');

  await page.getByRole('searchbox').fill('GUILLAIN-BARRE');
  await expect(page.getByTestId('match-count')).toHaveText('1 of 2');
  await expect(page.getByTestId('active-match')).toHaveText('Guillain-Barré');

  await app.tapButton('Next match');
  await expect(page.getByTestId('active-match')).toHaveText('guillain-barre');
  await expect(page.getByTestId('active-match')).toBeInViewport();
});

test('find marks a match that spans bold text', async ({ page, app }) => {
  await openFixture(page, 'The **long** head of biceps.');
  await app.tapButton('Find in topic');

  await page.getByRole('searchbox').fill('long head');

  await expect(page.getByTestId('active-match')).toHaveText(['long', 'head']);
});

test('a link to another topic offers the way back', async ({ page, app }) => {
  await openFixture(page, 'See [levers](plinth:topic/forces-torque-and-levers).');
  await page.getByRole('link', { name: 'levers' }).click();
  await expect(page.getByRole('heading', { name: 'Forces, torque and levers' })).toBeVisible();

  await app.tapButton('Back to where I was');

  await expect(page.getByRole('heading', { name: 'Fixture topic' })).toBeVisible();
});

test('a note survives a kill while typing and opens its passage from Saved', async ({
  page,
  app,
}) => {
  await openFixture(page, createSections(6));
  await page.getByText('Passage 1.2').click({ delay: 800 });
  await page.getByLabel('Note', { exact: true }).fill('Ask about <creep>');

  await app.relaunch('/saved');
  await page.getByRole('tab', { name: 'Highlights' }).click();
  await app.tapButton(/Ask about <creep>/);

  expect((await waitForStablePosition(page)).text).toMatch(/^Passage 1\.2/);
  await expect(page.getByTestId('highlight')).toBeVisible();
});

test('a favourite topic is listed on Saved', async ({ page, app }) => {
  await page.goto('/topic/forces-torque-and-levers');
  await app.tapButton('Add to favourites');

  await app.relaunch('/saved');

  await expect(page.getByRole('button', { name: /^Forces, torque and levers/ })).toBeVisible();
});

test('an exam point of a subject links to its passage', async ({ page }) => {
  await page.goto('/exam-points/biomechanics');

  await page.getByRole('link', { name: 'Read: Mechanical advantage' }).click();

  expect((await waitForStablePosition(page)).text).toContain('third-class levers');
});
