import { Stack } from 'expo-router';
import { useAccount } from '@/lib/account/context';
import { useAccountRefresh } from '@/lib/account/use-account-refresh';
import { usePalette } from '@/lib/theme/ThemeScope';

export function SignedInNavigator() {
  useAccountRefresh(useAccount());
  const palette = usePalette();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }}
    />
  );
}
