import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspect-screen';

test('answers a question in lay words', async ({ page, app }) => {
  await app.signIn();
  await page.goto('/search');

  await page.getByRole('searchbox').fill('why am I so achy two days after the gym');

  await expect(
    page
      .getByTestId('search-result')
      .filter({ hasText: /Delayed.onset muscle soreness/ })
      .first(),
  ).toBeInViewport();
  await inspectScreen(page, 'search-by-meaning');
});

test('opens a topic at the passage that matched', async ({ page, app }) => {
  const user = await app.signIn({ isPro: true });
  const query = encodeURIComponent('what slows down the mending of a broken bone');
  const { results } = (await user.request('GET', `/search?q=${query}`)).body;
  const { id, headingId, snippet } = results.find((result) => result.headingId);
  const { blocks } = (await user.request('GET', `/pack/files/topics/${id}.json`)).body;
  const headingIndex = blocks.findIndex((block) => block.headingId === headingId);

  await page.goto(`/search?q=${query}`);
  await page.getByTestId('search-result').filter({ hasText: snippet }).click();

  await expect(page.getByTestId(`reader-block-${headingIndex}`)).toBeInViewport();
});

test('falls back to the text match when the request fails', async ({ page, app, server }) => {
  await app.signIn();
  await page.route(`${server.url}/search*`, (route) => route.abort());

  await page.goto('/search?q=Lachman');

  await expect(page.getByText(/Search by meaning is unavailable/)).toBeVisible();
  await expect(page.getByText('Lachman test', { exact: true })).toBeVisible();
});
