import { expect, type Page } from '@playwright/test';

/** One line of body text at the smallest font size. */
export const LINE_HEIGHT_PX = 22;

/** Returns the block at the top of the visible Reader, and how much of it is scrolled away. */
export function getTopBlock(page: Page) {
  return getReaderList(page).evaluate((list) => {
    const listTop = list.getBoundingClientRect().top;
    for (const block of list.querySelectorAll<HTMLElement>('[data-testid^="reader-block-"]')) {
      const { top, bottom, height } = block.getBoundingClientRect();
      if (top <= listTop + 2 && bottom > listTop + 2) {
        const index = Number(block.dataset.testid.replace('reader-block-', ''));
        return { index, text: block.innerText, hiddenPx: listTop - top, height };
      }
    }
    return null;
  });
}

export function getReaderList(page: Page) {
  return page.getByTestId('reader-list').filter({ visible: true });
}

/** Waits until the top block has not moved for longer than the Reader's idle delay. */
export async function waitForStablePosition(page: Page) {
  let topBlock;
  await expect(async () => {
    topBlock = await getTopBlock(page);
    // A page timer, so it cannot fire before the Reader's own timers on a busy machine.
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 400))),
    );
    expect(topBlock).not.toBeNull();
    expect(await getTopBlock(page)).toEqual(topBlock);
  }).toPass({ timeout: 20_000 });
  return topBlock;
}

export async function scrollToFraction(page: Page, fraction: number) {
  await getReaderList(page).locator('[data-testid^="reader-block-"]').first().waitFor();
  await getReaderList(page).evaluate((list, value) => {
    list.scrollTop = (list.scrollHeight - list.clientHeight) * value;
  }, fraction);
  return waitForStablePosition(page);
}

export async function scrollToEnd(page: Page) {
  // The content height is an estimate until the last blocks are measured.
  await expect(async () => {
    await scrollToFraction(page, 1);
    await expect(page.getByText('Finished', { exact: true })).toBeVisible({ timeout: 100 });
  }).toPass({ timeout: 30_000 });
}

export async function expectSamePosition(page: Page, expected) {
  const actual = await waitForStablePosition(page);
  expect(actual.text).toBe(expected.text);
  expect(Math.abs(actual.hiddenPx - expected.hiddenPx)).toBeLessThan(LINE_HEIGHT_PX);
}

export async function setLargestText(app) {
  await app.tapButton('Text settings');
  for (let step = 0; step < 3; step += 1) await app.tapButton('Larger text');
  await app.tapButton('Close');
}

export async function scrollByDistance(page: Page, distancePx: number) {
  await getReaderList(page).evaluate((list, value) => (list.scrollTop += value), distancePx);
  return waitForStablePosition(page);
}
