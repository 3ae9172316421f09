import { useLocalSearchParams } from 'expo-router';
import { ScorerScreen } from '@/components/scorer/ScorerScreen';

export default function ScorerRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ScorerScreen scaleId={id} />;
}
