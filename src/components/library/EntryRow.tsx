import { DIFFICULTY_LABELS, REGION_LABELS } from '@plinth/domain/content/vocabulary';
import { formatHoldTime, getCategoryLabel } from '@plinth/domain/library/labels';
import type { LibrarySummary } from '@plinth/domain/pack/library';
import { compact } from 'es-toolkit/array';
import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Card, Text } from '@/components/ui';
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

function EntryContent({ entry }: { entry: LibrarySummary }) {
  const facts = listFacts(entry);
  const factsLine = facts.length > 0 && (
    <Text variant="caption" color="info" className="shrink pt-0.5">
      {facts.join(' · ')}
    </Text>
  );
  return (
    <>
      {entry.thumbnail ? <Thumbnail path={entry.thumbnail} /> : null}
      <View className="flex-1 gap-0.5">
        <Text testID="entry-title" variant="strong">
          {entry.title}
        </Text>
        <Text variant="small" color="muted" numberOfLines={2}>
          {entry.summary}
        </Text>
        {entry.referral ? (
          <View className="flex-row items-center justify-between gap-2">
            {factsLine}
            <ReferralBadge referral={entry.referral} />
          </View>
        ) : (
          factsLine
        )}
      </View>
    </>
  );
}

interface EntryRowProps {
  entry: LibrarySummary;
  /** Draws a hairline above the row. */
  hasDivider?: boolean;
}

/** One Library entry in a flush `Card`. Pressing it opens the entry. */
export const EntryRow = memo(function EntryRow({ entry, hasDivider }: EntryRowProps) {
  return (
    <Pressable
      testID="entry-row"
      role="button"
      onPress={() => router.navigate(getItemHref(entry))}
      className={`min-h-14 flex-row items-center gap-3 border-line px-gutter py-3 active:bg-surface-muted ${hasDivider ? 'border-t' : ''}`}
    >
      <EntryContent entry={entry} />
    </Pressable>
  );
});

/** One Library entry as a card of its own, for a recycling list. */
export function EntryCard({ entry }: { entry: LibrarySummary }) {
  return (
    <Card
      testID="entry-row"
      onPress={() => router.navigate(getItemHref(entry))}
      className="mx-gutter mb-2 flex-row items-center gap-3"
    >
      <EntryContent entry={entry} />
    </Card>
  );
}
