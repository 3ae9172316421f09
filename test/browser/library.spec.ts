import type { Page } from '@playwright/test';
import { readBuiltCatalogue } from '../support/built-pack';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspect-screen';
import { expectSamePosition, waitForStablePosition } from './support/reader';

const exercises = readBuiltCatalogue().library.filter(
  ({ type, isStretch }) => type === 'exercise' && !isStretch,
);

async function selectFilter(page: Page, facet: string, option: string) {
  await page.getByRole('button', { name: `${facet}:` }).click();
  await page.getByRole('radio', { name: option }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

test.beforeEach(({ app }) => app.signIn());

test('filters the tests by region', async ({ page }) => {
  await page.goto('/library');
  await expect(page.getByText('Adson test')).toBeVisible();
  await inspectScreen(page, 'library-tests');

  await selectFilter(page, 'Region', 'Knee');

  await expect(page.getByText('Lachman test')).toBeVisible();
  await expect(page.getByText('Adson test')).toBeHidden();
});

test('filters the exercises by region, difficulty and the proprioceptive flag', async ({
  page,
}) => {
  const expectedExercises = exercises.filter(
    ({ regions, difficulty, proprioceptive }) =>
      regions.includes('knee') && difficulty === 2 && proprioceptive,
  );
  await page.goto('/library');
  await page.getByRole('tab', { name: 'Exercises' }).click();

  await selectFilter(page, 'Region', 'Knee');
  await selectFilter(page, 'Difficulty', 'Medium');
  await page.getByRole('checkbox', { name: 'Proprioceptive' }).click();

  await expect(page.getByTestId('entry-count')).toHaveText(`${expectedExercises.length} exercises`);
  await expect(page.getByText(expectedExercises[0].title, { exact: true })).toBeVisible();
  await inspectScreen(page, 'library-exercises');
});

test('offers to clear filters that match nothing', async ({ page, app }) => {
  await page.goto('/library?tab=scales');
  await selectFilter(page, 'Region', 'Knee');
  await selectFilter(page, 'Category', 'Intensive care');
  await inspectScreen(page, 'library-no-matches');

  await app.tapButton('Clear filters');

  await expect(page.getByTestId('entry-count')).toHaveText('48 scales');
});

test('mounts only the exercise rows near the screen', async ({ page }) => {
  await page.goto('/library?tab=exercises');

  await expect(async () => {
    await page.getByTestId('library-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByText(exercises.at(-1).title, { exact: true })).toBeInViewport({
      timeout: 500,
    });
  }).toPass();

  expect(await page.getByTestId('entry-row').count()).toBeLessThan(25);
});

test('lists the stretches by region with time and repetitions', async ({ page }) => {
  await page.goto('/library?tab=stretches');

  await expect(getHeading(page, 'Neck')).toBeVisible();
  await expect(page.getByTestId('entry-row').first()).toContainText(/Hold \d+ s · \d+ rep/);
  await inspectScreen(page, 'library-stretches');
});

test('lists the anatomy with thumbnails', async ({ page }) => {
  await page.goto('/library?tab=anatomy');

  await expect(page.getByTestId('entry-row').first().locator('img')).toHaveJSProperty(
    'naturalWidth',
    800,
  );
  await inspectScreen(page, 'library-anatomy');
});

test('counts the entries of each filter option', async ({ page, app }) => {
  await page.goto('/library?tab=scales');

  await app.tapButton('Category: any');

  await expect(page.getByRole('radio', { name: 'Any 48' })).toBeChecked();
  await inspectScreen(page, 'library-filter-sheet');
});

test('browses the glossary by letter', async ({ page }) => {
  await page.goto('/library?tab=glossary');
  await expect(page.getByText('Abduction')).toBeVisible();
  await inspectScreen(page, 'library-glossary');

  await page.getByRole('checkbox', { name: 'Q', exact: true }).click();

  await expect(page.getByTestId('entry-title')).toHaveText(['Q angle']);
});

test('searches the glossary with an American spelling', async ({ page }) => {
  await page.goto('/library?tab=glossary');

  await page.getByRole('searchbox').pressSequentially('hematoma');

  await expect(page.getByText('Haematoma', { exact: true })).toBeInViewport();
});

for (const [path, expectedText] of [
  ['test/lachman', 'Positive when'],
  ['scale/lysholm', 'The patient fills in the official form'],
  ['pathology/cauda-equina-syndrome', 'Differential diagnosis'],
  ['anatomy/supraspinatus', 'Innervation'],
  ['exercise/glute-bridge', 'Technique'],
  ['glossary/spasticity', 'In the Summaries'],
]) {
  test(`shows ${path} to a free user, with the ad slot`, async ({ page }) => {
    await page.goto(`/library/${path}`);

    await expect(page.getByText(expectedText)).toBeVisible();
    await expect(page.getByTestId('ad-slot').filter({ visible: true })).toBeVisible();
    await inspectScreen(page, `entry-${path.split('/')[0]}`);
  });
}

test('links a test and its pathology both ways', async ({ page, app }) => {
  await page.goto('/library/test/lachman');

  await app.tapButton(/^Anterior cruciate ligament rupture/);
  await expect(page.getByText(/needs prompt medical review/)).toBeVisible();
  await page.getByRole('button', { name: /^Lachman test/ }).scrollIntoViewIfNeeded();
  await inspectScreen(page, 'entry-links');
  await app.tapButton(/^Lachman test/);

  await expect(getHeading(page, 'Lachman test')).toBeVisible();
});

test("says that a pathology's exercises follow diagnosis and clearance", async ({ page }) => {
  await page.goto('/library/pathology/acl-rupture');

  const caption = page.getByText('after diagnosis, and after medical clearance');
  await expect(caption).toBeVisible();
  await caption.scrollIntoViewIfNeeded();
  await inspectScreen(page, 'pathology-exercises');
});

test('leads from a symptom to the other pathologies that share it', async ({ page, app }) => {
  await page.goto('/library/pathology/acl-rupture');

  await app.tapButton(/giving way Also in/);

  await expect(getHeading(page, 'Seen in')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Knee osteoarthritis/ })).toBeVisible();
  await inspectScreen(page, 'symptom');
});

test('reopens a starred entry from the Saved screen', async ({ page, app }) => {
  await page.goto('/library/scale/berg');
  await app.tapButton('Add to favourites');

  await app.relaunch('/saved');
  await app.tapButton(/^Berg Balance Scale/);

  await expect(getHeading(page, 'Berg Balance Scale')).toBeVisible();
});

test.describe('a Library link in the Reader', () => {
  test.beforeEach(async ({ page, app }) => {
    await page.goto('/topic/forces-torque-and-levers');
    await app.tapButton(/^Find/);
    await page.getByRole('searchbox').fill('deltoid');
  });

  test('opens a preview without moving the page', async ({ page, app }) => {
    const link = page.getByRole('link', { name: 'deltoid' });
    await expect(link).toBeInViewport();
    const position = await waitForStablePosition(page);

    await link.click();
    await expect(page.getByRole('dialog')).toContainText('Axillary nerve');
    await app.tapButton('Close');

    await expectSamePosition(page, position);
  });

  test('leads from the preview to the full entry', async ({ page, app }) => {
    await page.getByRole('link', { name: 'deltoid' }).click();
    await expect(page.getByText('Axillary nerve')).toBeInViewport();
    await inspectScreen(page, 'reader-preview');

    await app.tapButton('Open full entry');

    await expect(getHeading(page, 'Clinical relevance')).toBeVisible();
  });
});
