import { expect, type Page } from '@playwright/test';
import type { TestServer } from '../../support/test-server';

/** Runs in the page and reads the storage of dev/stand-ins/browser-files.ts. */
async function readContentIndex() {
  const getResult = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const accountId = JSON.parse(localStorage.getItem('sign-in')).state.profile.id;
  const database = await getResult(indexedDB.open('plinth'));
  const files = database.transaction('files').objectStore('files');
  return new TextDecoder().decode(
    await getResult(files.get(`accounts/${accountId}/content/index.json`)),
  );
}

/** Performs what a user does to the phone itself: launching, killing and airplane mode. */
export function createAppDriver(page: Page, server: TestServer) {
  const apiPattern = `${server.url}/**`;

  /** Stores a session for a new user, without going through the Sign-in screen. */
  async function signIn(options?: Parameters<TestServer['createUser']>[0]) {
    const user = await server.createUser(options);
    const { body: profile } = await user.request('GET', '/profile');
    await kill();
    await page.evaluate(
      ([token, signInJson]) => {
        localStorage.setItem('secret/session-token', token);
        localStorage.setItem('sign-in', signInJson);
      },
      [user.token, JSON.stringify({ state: { profile }, version: 1 })],
    );
    return user;
  }

  /** Stops the app without a background event, on a page of the same origin. */
  async function kill() {
    await page.evaluate(() =>
      addEventListener('visibilitychange', (event) => event.stopImmediatePropagation(), true),
    );
    await page.goto('/metadata.json');
  }

  async function relaunch(path = '/') {
    await kill();
    await page.goto(path);
  }

  /** Blocks the API and reports no connection. The bundle still loads, as it does on a phone. */
  async function setAirplaneMode(isEnabled: boolean) {
    if (isEnabled) await page.route(apiPattern, (route) => route.abort('internetdisconnected'));
    else await page.unroute(apiPattern);

    function reportConnection(isOnline: boolean) {
      Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
      navigator.connection.dispatchEvent(new Event('change'));
    }
    await page.addInitScript(reportConnection, !isEnabled);
    await page.evaluate(reportConnection, !isEnabled);
  }

  /** Taps the visible button whose accessible name is `name`. */
  function tapButton(name: string | RegExp) {
    return page.getByRole('button', { name, exact: true }).click();
  }

  /** Waits until the content index on the device lists `pathOrHash`. */
  async function waitForInstalledFile(pathOrHash: string) {
    await expect
      .poll(() => page.evaluate(readContentIndex), { timeout: 30_000 })
      .toContain(pathOrHash);
  }

  return { waitForInstalledFile, signIn, kill, relaunch, setAirplaneMode, tapButton };
}
