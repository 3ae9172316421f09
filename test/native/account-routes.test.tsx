import { fireEvent, screen } from 'expo-router/testing-library';
import { PROFILE } from './support/in-memory-api';
import { expectTextOnScreen, renderApp } from './support/render-app';

const PRO_PROFILE = { ...PROFILE, isPro: true };

test.each([
  ['/settings/profile', 'Neuroanatomy'],
  ['/settings/password', 'Save password'],
  ['/settings/phone', 'Text me a code'],
  ['/settings/export', /One JSON file/],
  ['/settings/delete', 'This cannot be undone.'],
  ['/settings/about', /model-written/],
  ['/settings/offline', 'The full download is part of Pro'],
])('%s renders for a free user', async (url, expectedText) => {
  await renderApp(url);

  await expectTextOnScreen(expectedText);
});

test('/settings/offline shows a Pro user the size of the pack', async () => {
  await renderApp('/settings/offline', { profile: PRO_PROFILE });

  await expectTextOnScreen(/^Download \d+\.\d MB$/);
});

test('the background sync toggle schedules the task at a 12-hour interval', async () => {
  const services = await renderApp('/settings/offline', { profile: PRO_PROFILE });
  await expectTextOnScreen('Background sync');

  fireEvent(screen.getByLabelText('Background sync'), 'valueChange', true);

  expect(services.backgroundSync.schedule.mock.calls).toEqual([[720]]);
});

test('/sign-in-code offers SMS when the server lists that channel', async () => {
  const responses = { 'GET /auth/code/channels': { channels: ['email', 'sms'] } };
  await renderApp('/sign-in-code', { profile: null, responses });

  await expectTextOnScreen('By text');
});
