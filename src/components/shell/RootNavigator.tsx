import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { colorScheme } from 'nativewind';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { createStore, useStore } from 'zustand';
import { PALETTES } from '@/constants/theme';
import { useSession } from '@/lib/account/context';
import { ThemeScope } from '@/lib/theme/ThemeScope';
import { ToastHost } from './ToastHost';

const signedOutDefaults = createStore(() => ({ theme: 'system', role: null }) as const);

export function RootNavigator() {
  const account = useStore(useSession(), (session) => session.account);
  const theme = useStore(account?.preferences ?? signedOutDefaults, (state) => state.theme);
  const isOnboarded = useStore(
    account?.profile ?? signedOutDefaults,
    (state) => state.role !== null,
  );
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = theme === 'system' ? systemTheme : theme;

  // Applies `theme` to what the system draws: the keyboard, scroll indicators and share sheets.
  useEffect(() => colorScheme.set(theme), [theme]);

  return (
    <ThemeScope name={themeName}>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      <Stack
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: PALETTES[themeName].page },
        }}
      >
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={account !== null && !isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={account === null}>
          <Stack.Screen name="(signed-out)" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </ThemeScope>
  );
}
