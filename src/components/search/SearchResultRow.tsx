import { ITEM_TYPE_LABELS } from '@plinth/domain/content/vocabulary';
import { getTypeLabel } from '@plinth/domain/library/labels';
import { canOpenTopic } from '@plinth/domain/pack/access';
import type { Catalogue } from '@plinth/domain/pack/catalogue';
import type { SearchResult } from '@plinth/domain/search/documents';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';
import { View } from 'react-native';
import { ReferralBadge } from '@/components/library/Referral';
import { Thumbnail } from '@/components/library/Thumbnail';
import { Badge, Card, Text } from '@/components/ui';
import { findSummary } from '@/lib/library/catalogue-lookup';
import { getItemHref, getTopicHref } from '@/lib/navigation';

interface SearchResultRowProps {
  result: SearchResult;
  catalogue: Catalogue | undefined;
  isPro: boolean;
}

export const SearchResultRow = memo(function SearchResultRow({
  result,
  catalogue,
  isPro,
}: SearchResultRowProps) {
  const entry = catalogue && findSummary(catalogue, result);
  const topic = result.type === 'topic' && catalogue?.topics.find(({ id }) => id === result.id);
  const href = result.headingId
    ? getTopicHref(result.id, { heading: result.headingId })
    : getItemHref(result);

  return (
    <Card
      testID="search-result"
      onPress={() => router.navigate(href)}
      className="mx-gutter mb-2 flex-row items-center gap-3"
    >
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="overline" color="info" className="flex-1">
            {entry ? getTypeLabel(entry) : ITEM_TYPE_LABELS[result.type]}
          </Text>
          <ReferralBadge referral={entry?.referral} />
          {topic && !canOpenTopic(topic, isPro) && <Badge icon={Lock} label="Pro" />}
        </View>
        <Text variant="strong">{result.title}</Text>
        <Text variant="small" color="muted" numberOfLines={2}>
          {result.snippet}
        </Text>
      </View>
      {entry?.thumbnail ? <Thumbnail path={entry.thumbnail} /> : null}
    </Card>
  );
});
