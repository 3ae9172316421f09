import { useLocalSearchParams } from 'expo-router';
import { NewPatientScreen } from '@/components/patients/forms/PatientFormScreens';
import { navigateBack } from '@/lib/navigation';
import { navigateToPatient } from '@/lib/records/navigation';

export default function NewPatientRoute() {
  const { from } = useLocalSearchParams<{ from?: 'attach' }>();
  return <NewPatientScreen onSaved={from === 'attach' ? navigateBack : navigateToPatient} />;
}
