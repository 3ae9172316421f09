import { filterEntries, type LibraryFilters } from '@plinth/domain/library/filters';
import { LIBRARY_TABS, type LibraryTab } from '@plinth/domain/library/tabs';
import type { Catalogue } from '@plinth/domain/pack/catalogue';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';
import { FilterBar } from '@/components/library/FilterBar';
import { ResultList } from '@/components/library/ResultList';
import { Thumbnail } from '@/components/library/Thumbnail';
import { Screen } from '@/components/shell/Screen';
import {
  Card,
  EmptyState,
  ListRow,
  QueryState,
  SearchField,
  SegmentedControl,
  Skeleton,
} from '@/components/ui';
import { useCatalogue } from '@/lib/content/queries';
import { useTabEntries } from '@/lib/library/use-tab-entries';

interface PickerListProps {
  catalogue: Catalogue;
  tab: LibraryTab;
  query: string;
  onSelect(entryId: string): void;
}

function PickerList({ catalogue, tab, query, onSelect }: PickerListProps) {
  const [filters, setFilters] = useState<LibraryFilters>({});
  const { allEntries, matchingEntries } = useTabEntries(catalogue, tab, query);
  return (
    <ResultList
      criteriaKey={JSON.stringify([query, filters])}
      data={filterEntries(matchingEntries ?? [], filters)}
      renderItem={({ item: entry }) => (
        <Card isFlush className="mx-gutter mb-2">
          <ListRow
            testID="picker-row"
            title={entry.title}
            detail={entry.summary}
            leading={entry.thumbnail ? <Thumbnail path={entry.thumbnail} /> : null}
            onPress={() => onSelect(entry.id)}
          />
        </Card>
      )}
      ListHeaderComponent={
        <View className="pb-2.5">
          <FilterBar
            facets={LIBRARY_TABS[tab].facets}
            allEntries={allEntries}
            matchingEntries={matchingEntries ?? []}
            filters={filters}
            onChange={setFilters}
          />
        </View>
      }
      ListEmptyComponent={
        <View className="px-gutter">
          {matchingEntries ? (
            <EmptyState
              icon={SearchX}
              title="Nothing matches"
              description="Try another word, or clear a filter."
            />
          ) : (
            <Skeleton />
          )}
        </View>
      }
    />
  );
}

interface EntryPickerScreenProps extends Pick<PickerListProps, 'onSelect'> {
  title: string;
  tabs: [LibraryTab, ...LibraryTab[]];
}

/** Chooses a Library entry to use for a patient. */
export function EntryPickerScreen({ title, tabs, onSelect }: EntryPickerScreenProps) {
  const [tab, setTab] = useState(tabs[0]);
  const [query, setQuery] = useState('');
  const options = tabs.map((value) => ({ value, label: LIBRARY_TABS[value].label }));
  return (
    <Screen title={title}>
      <View className="gap-2.5 px-gutter pb-2.5">
        {tabs.length > 1 && (
          <SegmentedControl label={title} options={options} value={tab} onChange={setTab} />
        )}
        <SearchField
          label={`Search ${LIBRARY_TABS[tab].nouns[1]}`}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <QueryState query={useCatalogue()}>
        {(catalogue) => (
          <PickerList key={tab} catalogue={catalogue} tab={tab} query={query} onSelect={onSelect} />
        )}
      </QueryState>
    </Screen>
  );
}
