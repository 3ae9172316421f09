import type { Page } from '@playwright/test';

type Point = { x: number; y: number };

const STEP_COUNT = 10;

/** Moves one finger along each `[start, end]` path, all at the same time. */
async function moveFingers(page: Page, paths: [Point, Point][]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const touchPoints = paths.map(([start, end], id) => ({
      id,
      x: start.x + ((end.x - start.x) * step) / STEP_COUNT,
      y: start.y + ((end.y - start.y) * step) / STEP_COUNT,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Drags one finger from `start` to `end`. */
export function swipe(page: Page, start: Point, end: Point) {
  return moveFingers(page, [[start, end]]);
}

/** Spreads two fingers vertically about `centre`, from 40 px apart to `endDistance`. */
export function spreadFingers(page: Page, { x, y }: Point, endDistance: number) {
  return moveFingers(
    page,
    [-1, 1].map((sign) => [
      { x, y: y + sign * 20 },
      { x, y: y + (sign * endDistance) / 2 },
    ]),
  );
}
