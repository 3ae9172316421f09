import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.signIn());

test('acceptance check 3: paid topic locked', async ({ page, app }) => {
  await page.goto('/summaries');
  await expect(page.getByTestId('ad-slot')).toBeVisible();
  await app.tapButton(/^Human Anatomy/);

  await app.tapButton(/^Bones and their classification, locked/);
  await expect(page.getByRole('heading', { name: 'Plinth Pro' })).toBeVisible();
  await app.tapButton('Buy Pro');

  await expect(page.getByTestId('reader-block-0')).toContainText('Bones and their classification');
  await app.tapButton('Back');
  await expect(page.getByTestId('summaries-list')).toBeVisible();
  await expect(page.getByTestId('ad-slot')).toHaveCount(0);
});

const MESSAGE_BY_OUTCOME = {
  cancel: 'Purchase cancelled',
  fail: 'The store could not complete that',
};

for (const [outcome, message] of Object.entries(MESSAGE_BY_OUTCOME)) {
  test(`explains a purchase with the outcome "${outcome}"`, async ({ page, app }) => {
    await page.evaluate((value) => localStorage.setItem('local-billing/outcome', value), outcome);
    await page.goto('/paywall');

    await app.tapButton('Buy Pro');

    await expect(page.getByText(message)).toBeVisible();
  });
}

test('says so when there is no purchase to restore', async ({ page, app }) => {
  await page.goto('/paywall');

  await app.tapButton('Restore purchase');

  await expect(page.getByText('no active subscription')).toBeVisible();
});

test('a purchase made while the server is unreachable activates on reconnection', async ({
  page,
  app,
}) => {
  await page.goto('/paywall');
  await app.setAirplaneMode(true);
  await app.tapButton('Buy Pro');
  await expect(page.getByText('Your purchase went through')).toBeVisible();

  await app.setAirplaneMode(false);

  await expect(page.getByText('Pro is active')).toBeVisible();
});
