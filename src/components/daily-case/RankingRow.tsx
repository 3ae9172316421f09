import type { RankingEntry } from '@plinth/domain/daily-case/ranking';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { formatCount, formatStreak } from '@/lib/format';

const HIGHLIGHTED_POSITION_COUNT = 3;

export function RankingRow({ entry }: { entry: RankingEntry }) {
  const { position, displayName, streak, score, isMe } = entry;
  const isHighlighted = position <= HIGHLIGHTED_POSITION_COUNT;
  const detail = isMe ? `You · ${formatStreak(streak)}` : formatStreak(streak);
  return (
    <View
      testID="ranking-row"
      accessible
      role="group"
      aria-label={`Position ${position}, ${displayName}, ${detail}, ${formatCount(score, 'point')}`}
      className={`mt-2 flex-row items-center gap-3 rounded-md border px-3 py-2.5 ${isMe ? 'border-accent bg-accent-soft' : 'border-line bg-surface'}`}
    >
      <View
        className={`min-h-9 min-w-9 items-center justify-center rounded-full px-1 ${isHighlighted ? 'bg-warning-soft' : 'bg-surface-muted'}`}
      >
        <Text variant="label" color={isHighlighted ? 'warning' : 'muted'}>
          {position}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1}>
          {displayName}
        </Text>
        <Text variant="small" color="muted">
          {detail}
        </Text>
      </View>
      <Text variant="heading" color="accent">
        {score}
      </Text>
    </View>
  );
}
