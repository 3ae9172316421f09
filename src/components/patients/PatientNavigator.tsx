import { Stack } from 'expo-router';
import { Screen } from '@/components/shell/Screen';
import { useStackOptions } from '@/lib/hooks/use-stack-options';
import { LockedState } from './lock/LockedState';
import { LockGate } from './lock/LockGate';

/** Every route under /patient is behind the lock, however it is opened. */
export function PatientNavigator() {
  const stackOptions = useStackOptions();
  const lockedScreen = (
    <Screen title="Patients">
      <LockedState />
    </Screen>
  );
  return (
    <LockGate fallback={lockedScreen}>
      <Stack screenOptions={stackOptions} />
    </LockGate>
  );
}
