import { useLocalSearchParams } from 'expo-router';
import { SymptomScreen } from '@/components/library/SymptomScreen';

export default function SymptomRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SymptomScreen symptomId={id} />;
}
