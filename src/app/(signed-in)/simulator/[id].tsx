import { useLocalSearchParams } from 'expo-router';
import { SimulatorScreen } from '@/components/simulator/SimulatorScreen';

export default function SimulatorRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SimulatorScreen key={id} sessionId={id} />;
}
