import { expect, test } from './support/fixtures';
import { spreadFingers, swipe } from './support/gestures';
import { inspectScreen } from './support/inspect-screen';

const CENTRE = { x: 195, y: 430 };

/** `x` and `y` are shares of the frame. */
const KNOWN_STRUCTURES = [
  { id: 'pectoralis-major', layer: 'Superficial', view: 'Front', x: 0.58, y: 0.25 },
  { id: 'rectus-femoris', layer: 'Superficial', view: 'Front', x: 0.39, y: 0.59 },
  { id: 'biceps-brachii', layer: 'Superficial', view: 'Front', x: 0.735, y: 0.32 },
  { id: 'deltoid', layer: 'Superficial', view: 'Side', x: 0.48, y: 0.22 },
  { id: 'gluteus-maximus', layer: 'Superficial', view: 'Back', x: 0.59, y: 0.485 },
  { id: 'gastrocnemius', layer: 'Superficial', view: 'Back', x: 0.41, y: 0.78 },
  { id: 'infraspinatus', layer: 'Deep', view: 'Back', x: 0.38, y: 0.228 },
  { id: 'vastus-intermedius', layer: 'Deep', view: 'Front', x: 0.62, y: 0.6 },
  { id: 'patella', layer: 'Skeleton', view: 'Front', x: 0.4, y: 0.696 },
  { id: 'sternum', layer: 'Skeleton', view: 'Front', x: 0.5, y: 0.25 },
];

test.use({ hasTouch: true });
test.beforeEach(async ({ page, app }) => {
  await app.signIn();
  await page.goto('/library?tab=anatomy');
  await app.tapButton(/^Anatomy 3D/);
  await expect(page.getByTestId('body-frame')).toBeVisible();
});

function expectScale(page, expectedScale: number) {
  const getScale = () =>
    page
      .getByTestId('body-frame')
      .evaluate((frame) => new DOMMatrix(getComputedStyle(frame).transform).a);
  return expect.poll(getScale).toBe(expectedScale);
}

async function tapFramePoint(page, { x, y }) {
  const box = await page.getByTestId('body-frame').boundingBox();
  await page.touchscreen.tap(box.x + box.width * x, box.y + box.height * y);
}

test('a tap opens each of ten known structures', async ({ page, app }) => {
  await inspectScreen(page, 'anatomy');

  for (const { id, layer, view, ...point } of KNOWN_STRUCTURES) {
    await page.getByRole('tab', { name: layer }).click();
    await page.getByRole('radio', { name: view }).click();
    await tapFramePoint(page, point);

    await expect(page).toHaveURL(`/library/anatomy/${id}`);
    await app.tapButton('Back');
  }
});

test('a drag rotates the body', async ({ page }) => {
  await swipe(page, { x: 100, y: 430 }, { x: 280, y: 430 });

  await expect(page.getByRole('img', { name: /turned (150|165|180|195) degrees/ })).toBeVisible();
});

test('a pinch zooms to 3× and no further', async ({ page }) => {
  await spreadFingers(page, CENTRE, 560);

  await expectScale(page, 3);
});

test('a tap finds the structure under the finger after zooming and panning', async ({
  page,
  app,
}) => {
  await page.getByRole('radio', { name: 'Back' }).click();
  await app.tapButton('Zoom in');
  await app.tapButton('Zoom in');
  await expectScale(page, 3);
  await swipe(page, { x: 195, y: 680 }, { x: 230, y: 200 });
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );

  await tapFramePoint(page, { x: 0.41, y: 0.78 });

  await expect(page).toHaveURL('/library/anatomy/gastrocnemius');
});
