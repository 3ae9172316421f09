import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderRouter, screen } from 'expo-router/testing-library';
import { ServicesContext } from '@/lib/account/context';
import { openSession } from '@/lib/account/session';
import { installInMemoryApi, PROFILE } from './in-memory-api';
import { createInMemoryServices } from './in-memory-services';

/** Renders the whole app at `initialUrl`. Pass `profile: null` for a signed-out user. */
export async function renderApp(initialUrl: string, { profile = PROFILE, responses = {} } = {}) {
  await AsyncStorage.clear();
  installInMemoryApi({ 'GET /profile': profile, ...responses });
  const services = createInMemoryServices();
  if (profile) await (await openSession(services)).signIn({ token: 'test-token', profile });

  renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  return services;
}

export async function expectTextOnScreen(text: string | RegExp) {
  const [element] = await screen.findAllByText(text, {}, { timeout: 10_000 });
  expect(element).toBeOnTheScreen();
}
