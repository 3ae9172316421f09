import { Stack } from 'expo-router';
import { useAccount } from '@/lib/account/context';
import { useAccountRefresh } from '@/lib/account/use-account-refresh';
import { useSyncSchedule } from '@/lib/account/use-sync-schedule';
import { useRecordPrivacy } from '@/lib/records/use-record-privacy';
import { useRecordSync } from '@/lib/records/use-record-sync';
import { usePalette } from '@/lib/theme/ThemeScope';

export function SignedInNavigator() {
  useSyncSchedule();
  useAccountRefresh(useAccount());
  useRecordSync();
  useRecordPrivacy();
  const palette = usePalette();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        // iOS 26 would otherwise take any drag to the right, such as a flashcard swipe, as "back".
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor: palette.page },
      }}
    />
  );
}
