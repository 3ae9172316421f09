import { DIFFICULTY_LABELS, REGION_LABELS } from '@plinth/domain/content/vocabulary';
import { formatHoldTime, getCategoryLabel } from '@plinth/domain/library/labels';
import type { LibrarySummary } from '@plinth/domain/pack/library';
import { compact } from 'es-toolkit/array';
import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui';
import { formatCount } from '@/lib/format';
import { getItemHref } from '@/lib/navigation';
import { ReferralBadge } from './Referral';
import { Thumbnail } from './Thumbnail';

function listFacts(entry: LibrarySummary): string[] {
  const {
    difficulty,
    holdSec,
    reps,
    regions: [mainRegion],
  } = entry;
  const regionLabel = mainRegion && REGION_LABELS[mainRegion];
  if (entry.isStretch && holdSec && reps) {
    return [`Hold ${formatHoldTime(holdSec)}`, formatCount(reps, 'rep')];
  }
  if (difficulty) {
    return compact([
      DIFFICULTY_LABELS[difficulty],
      regionLabel,
      entry.proprioceptive && 'Proprioceptive',
    ]);
  }
  return compact([getCategoryLabel(entry), regionLabel]);
}

interface EntryRowProps {
  entry: LibrarySummary;
  /** Draws a hairline above the row. */
  hasDivider?: boolean;
}

/** One Library entry in a flush `Card`. Pressing it opens the entry. */
export const EntryRow = memo(function EntryRow({ entry, hasDivider }: EntryRowProps) {
  const facts = listFacts(entry);
  return (
    <Pressable
      testID="entry-row"
      role="button"
      onPress={() => router.navigate(getItemHref(entry))}
      className={`min-h-14 flex-row items-center gap-3 border-line px-gutter py-3 active:bg-surface-muted ${hasDivider ? 'border-t' : ''}`}
    >
      {entry.thumbnail ? <Thumbnail path={entry.thumbnail} /> : null}
      <View className="flex-1 gap-0.5">
        <Text testID="entry-title" variant="strong">
          {entry.title}
        </Text>
        <Text variant="small" color="muted" numberOfLines={2}>
          {entry.summary}
        </Text>
        {facts.length > 0 && (
          <View className="flex-row items-center gap-2 pt-0.5">
            <Text variant="caption" color="info" className="flex-1">
              {facts.join(' · ')}
            </Text>
            <ReferralBadge referral={entry.referral} />
          </View>
        )}
      </View>
    </Pressable>
  );
});
