import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../account/context';
import { useOnBackground } from '../hooks/use-on-background';
import { removePlaybackFile } from './audio/playback-file';
import { useSecureWindow } from './use-secure-window';

/** Locks patient screens in the background, and removes unsealed files at sign-in and sign-out. */
export function useRecordPrivacy(): void {
  const account = useAccount();
  useOnBackground(account.patientLock.lock);
  useSecureWindow(useStore(account.patientLock.settings, (settings) => settings.isEnabled));

  useEffect(() => {
    function removeUnsealedFiles(): void {
      void Promise.allSettled([
        account.services.temporaryFiles.removeAll(),
        removePlaybackFile(account),
      ]);
    }
    removeUnsealedFiles();
    return removeUnsealedFiles;
  }, [account]);
}
