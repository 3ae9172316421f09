import { useLocalSearchParams } from 'expo-router';
import { ScaleResultActions } from '@/components/patients/library/ScaleResultActions';
import { ScorerScreen } from '@/components/scorer/ScorerScreen';

export default function ScorerRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ScorerScreen
      scaleId={id}
      renderResultActions={(score, scale) => <ScaleResultActions scale={scale} score={score} />}
    />
  );
}
