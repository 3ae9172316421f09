import { getItemKey, type ItemType } from '@plinth/domain/content/vocabulary';
import type { SearchResult } from '@plinth/domain/search/documents';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import { countBy } from 'es-toolkit/array';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useCallback, useState } from 'react';
import { View } from 'react-native';
import { ResultList } from '@/components/library/ResultList';
import { ScreenScroll } from '@/components/shell/Screen';
import { Chip, ChipRow, EmptyState } from '@/components/ui';
import { useProfile } from '@/lib/account/context';
import { useCatalogue } from '@/lib/content/queries';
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

interface TypeChipProps {
  /** Null selects every type. */
  type: ItemType | null;
  label: string;
  isSelected: boolean;
  onSelect(type: ItemType | null): void;
}

const TypeChip = memo(function TypeChip({ type, onSelect, ...props }: TypeChipProps) {
  return <Chip role="radio" onPress={() => onSelect(type)} {...props} />;
});

/** Ranked `results` for `query`, with a chip to narrow them to each type that they contain. */
export function SearchResults({ query, results }: { query: string; results: SearchResult[] }) {
  const [chosenType, setChosenType] = useState<ItemType | null>(null);
  const countByType = countBy(results, (result) => result.type);
  const activeType = chosenType && countByType[chosenType] ? chosenType : null;
  const catalogue = useCatalogue().data;
  const { isPro } = useProfile();
  const renderResult = useCallback(
    ({ item }: ListRenderItemInfo<SearchResult>) => (
      <SearchResultRow result={item} catalogue={catalogue} isPro={isPro} />
    ),
    [catalogue, isPro],
  );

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
        <TypeChip
          type={null}
          label={`All ${results.length}`}
          isSelected={activeType === null}
          onSelect={setChosenType}
        />
        {TYPE_FILTERS.filter(({ type }) => countByType[type]).map(({ type, label }) => (
          <TypeChip
            key={type}
            type={type}
            label={`${label} ${countByType[type]}`}
            isSelected={type === activeType}
            onSelect={setChosenType}
          />
        ))}
      </ChipRow>
    </View>
  );
  return (
    <ResultList
      criteriaKey={`${activeType}/${query}`}
      data={activeType ? results.filter(({ type }) => type === activeType) : results}
      keyExtractor={getItemKey}
      renderItem={renderResult}
      ListHeaderComponent={typeChips}
    />
  );
}
