import { answerCase } from './support/daily-case';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspect-screen';

const OFFLINE_MESSAGE = "You're offline — try again when connected";
const DOWNLOAD_TIMEOUT_MS = 180_000;
const DOWNLOAD_BUTTON = /^Download \d+\.\d MB$/;

async function getDownloadPercent(page) {
  return Number(
    await page.getByRole('progressbar', { name: 'Download' }).getAttribute('aria-valuenow'),
  );
}

async function pausePartialDownload(page, app) {
  await app.signIn({ isPro: true });
  await page.goto('/settings/offline');
  await app.tapButton(DOWNLOAD_BUTTON);
  await expect.poll(() => getDownloadPercent(page), { intervals: [100] }).toBeGreaterThan(5);
  await app.tapButton('Pause');
}

test('acceptance check 9: offline pack', async ({ page, app }) => {
  test.setTimeout(2 * DOWNLOAD_TIMEOUT_MS);
  await app.signIn({ isPro: true });
  await page.goto('/profile');
  await app.tapButton('Offline settings');
  await app.tapButton(DOWNLOAD_BUTTON);
  await expect(page.getByText('Ready for offline use')).toBeVisible({
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  await inspectScreen(page, 'offline-ready');

  await app.setAirplaneMode(true);

  await test.step('a paid topic opens', async () => {
    await app.relaunch('/topic/stretching');
    await expect(page.getByTestId('reader-block-0')).toContainText('Stretching');
  });
  await test.step('a clinical test opens', async () => {
    await app.relaunch('/library/test/lachman');
    await expect(page.getByText('Positive when')).toBeVisible();
  });
  await test.step('an exercise opens with its picture', async () => {
    await app.relaunch('/library/exercise/glute-bridge');
    await expect(page.getByRole('heading', { name: 'Technique' })).toBeVisible();
    await expect(page.locator('img[src^="blob:"]').first()).not.toHaveJSProperty('naturalWidth', 0);
  });
  await test.step('a game starts', async () => {
    await app.relaunch('/game/flashcards');
    await expect(page.getByTestId('question-prompt')).toBeVisible();
  });
  await test.step('the daily case can be answered', async () => {
    await app.relaunch('/daily-case');
    await answerCase(page);
  });
  await test.step('AI screens show the offline message', async () => {
    const offlineMessage = page.getByText(OFFLINE_MESSAGE).filter({ visible: true });
    await app.tapButton(/^Ask AI/);
    await expect(offlineMessage).toBeVisible();
    await app.relaunch('/simulator');
    await expect(offlineMessage).toBeVisible();
    await app.relaunch('/consultation');
    await expect(offlineMessage).toBeVisible();
  });
});

test('a paused download resumes from its progress after a relaunch', async ({ page, app }) => {
  await pausePartialDownload(page, app);
  await inspectScreen(page, 'offline-paused');
  const pausedPercent = await getDownloadPercent(page);
  await app.relaunch('/settings/offline');
  // File requests stay pending, so the progress shown comes from the device alone.
  await page.route('**/pack/files/**', () => {});

  await app.tapButton('Resume');

  expect(await getDownloadPercent(page)).toBeGreaterThanOrEqual(pausedPercent);
});

test('removing a download offers it again', async ({ page, app }) => {
  await pausePartialDownload(page, app);

  await app.tapButton('Remove download');
  await app.tapButton('Remove');

  await expect(page.getByRole('button', { name: DOWNLOAD_BUTTON })).toBeVisible();
});

test('a full disk stops the download with a clear message', async ({ page, app }) => {
  await app.signIn({ isPro: true });
  await page.goto('/settings/offline');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota is exceeded', 'QuotaExceededError');
    };
  });

  await app.tapButton(DOWNLOAD_BUTTON);

  await expect(page.getByRole('alert')).toContainText('Free up some space');
  await inspectScreen(page, 'offline-full-disk');
});

test('background sync runs 12 hours after its toggle is turned on', async ({ page, app }) => {
  await app.signIn({ isPro: true });
  await page.clock.install();
  await page.goto('/settings/offline');
  await page.getByRole('switch', { name: 'Background sync' }).check();

  await page.clock.fastForward('12:00:01');

  await expect(page.getByText(/^Last run/)).toBeVisible();
  await inspectScreen(page, 'offline-background-sync');
});

test('a free user can download after buying Pro from Offline settings', async ({ page, app }) => {
  await app.signIn();
  await page.goto('/settings/offline');
  await expect(page.getByText('The full download is part of Pro')).toBeVisible();
  await inspectScreen(page, 'offline-free');

  await app.tapButton('See Plinth Pro');
  await app.tapButton('Buy Pro');
  await app.tapButton('Offline settings');

  await expect(page.getByRole('button', { name: DOWNLOAD_BUTTON })).toBeVisible();
});

test('a free user offline is told that an unopened topic is not on the phone', async ({
  page,
  app,
}) => {
  await app.signIn();
  await page.goto('/profile');
  await expect(page.getByRole('heading', { name: 'Theme' })).toBeVisible();
  await app.waitForInstalledFile('catalogue.json');
  await app.setAirplaneMode(true);

  await app.relaunch('/topic/inflammation');

  await expect(page.getByText('This topic is not on your phone yet')).toBeVisible();
});
