import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `callback` when the app leaves the screen, but not for iOS's Control Centre or alerts. */
export function useOnBackground(callback: () => void): void {
  const onBackground = useEffectEvent(callback);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') onBackground();
    });
    return () => subscription.remove();
  }, []);
}
