import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../account/context';

export function useLockState() {
  const { patientLock } = useAccount();
  const { isEnabled } = useStore(patientLock.settings);
  const { isUnlocked } = useStore(patientLock.access);
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isLocked = isEnabled && !isUnlocked;
  return {
    isLocked,
    /** Also true while the app is inactive, which keeps patient data out of iOS's app switcher. */
    isHidden: isEnabled && !(isUnlocked && isAppActive),
    canPrompt: isLocked && isAppActive,
  };
}
