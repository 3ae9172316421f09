import { useLocalSearchParams } from 'expo-router';
import { ScaleResultActions } from '@/components/patients/library/ScaleResultActions';
import { ScorerScreen } from '@/components/scorer/ScorerScreen';

export default function PatientScorerRoute() {
  const { id, scaleId } = useLocalSearchParams<{ id: string; scaleId: string }>();
  return (
    <ScorerScreen
      scaleId={scaleId}
      renderResultActions={(score, scale) => (
        <ScaleResultActions scale={scale} score={score} patientId={id} />
      )}
    />
  );
}
