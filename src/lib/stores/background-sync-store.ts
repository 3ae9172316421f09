import { openPersistedStore } from './persisted-store';

interface BackgroundSyncState {
  isEnabled: boolean;
  lastStartedAt: string | null;
}

export function openBackgroundSyncStore(prefix: string) {
  return openPersistedStore<BackgroundSyncState>(
    { name: `${prefix}/background-sync`, version: 1 },
    { isEnabled: false, lastStartedAt: null },
  );
}
