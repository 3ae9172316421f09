import { router, useLocalSearchParams } from 'expo-router';
import { EntryPickerScreen } from '@/components/patients/library/EntryPickerScreen';

export default function ExercisePickerRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EntryPickerScreen
      title="Choose an exercise"
      tabs={['exercises', 'stretches']}
      onSelect={(exerciseId) => router.push(`/patient/${id}/exercises/${exerciseId}`)}
    />
  );
}
