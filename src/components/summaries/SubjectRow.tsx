import { sumBy } from 'es-toolkit/math';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, IconTile, ProgressBar, Text } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useAccount } from '@/lib/account/context';
import { formatCount, formatPercent } from '@/lib/format';
import { getSubjectIcon } from './subject-icons';
import type { TreeRow } from './tree-rows';

const AXIS_TONES: Tone[] = ['accent', 'success', 'warning', 'info'];

interface SubjectRowProps {
  row: Extract<TreeRow, { kind: 'subject' }>;
  onToggle(subjectId: string): void;
}

export function SubjectRow({ row: { subject, axisIndex, isExpanded }, onToggle }: SubjectRowProps) {
  const { id, name, topicIds } = subject;
  const readFraction = useStore(
    useAccount().reading,
    ({ progressByTopicId }) =>
      sumBy(topicIds, (topicId) => progressByTopicId[topicId]?.readFraction ?? 0) / topicIds.length,
  );
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={() => onToggle(id)}
      className={`mt-2 flex-row items-center gap-3 border border-line bg-surface px-gutter py-3 active:bg-surface-muted ${isExpanded ? 'rounded-t-lg border-b-0' : 'rounded-lg'}`}
    >
      <IconTile icon={getSubjectIcon(id)} tone={AXIS_TONES[axisIndex % AXIS_TONES.length]} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{name}</Text>
        <Text variant="small" color="muted">
          {formatCount(topicIds.length, 'topic')}
          {readFraction > 0 && ` · ${formatPercent(readFraction)} read`}
        </Text>
        {readFraction > 0 && (
          <ProgressBar
            label="Subject progress"
            fraction={readFraction}
            trackClassName="mt-1 h-1 rounded-full bg-line"
            fillClassName="bg-success"
          />
        )}
      </View>
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="muted" size={18} />
    </Pressable>
  );
}
