import {
  ITEM_TYPE_LABELS,
  REGION_LABELS,
  type ItemReference,
} from '@plinth/domain/content/vocabulary';
import { getCategoryLabel, getTypeLabel } from '@plinth/domain/library/labels';
import type { LibrarySummary } from '@plinth/domain/pack/library';
import { View } from 'react-native';
import { AdSlot } from '@/components/shell/AdSlot';
import { FavouriteButton } from '@/components/shell/FavouriteButton';
import { NotFoundState } from '@/components/shell/NotFound';
import { Screen, ScreenScroll } from '@/components/shell/Screen';
import { Badge, Heading, QueryState, Text } from '@/components/ui';
import { useCatalogue } from '@/lib/content/queries';
import { findSummary } from '@/lib/library/catalogue-lookup';
import { ReferralNotice } from '../Referral';
import { EntryDetails } from './EntryDetails';

function EntryPage({ summary }: { summary: LibrarySummary }) {
  const categoryLabel = getCategoryLabel(summary);
  return (
    <ScreenScroll testID="entry-page" tabIndex={0}>
      <View className="gap-1.5">
        <Heading variant="title">{summary.title}</Heading>
        {summary.otherNames.length > 0 && (
          <Text variant="small" color="muted">
            Also: {summary.otherNames.join(', ')}
          </Text>
        )}
        {categoryLabel ? (
          <View className="flex-row flex-wrap gap-1.5 pt-1">
            <Badge label={categoryLabel} />
            {summary.regions.map((region) => (
              <Badge key={region} label={REGION_LABELS[region]} />
            ))}
            {summary.proprioceptive && <Badge tone="success" label="Proprioceptive" />}
          </View>
        ) : null}
      </View>
      <ReferralNotice referral={summary.referral} />
      <EntryDetails type={summary.type} id={summary.id} summary={summary.summary} />
    </ScreenScroll>
  );
}

/** The heading comes from the catalogue, so it shows before the details have loaded. */
export function EntryScreen({ item }: { item: ItemReference }) {
  const catalogueQuery = useCatalogue();
  const summary = catalogueQuery.data && findSummary(catalogueQuery.data, item);
  return (
    <Screen
      title={summary ? getTypeLabel(summary) : ITEM_TYPE_LABELS[item.type]}
      actions={summary && <FavouriteButton item={item} title={summary.title} />}
    >
      <View className="flex-1">
        <QueryState query={catalogueQuery}>
          {() => (summary ? <EntryPage summary={summary} /> : <NotFoundState />)}
        </QueryState>
      </View>
      <AdSlot />
    </Screen>
  );
}
