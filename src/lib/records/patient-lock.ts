import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { createStore } from 'zustand';
import { AppError } from '../api/errors';
import { openPersistedStore } from '../stores/persisted-store';

async function hasDeviceLock(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

/** Passes on a phone whose passcode was removed, because removing it required that passcode. */
async function authenticateOwner(promptMessage: string): Promise<boolean> {
  if (!(await hasDeviceLock())) return true;
  return (await authenticateAsync({ promptMessage })).success;
}

/** The optional biometric lock on the screens that show patient data. */
export async function openPatientLock(prefix: string) {
  const settings = await openPersistedStore(
    { name: `${prefix}/patient-lock`, version: 1 },
    { isEnabled: false },
  );
  const access = createStore(() => ({ isUnlocked: false }));

  async function unlock(): Promise<void> {
    if (await authenticateOwner('Unlock patient records')) access.setState({ isUnlocked: true });
  }

  async function setEnabled(isEnabled: boolean): Promise<void> {
    if (isEnabled && !(await hasDeviceLock())) {
      throw new AppError(
        'no_device_lock',
        "Set up a passcode, face or fingerprint unlock in your phone's settings first.",
      );
    }
    if (!(await authenticateOwner(isEnabled ? 'Turn the lock on' : 'Turn the lock off'))) return;
    access.setState({ isUnlocked: true });
    settings.setState({ isEnabled });
  }

  return {
    settings,
    access,
    unlock,
    setEnabled,
    lock: () => access.setState({ isUnlocked: false }),
  };
}
