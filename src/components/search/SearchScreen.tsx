import { mergeResults } from '@plinth/domain/search/merge-results';
import { MAX_QUERY_LENGTH } from '@plinth/domain/search/parse-query';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { AiNotice } from '@/components/ai/AiNotice';
import { AdSlot } from '@/components/shell/AdSlot';
import { Screen, ScreenScroll } from '@/components/shell/Screen';
import {
  Card,
  Icon,
  ListRow,
  Notice,
  QueryState,
  SearchField,
  Section,
  Skeleton,
} from '@/components/ui';
import { OFFLINE_MESSAGE } from '@/constants/messages';
import { useIsOnline } from '@/lib/hooks/use-is-online';
import { useMeaningSearch } from '@/lib/library/use-meaning-search';
import { useTextIndex } from '@/lib/library/use-text-index';
import { SearchResults } from './SearchResults';

const TEXT_ONLY_NOTE = 'Search by meaning is unavailable, so results match your words only.';

const EXAMPLES = [
  { query: 'ACL', kind: 'A name or an abbreviation' },
  { query: 'Knee giving way', kind: 'A symptom' },
  { query: 'Hamstring stretch', kind: 'Something to prescribe' },
  { query: 'Why does my heel hurt in the morning?', kind: 'A question in your own words' },
];

function SearchExamples({ onSelect }: { onSelect(query: string): void }) {
  return (
    <ScreenScroll>
      <Section title="Try searching for">
        <Card isFlush>
          {EXAMPLES.map(({ query, kind }, index) => (
            <ListRow
              key={query}
              title={query}
              detail={kind}
              trailing={<Icon icon={Search} color="muted" size={18} />}
              hasDivider={index > 0}
              onPress={() => onSelect(query)}
            />
          ))}
        </Card>
      </Section>
    </ScreenScroll>
  );
}

function SearchPanel({ initialQuery }: { initialQuery: string }) {
  const [query, setQuery] = useState(initialQuery);
  const isOnline = useIsOnline();
  const indexQuery = useTextIndex();
  const textIndex = indexQuery.data;
  const { data: response, isError, isFetching } = useMeaningSearch(query);
  const results = useMemo(() => {
    if (!textIndex) return [];
    if (response?.mode !== 'meaning') return textIndex.searchText(query);
    return mergeResults(query, textIndex.matchAllWords(query), response.results);
  }, [textIndex, query, response]);
  const isMeaningUnavailable = isError || response?.mode === 'text';

  return (
    <View className="flex-1">
      <View className="gap-2.5 px-gutter pb-2.5 pt-1.5">
        <SearchField
          label="Search or ask a question"
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus={initialQuery === ''}
        />
        {!isOnline && <Notice message={`${TEXT_ONLY_NOTE} ${OFFLINE_MESSAGE}.`} />}
        {isOnline && isMeaningUnavailable && <Notice message={TEXT_ONLY_NOTE} />}
      </View>
      {query.trim() === '' ? (
        <SearchExamples onSelect={setQuery} />
      ) : (
        <QueryState query={indexQuery} className="px-gutter">
          {() =>
            isFetching && results.length === 0 ? (
              <View className="px-gutter">
                <Skeleton />
              </View>
            ) : (
              <SearchResults query={query} results={results} />
            )
          }
        </QueryState>
      )}
      {response?.mode === 'meaning' && (
        <View className="border-t border-line px-gutter py-2">
          <AiNotice />
        </View>
      )}
    </View>
  );
}

export function SearchScreen({ initialQuery }: { initialQuery: string }) {
  return (
    <Screen title="Search">
      <SearchPanel initialQuery={initialQuery} />
      <AdSlot />
    </Screen>
  );
}
