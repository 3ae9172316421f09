import { useLocalSearchParams } from 'expo-router';
import { ChartLoader } from '@/components/patients/ChartLoader';
import { SessionScreen } from '@/components/patients/session/SessionScreen';

export default function SessionRoute() {
  const { id, sessionId } = useLocalSearchParams<{ id: string; sessionId: string }>();
  return (
    <ChartLoader patientId={id}>
      {(chart) => <SessionScreen key={sessionId} chart={chart} sessionId={sessionId} />}
    </ChartLoader>
  );
}
