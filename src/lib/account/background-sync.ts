import { differenceInHours } from 'date-fns/differenceInHours';
import type { Services } from '../services/types';
import { waitForAll } from '../wait-for-all';
import type { Account } from './open-account';
import { refreshAccount } from './refresh-account';
import { getSharedSession } from './session';

export const SYNC_INTERVAL_HOURS = 12;

function isSyncEnabled({ backgroundSync, profile }: Account): boolean {
  return backgroundSync.getState().isEnabled && profile.getState().isPro;
}

function isSyncDue({ backgroundSync }: Account): boolean {
  const { lastStartedAt } = backgroundSync.getState();
  // The absolute value keeps a clock that was set back from postponing every later sync.
  return (
    !lastStartedAt || Math.abs(differenceInHours(Date.now(), lastStartedAt)) >= SYNC_INTERVAL_HOURS
  );
}

/** Makes the operating system's schedule match the toggle and the Pro status of `account`. */
export function updateSyncSchedule(account: Account): Promise<void> {
  const { backgroundSync } = account.services;
  return isSyncEnabled(account)
    ? backgroundSync.schedule(SYNC_INTERVAL_HOURS * 60)
    : backgroundSync.cancel();
}

/** The background task. It needs no React tree, and rejects when any of its steps fails. */
export async function runBackgroundSync(services: Services): Promise<void> {
  const { account } = (await getSharedSession(services)).getState();
  if (!account || !isSyncEnabled(account)) return services.backgroundSync.cancel();
  if (!isSyncDue(account)) return;
  account.backgroundSync.setState({ lastStartedAt: new Date().toISOString() });

  // The system can suspend the app once this function settles, so no step may still be running.
  await waitForAll([account.records.sync(), refreshAccount(account)]);
}
