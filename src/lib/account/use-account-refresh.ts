import { focusManager, onlineManager } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';
import { useEffect } from 'react';
import type { Account } from './open-account';
import { refreshAccount } from './refresh-account';

/** Refreshes `account` in the background at launch, on reconnection and on foregrounding. */
export function useAccountRefresh(account: Account): void {
  useEffect(() => {
    // A refresh that fails is repeated by the next one.
    const startRefresh = () => void refreshAccount(account).catch(noop);
    startRefresh();
    const unsubscribers = [onlineManager, focusManager].map((manager) =>
      manager.subscribe((isActive) => {
        if (isActive) startRefresh();
      }),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [account]);
}
