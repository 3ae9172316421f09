import type { Profile } from '@plinth/domain/account/profile';
import { createApiClient } from '../api/client';
import { createQueryClient } from '../api/query-client';
import { createContentStore } from '../content/content-store';
import { openOfflinePack } from '../content/offline-pack';
import { createAccountRecords } from '../records/account-records';
import { openPatientLock } from '../records/patient-lock';
import type { Services } from '../services/types';
import { openDailyCaseStore } from '../stores/daily-case-store';
import { openBackgroundSyncStore } from '../stores/background-sync-store';
import { openFavouritesStore } from '../stores/favourites-store';
import { openHighlightsStore } from '../stores/highlights-store';
import { getAccountPrefix, openPersistedStore } from '../stores/persisted-store';
import { openPreferencesStore } from '../stores/preferences-store';
import { openReadingStore } from '../stores/reading-store';
import { openStudyStores } from '../stores/study-stores';
import { trackReading } from '../study/track-reading';
import { createSignOutTasks } from './sign-out-tasks';

interface AccountOptions {
  services: Services;
  token: string;
  /** The profile at sign-in. A stored profile replaces it. */
  initialProfile: Profile;
  onUnauthorized(): void;
}

/** Opens everything that belongs to one signed-in account, from the device alone. */
export async function openAccount({
  services,
  token,
  initialProfile,
  onUnauthorized,
}: AccountOptions) {
  const { id } = initialProfile;
  const prefix = getAccountPrefix(id);
  const api = createApiClient(services.apiUrl, { token, onUnauthorized });
  const queryClient = createQueryClient();

  const [profile, patientLock, preferences, reading, dailyCase, study, favourites, highlights] =
    await Promise.all([
      openPersistedStore({ name: `${prefix}/profile`, version: 1 }, initialProfile),
      openPatientLock(prefix),
      openPreferencesStore(prefix),
      openReadingStore(prefix),
      openDailyCaseStore(prefix),
      openStudyStores(prefix),
      openFavouritesStore(prefix),
      openHighlightsStore(prefix),
    ]);

  const isPro = () => profile.getState().isPro;
  const content = createContentStore({
    api,
    files: services.files,
    directory: `${prefix}/content`,
    isPro,
    onFilesChanged(paths) {
      void queryClient.invalidateQueries({
        queryKey: ['pack'],
        predicate: ({ queryKey }) => paths.has(String(queryKey[1])),
      });
    },
  });
  const [offlinePack, backgroundSync] = await Promise.all([
    openOfflinePack(prefix, content, isPro),
    openBackgroundSyncStore(prefix),
  ]);

  trackReading(reading, study.path);

  return {
    id,
    services,
    api,
    queryClient,
    signOutTasks: createSignOutTasks(),
    offlinePack,
    backgroundSync,
    content,
    records: createAccountRecords(id, services, api, queryClient),
    patientLock,
    profile,
    preferences,
    reading,
    dailyCase,
    study,
    favourites,
    highlights,
  };
}

export type Account = Awaited<ReturnType<typeof openAccount>>;
