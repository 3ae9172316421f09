import { createSections, FIXTURE_TOPIC_PATH, publishFixtureTopic } from './support/fixture-topic';
import { expect, test } from './support/fixtures';
import {
  expectSamePosition,
  scrollByDistance,
  setLargestText,
  waitForStablePosition,
} from './support/reader';

// At this width and 24 pt, paragraphs are several times taller than FlashList's estimate.
test.use({ viewport: { width: 320, height: 640 } });
test.beforeEach(({ app }) => app.signIn());

/** Saves a position at "Section 8" of `body`, relaunches into it, and returns that position. */
async function relaunchAtSection(page, app, body: string) {
  await publishFixtureTopic(page, body);
  await page.goto(`${FIXTURE_TOPIC_PATH}?heading=section-8`);
  await setLargestText(app);
  const savedPosition = await waitForStablePosition(page);
  await app.relaunch(FIXTURE_TOPIC_PATH);
  await waitForStablePosition(page);
  return savedPosition;
}

test('holds a restored position when the rows above it are measured', async ({ page, app }) => {
  const savedPosition = await relaunchAtSection(page, app, createSections(12));

  await expectSamePosition(page, savedPosition);
});

test('skips no text when scrolling up towards a very tall block', async ({ page, app }) => {
  const stepPx = 300;
  const tallParagraph = 'The tendon carries load. '.repeat(60);
  await relaunchAtSection(
    page,
    app,
    createSections(12).replace('## Section 7', `${tallParagraph}\n\n## Section 7`),
  );

  for (let step = 0; step < 6; step += 1) {
    const { index } = await waitForStablePosition(page);
    const block = page.getByTestId(`reader-block-${index}`);
    const expectedY = (await block.boundingBox()).y + stepPx;

    await scrollByDistance(page, -stepPx);

    expect((await block.boundingBox()).y).toBeCloseTo(expectedY, -1);
  }
});
