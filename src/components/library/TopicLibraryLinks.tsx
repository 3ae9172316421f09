import { useCatalogue } from '@/lib/content/queries';
import { ItemLinks } from './ItemLinks';

/** The Library entries that a topic is about. It renders nothing for a topic without any. */
export function TopicLibraryLinks({ topicId }: { topicId: string }) {
  const items = useCatalogue().data?.entriesByTopicId[topicId] ?? [];
  return <ItemLinks title="In the Library" items={items} collapsedCount={3} />;
}
