import { useLocalSearchParams } from 'expo-router';
import { ChartLoader } from '@/components/patients/ChartLoader';
import { NewPrescriptionScreen } from '@/components/patients/forms/PrescriptionScreens';

export default function NewPrescriptionRoute() {
  const { id, exerciseId } = useLocalSearchParams<{ id: string; exerciseId: string }>();
  return (
    <ChartLoader patientId={id}>
      {() => <NewPrescriptionScreen key={exerciseId} patientId={id} exerciseId={exerciseId} />}
    </ChartLoader>
  );
}
