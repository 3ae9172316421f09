import { loadAsync as loadFonts } from 'expo-font';
import { SplashScreen } from 'expo-router';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { SessionContext, useServices } from '@/lib/account/context';
import { getSharedSession, type Session } from '@/lib/account/session';
import { connectDeviceState } from '@/lib/api/query-client';
import { FONT_ASSETS } from '@/lib/theme/fonts';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the stored session are loaded. */
export function SessionLoader({ children }: PropsWithChildren) {
  const services = useServices();
  const [result, setResult] = useState<{ session?: Session; error?: unknown }>({});

  useEffect(() => {
    connectDeviceState(services.apiUrl);
    Promise.all([getSharedSession(services), loadFonts(FONT_ASSETS)])
      .then(([session]) => setResult({ session }))
      .catch((error: unknown) => setResult({ error }))
      .finally(SplashScreen.hide);
  }, [services]);

  // Rethrown during render, so that the root error boundary offers a retry.
  if (result.error) throw result.error;
  return result.session ? <SessionContext value={result.session}>{children}</SessionContext> : null;
}
