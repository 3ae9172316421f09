import { useEffect } from 'react';
import { useStore } from 'zustand';
import { showToast } from '../toast';
import { updateSyncSchedule } from './background-sync';
import { useAccount, useProfile } from './context';

/** The effect has no cleanup, because the schedule must outlive the React tree. */
export function useSyncSchedule(): void {
  const account = useAccount();
  const { isPro } = useProfile();
  const isEnabled = useStore(account.backgroundSync, (state) => state.isEnabled);

  useEffect(() => {
    updateSyncSchedule(account).catch(() => {
      if (isEnabled) showToast('This phone did not allow background sync.');
    });
  }, [account, isEnabled, isPro]);
}
