import { flushCaseAnswers } from '../daily-case/answer-queue';
import { waitForAll } from '../wait-for-all';
import type { Account } from './open-account';
import { refreshProfile } from './profile-actions';
import { reconcilePurchase } from './purchases';

/** Updates the profile, then sends queued answers and syncs content. Rejects if either fails. */
export async function refreshAccount(account: Account): Promise<void> {
  // The profile comes first, because `isPro` decides which files the content sync keeps.
  await Promise.allSettled([refreshProfile(account).then(() => reconcilePurchase(account))]);
  await waitForAll([flushCaseAnswers(account), account.offlinePack.sync()]);
}
