import type { Page } from '@playwright/test';

type Point = { x: number; y: number };

const STEP_COUNT = 10;

/** Drags one finger from `start` to `end`. */
export async function swipe(page: Page, start: Point, end: Point) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    const x = start.x + ((end.x - start.x) * step) / STEP_COUNT;
    const y = start.y + ((end.y - start.y) * step) / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
