import { router, useLocalSearchParams } from 'expo-router';
import { EntryPickerScreen } from '@/components/patients/library/EntryPickerScreen';

export default function ScalePickerRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EntryPickerScreen
      title="Choose a scale"
      tabs={['scales']}
      onSelect={(scaleId) => router.navigate(`/patient/${id}/scales/${scaleId}`)}
    />
  );
}
