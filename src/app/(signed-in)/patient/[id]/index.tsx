import { useLocalSearchParams } from 'expo-router';
import { ChartLoader } from '@/components/patients/ChartLoader';
import { PatientDetailScreen } from '@/components/patients/detail/PatientDetailScreen';

export default function PatientRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ChartLoader patientId={id}>{(chart) => <PatientDetailScreen chart={chart} />}</ChartLoader>
  );
}
