import { useLocalSearchParams } from 'expo-router';
import { ExamPointsScreen } from '@/components/reader/ExamPointsScreen';

export default function ExamPointsRoute() {
  const { subjectId, topic } = useLocalSearchParams<{ subjectId: string; topic?: string }>();
  return <ExamPointsScreen subjectId={subjectId} topicId={topic} />;
}
