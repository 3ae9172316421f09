import { useLocalSearchParams } from 'expo-router';
import { SearchScreen } from '@/components/search/SearchScreen';

export default function SearchRoute() {
  const { q: query = '' } = useLocalSearchParams();
  return <SearchScreen initialQuery={String(query)} />;
}
