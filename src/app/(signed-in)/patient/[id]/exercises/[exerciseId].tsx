import { useLocalSearchParams } from 'expo-router';
import { NewPrescriptionScreen } from '@/components/patients/forms/PrescriptionScreens';

export default function NewPrescriptionRoute() {
  const { id, exerciseId } = useLocalSearchParams<{ id: string; exerciseId: string }>();
  return <NewPrescriptionScreen patientId={id} exerciseId={exerciseId} />;
}
