import { useLocalSearchParams } from 'expo-router';
import { ChartLoader } from '@/components/patients/ChartLoader';
import { InsightsScreen } from '@/components/patients/insights/InsightsScreen';

export default function InsightsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ChartLoader patientId={id}>{(chart) => <InsightsScreen key={id} chart={chart} />}</ChartLoader>
  );
}
