import { canOpenTopic } from '@plinth/domain/pack/access';
import type { TopicSummary } from '@plinth/domain/pack/catalogue';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import { useStore } from 'zustand';
import { Badge, Icon, ListRow } from '@/components/ui';
import { useAccount, useProfile } from '@/lib/account/context';
import { formatCount, formatPercent } from '@/lib/format';
import { getTopicHref } from '@/lib/navigation';

function describeStatus(topic: TopicSummary, isPro: boolean, readFraction: number) {
  if (!canOpenTopic(topic, isPro))
    return { label: 'locked', mark: <Icon icon={Lock} color="muted" size={18} /> };
  if (readFraction === 1)
    return { label: 'read', mark: <Icon icon={CircleCheck} color="success" /> };
  if (readFraction > 0) {
    const percent = formatPercent(readFraction);
    return { label: `${percent} read`, mark: <Badge label={percent} /> };
  }
  return isPro
    ? { label: 'not started' }
    : { label: 'free', mark: <Badge tone="success" label="Free" /> };
}

interface TopicRowProps {
  topic: TopicSummary;
  hasDivider?: boolean;
  /** `replace` keeps a run of consecutive topics out of the back stack. */
  navigation?: 'navigate' | 'replace';
}

export function TopicRow({ topic, hasDivider, navigation = 'navigate' }: TopicRowProps) {
  const { isPro } = useProfile();
  const readFraction = useStore(
    useAccount().reading,
    (state) => state.progressByTopicId[topic.id]?.readFraction ?? 0,
  );
  const status = describeStatus(topic, isPro, readFraction);
  const detail = `${topic.minutes} min · ${formatCount(topic.examPointCount, 'exam point')}`;
  return (
    <ListRow
      title={topic.title}
      detail={detail}
      aria-label={`${topic.title}, ${status.label}, ${detail}`}
      trailing={status.mark}
      hasDivider={hasDivider}
      onPress={() => router[navigation](getTopicHref(topic.id))}
    />
  );
}
