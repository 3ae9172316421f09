import { useLocalSearchParams } from 'expo-router';
import { SavedConsultationScreen } from '@/components/consultation/SavedConsultationScreen';

export default function SavedConsultationRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SavedConsultationScreen id={id} />;
}
