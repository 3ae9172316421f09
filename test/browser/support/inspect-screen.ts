import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { PHONE_VIEWPORT } from '../../support/chromium';

const SMALL_VIEWPORT = { width: 320, height: 640 };
const GAP_PX = 16;
const VARIANTS = [
  { viewport: SMALL_VIEWPORT, colorScheme: 'light' },
  { viewport: SMALL_VIEWPORT, colorScheme: 'dark' },
  { viewport: PHONE_VIEWPORT, colorScheme: 'dark' },
  { viewport: PHONE_VIEWPORT, colorScheme: 'light' },
] as const;

async function saveScreenshots(page: Page, outputFile: string) {
  const layers = [];
  let left = 0;
  for (const { viewport, colorScheme } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(600);
    layers.push({ input: await page.screenshot(), left, top: 0 });
    left += viewport.width + GAP_PX;
  }
  await sharp({
    create: { width: left, height: PHONE_VIEWPORT.height, channels: 3, background: '#888' },
  })
    .composite(layers)
    .toFile(outputFile);
}

/**
 * Asserts that axe finds nothing serious on the current screen. With SCREENSHOT_DIRECTORY set, it
 * also saves `<name>.png`, which shows the screen at 320 and 390 wide, light and dark.
 */
export async function inspectScreen(page: Page, name: string) {
  const directory = process.env.SCREENSHOT_DIRECTORY;
  if (directory) await saveScreenshots(page, path.join(directory, `${name}.png`));

  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}
