import { readFile } from 'node:fs/promises';
import { takeCode } from '../support/codes';
import { PASSWORD } from '../support/test-server';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspect-screen';

/** Runs in the page. Returns all of web storage and the path of every stored file. */
async function dumpDeviceStorage() {
  const getResult = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const database = await getResult(indexedDB.open('plinth'));
  const paths = await getResult(database.transaction('files').objectStore('files').getAllKeys());
  return JSON.stringify([localStorage, paths]);
}

test('saves the display name, role and interests', async ({ page, app }) => {
  const displayName = 'A second-year student with a long name';
  const user = await app.signIn();
  await page.goto('/profile');
  await app.tapButton(/^Edit profile/);
  await page.getByLabel('Display name').fill(displayName);
  await page.getByRole('radio', { name: /^Professional/ }).click();
  await page.getByRole('checkbox', { name: 'Knee' }).click();
  await inspectScreen(page, 'edit-profile');

  await app.tapButton('Save');

  await expect(page.getByRole('heading', { name: displayName })).toBeVisible();
  expect((await user.request('GET', '/profile')).body).toMatchObject({
    displayName,
    role: 'pro_user',
    interests: ['biomechanics', 'knee'],
  });
  await inspectScreen(page, 'profile');
});

test('asks before discarding an edited profile', async ({ page, app }) => {
  await app.signIn();
  await page.goto('/settings/profile');
  await page.getByLabel('Display name').fill('Another name');

  await app.tapButton('Back');

  await expect(page.getByRole('heading', { name: 'Leave without saving?' })).toBeVisible();
});

test('keeps the chosen theme after a relaunch', async ({ page, app }) => {
  await app.signIn();
  await page.goto('/profile');
  await page.getByRole('tab', { name: 'Dark' }).click();

  await app.relaunch('/profile');

  await expect(page.getByRole('heading', { name: 'Profile' })).toHaveCSS(
    'color',
    'rgb(230, 240, 246)',
  );
});

test('About says that the content is model-written', async ({ page, app }) => {
  await app.signIn();

  await page.goto('/settings/about');

  await expect(page.getByText('model-written and has not yet been reviewed')).toBeVisible();
  await inspectScreen(page, 'about');
});

test('changes the password', async ({ page, app, server }) => {
  const { email } = await app.signIn();
  await page.goto('/settings/password');
  await page.getByLabel('Current password').fill(PASSWORD);
  await page.getByLabel('New password').fill('another password');
  await inspectScreen(page, 'change-password');

  await app.tapButton('Save password');

  await expect(page.getByText('Password changed')).toBeVisible();
  const { status } = await server.request('POST', '/auth/sign-in', {
    email,
    password: 'another password',
  });
  expect(status).toBe(200);
});

test('signs in with an emailed code', async ({ page, app, server }) => {
  const { email } = await server.createUser();
  await page.goto('/sign-in-code');
  await page.getByLabel('Email').fill(email);
  await app.tapButton('Send me a code');

  await page.getByLabel('Code').fill(await takeCode(server, email));
  await app.tapButton('Sign in');

  await expect(page.getByTestId('start-reading')).toBeVisible();
});

test('signs in by SMS to a number confirmed in Profile', async ({ page, app, server }) => {
  const { email } = await app.signIn();
  await page.goto('/profile');
  await app.tapButton(/^Phone number/);
  await page.getByLabel('Mobile number').fill('+44 7700 900123');
  await page.getByLabel('Your password').fill(PASSWORD);
  await inspectScreen(page, 'phone-number');
  await app.tapButton('Text me a code');
  await page.getByLabel('Code').fill(await takeCode(server, '+447700900123'));
  await app.tapButton('Confirm number');
  await expect(page.getByText('is confirmed')).toBeVisible();
  await app.tapButton('Back');
  await app.tapButton('Sign out');

  await app.tapButton('Use a one-time code');
  await page.getByRole('tab', { name: 'By text' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await inspectScreen(page, 'sign-in-code');
  await app.tapButton('Send me a code');
  await page.getByLabel('Code').fill(await takeCode(server, '+447700900123'));
  await app.tapButton('Sign in');

  await expect(page.getByTestId('start-reading')).toBeVisible();
});

test('exports the data of the server and of the device in one file', async ({ page, app }) => {
  const { email } = await app.signIn();
  await page.goto('/topic/forces-torque-and-levers');
  await app.tapButton('Add to favourites');
  await page.goto('/settings/export');
  await page.getByLabel('Your password').fill(PASSWORD);
  await inspectScreen(page, 'export-data');

  const [download] = await Promise.all([page.waitForEvent('download'), app.tapButton('Export')]);

  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    server: { users: [{ email }] },
    device: {
      stores: { favourites: { state: { favourites: [{ itemId: 'forces-torque-and-levers' }] } } },
    },
  });
});

test('deletes the account from the server and the device', async ({ page, app, server }) => {
  const { id } = await app.signIn();
  await page.goto('/');
  await expect(page.getByTestId('start-reading')).toBeVisible();
  await app.tapButton('Profile');
  await app.tapButton('Delete my account');
  await page.getByLabel('Your password').fill(PASSWORD);
  await inspectScreen(page, 'delete-account');

  await app.tapButton('Delete everything');

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page).toHaveURL('/sign-in');
  expect((await server.database.query('SELECT FROM users WHERE id = $1', [id])).rowCount).toBe(0);
  expect(await page.evaluate(dumpDeviceStorage)).not.toContain(id);
});
