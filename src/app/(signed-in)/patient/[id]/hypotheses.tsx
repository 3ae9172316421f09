import { useLocalSearchParams } from 'expo-router';
import { ChartLoader } from '@/components/patients/ChartLoader';
import { HypothesesScreen } from '@/components/patients/forms/HypothesesScreen';

export default function HypothesesRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ChartLoader patientId={id}>
      {(chart) => <HypothesesScreen key={id} patient={chart.patient} />}
    </ChartLoader>
  );
}
