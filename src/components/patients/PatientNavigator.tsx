import { Stack } from 'expo-router';
import { Screen } from '@/components/shell/Screen';
import { usePalette } from '@/lib/theme/ThemeScope';
import { LockedState } from './lock/LockedState';
import { LockGate } from './lock/LockGate';

/** Every route under /patient is behind the lock, however it is opened. */
export function PatientNavigator() {
  const palette = usePalette();
  const lockedScreen = (
    <Screen title="Patients">
      <LockedState />
    </Screen>
  );
  return (
    <LockGate fallback={lockedScreen}>
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }}
      />
    </LockGate>
  );
}
