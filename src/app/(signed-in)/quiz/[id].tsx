import { useLocalSearchParams } from 'expo-router';
import { TopicQuizScreen } from '@/components/quiz/TopicQuizScreen';

export default function TopicQuizRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TopicQuizScreen topicId={id} />;
}
