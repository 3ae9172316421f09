import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { flushCaseAnswers } from '../daily-case/answer-queue';
import type { Account } from './open-account';
import { refreshProfile } from './profile-actions';
import { reconcilePurchase } from './purchases';

/** Never rejects: a step that fails is repeated by the next refresh. */
async function refreshAccount(account: Account): Promise<void> {
  // The profile comes first, because `isPro` decides which files the content sync keeps.
  await Promise.allSettled([refreshProfile(account).then(() => reconcilePurchase(account))]);
  await Promise.allSettled([flushCaseAnswers(account), account.content.sync()]);
}

/** Refreshes `account` in the background at launch, on reconnection and on foregrounding. */
export function useAccountRefresh(account: Account): void {
  useEffect(() => {
    void refreshAccount(account);
    const unsubscribers = [onlineManager, focusManager].map((manager) =>
      manager.subscribe((isActive) => {
        if (isActive) void refreshAccount(account);
      }),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [account]);
}
