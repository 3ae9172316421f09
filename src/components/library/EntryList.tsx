import { getItemKey } from '@plinth/domain/content/vocabulary';
import {
  filterEntries,
  insertSectionTitles,
  type LibraryFilters,
} from '@plinth/domain/library/filters';
import { LIBRARY_TABS, type LibraryTab } from '@plinth/domain/library/tabs';
import type { Catalogue } from '@plinth/domain/pack/catalogue';
import type { LibrarySummary } from '@plinth/domain/pack/library';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState, Heading, Skeleton, Text } from '@/components/ui';
import { formatCount } from '@/lib/format';
import { useTabEntries } from '@/lib/library/use-tab-entries';
import { EntryCard } from './EntryRow';
import { FilterBar } from './FilterBar';
import { ResultList } from './ResultList';

/** A string is a section title. */
type Row = string | LibrarySummary;

const getRowType = (row: Row) => typeof row;
const getRowKey = (row: Row) => (typeof row === 'string' ? row : getItemKey(row));

function renderRow({ item: row }: ListRenderItemInfo<Row>) {
  return typeof row === 'string' ? (
    <Heading className="px-4 py-2">{row}</Heading>
  ) : (
    <EntryCard entry={row} />
  );
}

interface EntryListProps {
  catalogue: Catalogue;
  tab: LibraryTab;
  query: string;
  filters: LibraryFilters;
  onChangeFilters(filters: LibraryFilters): void;
  /** Scrolls with the list, above the filters. It is hidden during a search. */
  banner?: ReactNode;
}

/** The filters and entries of one Library tab. */
export function EntryList({
  catalogue,
  tab,
  query,
  filters,
  onChangeFilters,
  banner,
}: EntryListProps) {
  const { facets, sectionFacet, nouns } = LIBRARY_TABS[tab];
  const { allEntries, matchingEntries } = useTabEntries(catalogue, tab, query);
  const isSearching = query.trim() !== '';

  const entries = useMemo(
    () => filterEntries(matchingEntries ?? [], filters),
    [matchingEntries, filters],
  );
  const hasSections = sectionFacet !== undefined && !filters[sectionFacet] && !isSearching;
  const rows = useMemo(
    () => (hasSections ? insertSectionTitles(entries, sectionFacet) : entries),
    [entries, hasSections, sectionFacet],
  );

  const header = (
    <View className="gap-2.5 pb-2">
      {banner && !isSearching ? <View className="px-gutter">{banner}</View> : null}
      <FilterBar
        facets={facets}
        allEntries={allEntries}
        matchingEntries={matchingEntries ?? []}
        filters={filters}
        onChange={onChangeFilters}
      />
      {matchingEntries && (
        <Text
          testID="entry-count"
          variant="caption"
          color="muted"
          aria-live="polite"
          className="px-4"
        >
          {formatCount(entries.length, ...nouns)}
        </Text>
      )}
    </View>
  );

  const noMatchesState = matchingEntries?.length ? (
    <EmptyState
      icon={SearchX}
      title="Nothing matches these filters"
      action={{ label: 'Clear filters', onPress: () => onChangeFilters({}) }}
    />
  ) : (
    <EmptyState
      icon={SearchX}
      title={`No ${nouns[1]} found`}
      description="It may be in another part of Plinth."
      action={{
        label: 'Search everything',
        onPress: () => router.navigate({ pathname: '/search', params: { q: query } }),
      }}
    />
  );

  return (
    <ResultList<Row>
      testID="library-list"
      criteriaKey={JSON.stringify([query, filters])}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View className="px-gutter">{matchingEntries ? noMatchesState : <Skeleton />}</View>
      }
    />
  );
}
