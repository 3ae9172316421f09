import { expect, type Page } from '@playwright/test';
import { getDate, ROTATION } from '../../support/daily-case';

/** Sets the device's clock to noon UTC, `dayOffset` days after the server's date. */
export function setDeviceDate(page: Page, dayOffset: number) {
  return page.clock.setSystemTime(`${getDate(dayOffset)}T12:00:00Z`);
}

/** Submits the correct answer to the case on screen, and returns that case. */
export async function answerCase(page: Page) {
  const title = await page.getByTestId('case-title').innerText();
  const shownCase = ROTATION.find((entry) => entry.title === title);
  await page.getByRole('radio').nth(shownCase.correctIndex).click();
  await page.getByRole('button', { name: 'Submit answer' }).click();
  await expect(page.getByTestId('case-verdict')).toBeVisible();
  return shownCase;
}
