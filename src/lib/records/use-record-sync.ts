import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '../account/context';

/** Keeps patient records in sync while signed in, whichever screen is open. */
export function useRecordSync(): void {
  const { records } = useAccount();
  useEffect(() => {
    const stopAutoSync = records.startAutoSync();
    const unsubscribers = [onlineManager, focusManager].map((manager) =>
      manager.subscribe((isActive) => {
        if (isActive) records.requestSync();
      }),
    );
    return () => {
      stopAutoSync();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, [records]);
}
