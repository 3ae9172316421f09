import { findNextTopic } from '@plinth/domain/reader/suggestions';
import { Card, Text } from '@/components/ui';
import { useCatalogue } from '@/lib/content/queries';
import { TopicRow } from './TopicRow';

/** Offers the topic after `topicId`, in place of the current screen. */
export function NextTopicCard({ topicId }: { topicId: string }) {
  const nextTopic = findNextTopic(useCatalogue().data?.topics ?? [], topicId);
  if (!nextTopic) return null;
  return (
    <Card isFlush>
      <Text variant="overline" color="muted" className="px-gutter pt-3">
        Next topic
      </Text>
      <TopicRow topic={nextTopic} navigation="replace" />
    </Card>
  );
}
