import type { ItemType } from '@plinth/domain/content/vocabulary';
import type { SearchResult } from '@plinth/domain/search/documents';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import { countBy } from 'es-toolkit/array';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';
import { ResultList } from '@/components/library/ResultList';
import { ScreenScroll } from '@/components/shell/Screen';
import { Chip, ChipRow, EmptyState } from '@/components/ui';
import { SearchResultRow } from './SearchResultRow';

const TYPE_FILTERS: { type: ItemType; label: string }[] = [
  { type: 'topic', label: 'Summaries' },
  { type: 'test', label: 'Tests' },
  { type: 'scale', label: 'Scales' },
  { type: 'pathology', label: 'Pathologies' },
  { type: 'anatomy', label: 'Anatomy' },
  { type: 'exercise', label: 'Exercises' },
  { type: 'glossary', label: 'Glossary' },
];

function renderResult({ item }: ListRenderItemInfo<SearchResult>) {
  return <SearchResultRow result={item} />;
}

/** Ranked `results` for `query`, with a chip to narrow them to each type that they contain. */
export function SearchResults({ query, results }: { query: string; results: SearchResult[] }) {
  const [chosenType, setChosenType] = useState<ItemType | null>(null);
  const countByType = countBy(results, (result) => result.type);
  const activeType = chosenType && countByType[chosenType] ? chosenType : null;

  if (results.length === 0) {
    return (
      <ScreenScroll>
        <EmptyState
          icon={SearchX}
          title="No matches"
          description="Check the spelling, or try another name for it."
        />
      </ScreenScroll>
    );
  }

  const typeChips = (
    <View role="radiogroup" aria-label="Type of result" className="pb-2.5">
      <ChipRow>
        <Chip
          role="radio"
          label={`All ${results.length}`}
          isSelected={activeType === null}
          onPress={() => setChosenType(null)}
        />
        {TYPE_FILTERS.filter(({ type }) => countByType[type]).map(({ type, label }) => (
          <Chip
            key={type}
            role="radio"
            label={`${label} ${countByType[type]}`}
            isSelected={type === activeType}
            onPress={() => setChosenType(type)}
          />
        ))}
      </ChipRow>
    </View>
  );
  return (
    <ResultList
      criteriaKey={`${activeType}/${query}`}
      data={activeType ? results.filter(({ type }) => type === activeType) : results}
      renderItem={renderResult}
      ListHeaderComponent={typeChips}
    />
  );
}
