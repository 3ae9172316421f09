import { DIFFICULTY_LABELS } from '@plinth/domain/content/vocabulary';
import type { QuizItem } from '@plinth/domain/pack/quiz';
import { Text } from '@/components/ui';
import { useCatalogue } from '@/lib/content/queries';

/** Names the item's topic, which a prompt in a mixed round needs as context. */
export function TopicCaption({ item, className }: { item: QuizItem; className?: string }) {
  const topic = useCatalogue().data?.topics.find(({ id }) => id === item.topicId);
  const difficulty = DIFFICULTY_LABELS[item.difficulty];
  return (
    <Text testID="topic-caption" variant="caption" color="muted" className={className}>
      {topic ? `${topic.title} · ${difficulty}` : difficulty}
    </Text>
  );
}
