import type { QuizItem } from '@plinth/domain/pack/quiz';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { Button } from '@/components/ui';
import { getTopicHref } from '@/lib/navigation';

export function openPassage({ topicId, headingId }: QuizItem): void {
  router.navigate(getTopicHref(topicId, { heading: headingId }));
}

export function PassageLink({ item }: { item: QuizItem }) {
  return (
    <Button
      variant="secondary"
      icon={BookOpen}
      label="Read the passage"
      onPress={() => openPassage(item)}
    />
  );
}
