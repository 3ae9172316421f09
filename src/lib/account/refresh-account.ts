import type { Account } from './open-account';
import { refreshProfile } from './profile-actions';
import { reconcilePurchase } from './purchases';

/** Updates the profile and the content on the device. Rejects when the content sync fails. */
export async function refreshAccount(account: Account): Promise<void> {
  // The profile comes first, because `isPro` decides which files the content sync keeps.
  await Promise.allSettled([refreshProfile(account).then(() => reconcilePurchase(account))]);
  await account.offlinePack.sync();
}
