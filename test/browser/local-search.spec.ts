import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspect-screen';

test.beforeEach(({ app }) => app.signIn());

test('acceptance check 12: offline search fallback', async ({ page, app }) => {
  await page.goto('/');
  await expect(page.getByText('Your first topic')).toBeVisible();
  await app.setAirplaneMode(true);
  await app.relaunch();

  await app.tapButton('Search or ask a question');
  await page.getByRole('searchbox').fill('shoulder pain');

  await expect(page.getByText('Rotator cuff-related shoulder pain', { exact: true })).toBeVisible();
  await expect(page.getByText(/Search by meaning is unavailable/)).toBeVisible();
  await inspectScreen(page, 'search-offline');
});

test('opens the entry that a misspelt name means', async ({ page, app }) => {
  await page.goto('/library');
  await app.tapButton('Search Plinth');
  await inspectScreen(page, 'search-empty');

  await page.getByRole('searchbox').pressSequentially('lachmann');
  await app.tapButton(/Lachman test/);

  await expect(page.getByRole('heading', { name: 'Lachman test' })).toBeVisible();
});

test('carries a search that a Library tab cannot answer to the Search screen', async ({
  page,
  app,
}) => {
  await page.goto('/library?tab=scales');
  await page.getByRole('searchbox').fill('Oswestry');

  await app.tapButton('Search everything');

  await expect(page.getByRole('button', { name: /Oswestry Disability Index/ })).toBeVisible();
});

test('narrows the results to one type', async ({ page }) => {
  await page.goto('/search?q=hamstring');

  await page.getByRole('radio', { name: /^Anatomy/ }).click();

  await expect(page.getByTestId('search-result').first()).toBeVisible();
  await expect(page.getByTestId('search-result').filter({ hasNotText: /^Anatomy/ })).toHaveCount(0);
  await inspectScreen(page, 'search-results');
});

test('shows the summary of an entry whose details are not on the device offline', async ({
  page,
  app,
}) => {
  await page.goto('/search?q=Lachman');
  await expect(page.getByText('Lachman test', { exact: true })).toBeVisible();
  await app.setAirplaneMode(true);

  await app.relaunch('/library/test/lachman');

  await expect(page.getByText(/^Anterior tibial glide/)).toBeVisible();
  await expect(page.getByText("You're offline — try again when connected")).toBeVisible();
});
