import { PROFILE } from './support/in-memory-api';
import { expectTextOnScreen, renderApp } from './support/render-app';

test.each([
  ['/sign-in', 'Forgot your password?'],
  ['/sign-up', 'Create your account'],
  ['/reset-password', 'Send me a code'],
])('%s renders for a signed-out user', async (url, expectedText) => {
  await renderApp(url, { profile: null });

  await expectTextOnScreen(expectedText);
});

test('/onboarding renders for a user without a role', async () => {
  await renderApp('/onboarding', { profile: { ...PROFILE, role: null } });

  await expectTextOnScreen('Neuroanatomy');
});

test.each([
  ['/', 'Your first topic'],
  ['/summaries', 'Human Anatomy'],
  ['/topic/forces-torque-and-levers', /Muscles can only pull/],
  ['/topic/stretching', /is part of Pro/],
  ['/quiz/forces-torque-and-levers', 'Multiple choice'],
  ['/exam-points/biomechanics', 'Likely on the exam'],
  ['/saved', 'No favourites yet'],
  ['/paywall', /Purchases are not available yet/],
  ['/profile', 'student@example.com'],
  ['/no-such-page', 'There is nothing here'],
])('%s renders for a signed-in user', async (url, expectedText) => {
  await renderApp(url);

  await expectTextOnScreen(expectedText);
});
