import {
  countEntriesByValue,
  FACETS,
  filterEntries,
  listFacetOptions,
  type Facet,
  type LibraryFilters,
} from '@plinth/domain/library/filters';
import type { LibrarySummary } from '@plinth/domain/pack/library';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useState } from 'react';
import { Pressable, View } from 'react-native';
import { ChoiceRow, Icon, Sheet, Text } from '@/components/ui';

export interface FacetProps {
  facet: Facet;
  /** Every entry of the tab. They decide which options exist. */
  allEntries: LibrarySummary[];
  /** The entries that match the search text. They decide the options' counts. */
  matchingEntries: LibrarySummary[];
  filters: LibraryFilters;
  onChange(filters: LibraryFilters): void;
}

function FacetChoices({ facet, allEntries, matchingEntries, filters, onChange }: FacetProps) {
  const candidates = filterEntries(matchingEntries, { ...filters, [facet]: undefined });
  const countByValue = countEntriesByValue(candidates, facet);
  const options = [{ value: undefined, label: 'Any' }, ...listFacetOptions(allEntries, facet)];
  return (
    <View role="radiogroup" aria-label={FACETS[facet].label} className="gap-2">
      {options.map(({ value, label }) => (
        <ChoiceRow
          key={label}
          label={label}
          isSelected={filters[facet] === value}
          onPress={() => onChange({ ...filters, [facet]: value })}
          trailing={
            <Text variant="label" color="muted">
              {value ? (countByValue[value] ?? 0) : candidates.length}
            </Text>
          }
        />
      ))}
    </View>
  );
}

/** A chip that shows the facet's selected value and opens a sheet of its options. */
export function FacetMenu(props: FacetProps) {
  const { facet, allEntries, filters, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  const options = useMemo(() => listFacetOptions(allEntries, facet), [allEntries, facet]);
  const selectedLabel = options.find(({ value }) => value === filters[facet])?.label;
  const { label } = FACETS[facet];
  const color = selectedLabel ? 'onAccent' : 'ink';

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${selectedLabel ?? 'any'}`}
        onPress={() => setIsOpen(true)}
        className={`min-h-11 flex-row items-center gap-1 rounded-full border pl-3.5 pr-2.5 active:opacity-70 ${selectedLabel ? 'border-accent bg-accent' : 'border-line bg-surface'}`}
      >
        <Text variant="label" color={color}>
          {selectedLabel ?? label}
        </Text>
        <Icon icon={ChevronDown} color={color} size={16} />
      </Pressable>
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <FacetChoices
          {...props}
          onChange={(nextFilters) => {
            onChange(nextFilters);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
