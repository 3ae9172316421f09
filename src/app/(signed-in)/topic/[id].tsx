import { useLocalSearchParams } from 'expo-router';
import { TopicScreen } from '@/components/reader/TopicScreen';
import type { TopicTarget } from '@/lib/navigation';

export default function TopicRoute() {
  const { id, ...target } = useLocalSearchParams<{ id: string } & TopicTarget>();
  return <TopicScreen topicId={id} target={target} />;
}
