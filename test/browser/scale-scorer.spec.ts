import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspect-screen';

function getItem(page: Page, itemIndex: number) {
  return page.getByTestId(`scale-item-${itemIndex}`);
}

function selectOption(page: Page, itemIndex: number, optionIndex: number) {
  return getItem(page, itemIndex).getByRole('radio').nth(optionIndex).click();
}

function selectPoints(page: Page, itemIndex: number, points: number) {
  return getItem(page, itemIndex).getByText(String(points), { exact: true }).click();
}

test.beforeEach(({ app }) => app.signIn());

test('acceptance check 5: scale scoring', async ({ page, app }) => {
  await page.goto('/library/scale/gcs');
  await app.tapButton('Score this scale');

  await selectPoints(page, 0, 2);
  await selectPoints(page, 1, 1);
  await expect(page.getByText('2 of 3 answered')).toBeVisible();
  await expect(page.getByText(/^Total/)).toHaveCount(0);
  await inspectScreen(page, 'scorer-items');

  await selectPoints(page, 2, 3);
  await app.tapButton('See result');
  await expect(page.getByTestId('scale-total')).toHaveText('6');
  await expect(page.getByTestId('scale-band')).toHaveText('Severe range for head injury');
  await inspectScreen(page, 'scorer-result');
});

test('treats an untouched slider as unanswered, and zero as an answer', async ({ page, app }) => {
  await page.goto('/scorer/nprs');
  await expect(page.getByText('0 of 1 answered')).toBeVisible();

  await app.tapButton('Decrease Intensity of pain');

  await expect(page.getByTestId('scale-total')).toHaveText('0');
  await inspectScreen(page, 'scorer-slider');
});

test('scrolls to the first unanswered item', async ({ page, app }) => {
  await page.goto('/scorer/berg');
  for (const itemIndex of [0, 1, 13]) await selectOption(page, itemIndex, 0);

  await app.tapButton('First missing');

  await expect(getItem(page, 2).getByText('Not answered')).toBeInViewport();
});

test('shows the alert of PHQ-9 item 9 beside a minimal total', async ({ page, app }) => {
  await page.goto('/scorer/phq-9');

  for (let itemIndex = 0; itemIndex < 8; itemIndex += 1) await selectOption(page, itemIndex, 0);
  await selectOption(page, 8, 1);
  await app.tapButton('See result');

  await expect(page.getByTestId('scale-band')).toHaveText(/^Minimal/);
  await expect(page.getByTestId('scale-result').getByRole('alert')).toContainText('suicide risk');
  await inspectScreen(page, 'scorer-alert');
});

test('shows a negative total', async ({ page }) => {
  await page.goto('/scorer/rass');

  await page.getByText('−1', { exact: true }).click();

  await expect(page.getByTestId('scale-total')).toHaveText('−1');
  await expect(page.getByTestId('scale-band')).toHaveText('Drowsy');
});

test('asks before leaving an unfinished scale', async ({ page, app }) => {
  await page.goto('/library/scale/gcs');
  await app.tapButton('Score this scale');
  await selectOption(page, 0, 0);

  await app.tapButton('Back');
  await app.tapButton('Discard changes');

  await expect(page.getByRole('button', { name: 'Score this scale' })).toBeVisible();
});
