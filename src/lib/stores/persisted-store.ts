import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';
import { SAVE_FAILED_MESSAGE } from '@/constants/messages';
import { showToast } from '../toast';

const storage = {
  getItem: (key: string) => AsyncStorage.getItem(key),
  removeItem: (key: string) => AsyncStorage.removeItem(key),
  // The state stays in memory after a failure, and the next change writes all of it again.
  setItem: (key: string, value: string) =>
    AsyncStorage.setItem(key, value).catch(() => showToast(SAVE_FAILED_MESSAGE)),
};

/** The prefix of an account's async-storage keys and of its `Files` paths. */
export function getAccountPrefix(accountId: string): string {
  return `accounts/${accountId}`;
}

/**
 * Resolves once the stored state is loaded, and rejects when it cannot be read, so that
 * `initialState` never overwrites it. Raising `version` requires a `migrate` function.
 */
export function openPersistedStore<State extends object>(
  options: Pick<PersistOptions<State>, 'name' | 'migrate'> & { version: number },
  initialState: State,
): Promise<StoreApi<State>> {
  return new Promise((resolve, reject) => {
    const store: StoreApi<State> = createStore<State>()(
      persist(() => initialState, {
        ...options,
        storage: createJSONStorage(() => storage),
        onRehydrateStorage: () => (_state, error) => (error ? reject(error) : resolve(store)),
      }),
    );
  });
}
