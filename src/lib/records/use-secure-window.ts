import { noop } from 'es-toolkit/function';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { showErrorToast } from '../toast';

/**
 * Sets Android's FLAG_SECURE while `isEnabled`. Android captures its recent-apps thumbnail before
 * AppState changes, so `LockGate` cannot hide the screen in time, as it does on iOS.
 */
export function useSecureWindow(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    preventScreenCaptureAsync().catch(showErrorToast);
    // Rejects when the activity is already destroyed, and its window flags with it.
    return () => void allowScreenCaptureAsync().catch(noop);
  }, [isEnabled]);
}
