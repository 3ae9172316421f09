import { libraryTabSchema } from '@plinth/domain/library/tabs';
import { useLocalSearchParams } from 'expo-router';
import { LibraryScreen } from '@/components/library/LibraryScreen';

export default function LibraryRoute() {
  const { tab } = useLocalSearchParams();
  return <LibraryScreen tab={libraryTabSchema.catch('tests').parse(tab)} />;
}
