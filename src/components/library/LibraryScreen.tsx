import type { LibraryFilters } from '@plinth/domain/library/filters';
import { LIBRARY_TABS, type LibraryTab } from '@plinth/domain/library/tabs';
import { MAX_QUERY_LENGTH } from '@plinth/domain/search/parse-query';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';
import { AnatomyBanner } from '@/components/anatomy/AnatomyBanner';
import { SavedButton } from '@/components/saved/SavedButton';
import { AdSlot } from '@/components/shell/AdSlot';
import { TabScreen } from '@/components/shell/TabScreen';
import { IconButton, QueryState, SearchField } from '@/components/ui';
import { useCatalogue } from '@/lib/content/queries';
import { EntryList } from './EntryList';
import { LibraryTabs } from './LibraryTabs';

const NO_FILTERS: LibraryFilters = {};

/** Each tab keeps its own search text and filters. */
function TabContent({ tab }: { tab: LibraryTab }) {
  const [queryByTab, setQueryByTab] = useState<Partial<Record<LibraryTab, string>>>({});
  const [filtersByTab, setFiltersByTab] = useState<Partial<Record<LibraryTab, LibraryFilters>>>({});
  const query = queryByTab[tab] ?? '';

  return (
    <View className="flex-1">
      <SearchField
        label={`Search ${LIBRARY_TABS[tab].label.toLowerCase()}`}
        value={query}
        onChangeText={(text) => setQueryByTab({ ...queryByTab, [tab]: text })}
        maxLength={MAX_QUERY_LENGTH}
        className="mx-gutter my-2.5"
      />
      <QueryState query={useCatalogue()} className="px-gutter">
        {(catalogue) => (
          <EntryList
            key={tab}
            catalogue={catalogue}
            tab={tab}
            query={query}
            banner={tab === 'anatomy' && <AnatomyBanner />}
            filters={filtersByTab[tab] ?? NO_FILTERS}
            onChangeFilters={(filters) => setFiltersByTab({ ...filtersByTab, [tab]: filters })}
          />
        )}
      </QueryState>
    </View>
  );
}

export function LibraryScreen({ tab }: { tab: LibraryTab }) {
  const actions = (
    <>
      <IconButton icon={Search} label="Search Plinth" onPress={() => router.navigate('/search')} />
      <SavedButton />
    </>
  );
  return (
    <TabScreen title="Library" actions={actions}>
      <LibraryTabs selectedTab={tab} onSelect={(nextTab) => router.setParams({ tab: nextTab })} />
      <TabContent tab={tab} />
      <AdSlot />
    </TabScreen>
  );
}
