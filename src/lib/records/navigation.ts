import { router } from 'expo-router';

/** Returns to Patient Detail, or replaces the current screen with it when it is not open. */
export function navigateToPatient(patientId: string): void {
  router.dismissTo(`/patient/${patientId}`);
}
