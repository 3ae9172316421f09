import { canOpenTopic } from '@plinth/domain/pack/access';
import { PaywallScreen } from '@/components/paywall/PaywallScreen';
import { Screen } from '@/components/shell/Screen';
import { QueryState } from '@/components/ui';
import { useProfile } from '@/lib/account/context';
import { useCatalogue, useTopic } from '@/lib/content/queries';
import type { TopicTarget } from '@/lib/navigation';
import { Reader } from './Reader';

interface TopicScreenProps {
  topicId: string;
  target: TopicTarget;
}

function TopicLoader({ topicId, target, title }: TopicScreenProps & { title: string }) {
  const topicQuery = useTopic(topicId);
  if (topicQuery.data) return <Reader key={topicId} document={topicQuery.data} target={target} />;
  return (
    <Screen title={title}>
      <QueryState
        query={topicQuery}
        offlineHint="This topic is not on your phone yet. The topics you have already opened still work."
      >
        {() => null}
      </QueryState>
    </Screen>
  );
}

/** Shows the Paywall in place of a locked topic, so a purchase opens the topic at once. */
export function TopicScreen(props: TopicScreenProps) {
  const { isPro } = useProfile();
  const summary = useCatalogue().data?.topics.find(({ id }) => id === props.topicId);
  if (summary && !canOpenTopic(summary, isPro))
    return <PaywallScreen lockedTitle={summary.title} />;
  return <TopicLoader {...props} title={summary?.title ?? 'Summary'} />;
}
