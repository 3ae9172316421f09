import { itemTypeSchema } from '@plinth/domain/content/vocabulary';
import { useLocalSearchParams } from 'expo-router';
import { EntryScreen } from '@/components/library/entry/EntryScreen';
import { NotFoundScreen } from '@/components/shell/NotFound';

export default function EntryRoute() {
  const params = useLocalSearchParams<{ type: string; id: string }>();
  const type = itemTypeSchema.safeParse(params.type).data;
  return type ? <EntryScreen item={{ type, id: params.id }} /> : <NotFoundScreen />;
}
