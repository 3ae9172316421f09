import { router, useLocalSearchParams } from 'expo-router';
import { EntryPickerScreen } from '@/components/patients/library/EntryPickerScreen';

export default function ExercisePickerRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EntryPickerScreen
      title="Choose an exercise"
      tabs={['exercises', 'stretches']}
      onSelect={(exerciseId) => router.navigate(`/patient/${id}/exercises/${exerciseId}`)}
    />
  );
}
