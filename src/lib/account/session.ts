import type { Profile, SessionResponse } from '@plinth/domain/account/profile';
import { createStore } from 'zustand';
import { createApiClient } from '../api/client';
import type { Services } from '../services/types';
import { openPersistedStore } from '../stores/persisted-store';
import { openAccount, type Account } from './open-account';

const TOKEN_KEY = 'session-token';

interface SessionState {
  account: Account | null;
  /** True after the server rejected the token, so that Sign-in can explain why it is shown. */
  hasExpired: boolean;
}

/** Restores the signed-in account, if any, without a network request. */
export async function openSession(services: Services) {
  const store = createStore<SessionState>(() => ({ account: null, hasExpired: false }));
  const [storedToken, storedSignIn] = await Promise.all([
    services.secrets.get(TOKEN_KEY),
    openPersistedStore<{ profile: Profile | null }>(
      { name: 'sign-in', version: 1 },
      { profile: null },
    ),
  ]);

  async function openSessionAccount({ token, profile }: SessionResponse): Promise<Account> {
    const account: Account = await openAccount({
      services,
      token,
      initialProfile: profile,
      onUnauthorized() {
        // A late 401 for a previous token must not end the current session.
        if (store.getState().account === account) void clearSession({ hasExpired: true });
      },
    });
    return account;
  }

  /** Removes the token only. The account's data stays on the device for its next sign-in. */
  async function clearSession({ hasExpired }: { hasExpired: boolean }): Promise<void> {
    const { account } = store.getState();
    await account?.signOutTasks.runTasks();
    // A concurrent call may have cleared the session while the tasks ran.
    if (store.getState().account !== account) return;
    store.setState({ account: null, hasExpired });
    storedSignIn.setState({ profile: null });
    await services.secrets.remove(TOKEN_KEY);
  }

  async function signIn(response: SessionResponse): Promise<void> {
    await services.secrets.set(TOKEN_KEY, response.token);
    storedSignIn.setState({ profile: response.profile });
    const account = await openSessionAccount(response);
    account.profile.setState(response.profile);
    store.setState({ account, hasExpired: false });
  }

  async function signOut(): Promise<void> {
    // Not awaited, so signing out works offline. The unrevoked token then expires on its own.
    store
      .getState()
      .account?.api.post('/auth/sign-out')
      .catch(() => {});
    await clearSession({ hasExpired: false });
  }

  // The iOS keychain outlives an uninstall, so a token can exist without a profile.
  const { profile } = storedSignIn.getState();
  if (storedToken && profile) {
    store.setState({ account: await openSessionAccount({ token: storedToken, profile }) });
  }

  return { ...store, publicApi: createApiClient(services.apiUrl), signIn, signOut };
}

export type Session = Awaited<ReturnType<typeof openSession>>;

const sessionByServices = new WeakMap<Services, Promise<Session>>();

/**
 * Returns the one session of this JavaScript runtime. The screens and the background task must
 * share it, because two copies of a store would overwrite each other's writes.
 */
export function getSharedSession(services: Services): Promise<Session> {
  let session = sessionByServices.get(services);
  if (!session) {
    session = openSession(services);
    sessionByServices.set(services, session);
    session.catch(() => sessionByServices.delete(services));
  }
  return session;
}
