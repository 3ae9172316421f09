import { listFacetOptions, type Facet } from '@plinth/domain/library/filters';
import { useMemo } from 'react';
import { Chip, ChipRow } from '@/components/ui';
import { FacetMenu, type FacetProps } from './FacetMenu';

/** Facets whose options are short enough to be chips of their own. */
const INLINE_FACETS: Facet[] = ['proprioceptive', 'letter'];

function FacetChips({ facet, allEntries, filters, onChange }: FacetProps) {
  const options = useMemo(() => listFacetOptions(allEntries, facet), [allEntries, facet]);
  return options.map(({ value, label }) => {
    const isSelected = filters[facet] === value;
    return (
      <Chip
        key={value}
        label={label}
        isSelected={isSelected}
        onPress={() => onChange({ ...filters, [facet]: isSelected ? undefined : value })}
      />
    );
  });
}

export function FilterBar({ facets, ...props }: Omit<FacetProps, 'facet'> & { facets: Facet[] }) {
  return (
    <ChipRow>
      {facets.map((facet) => {
        const Control = INLINE_FACETS.includes(facet) ? FacetChips : FacetMenu;
        return <Control key={facet} facet={facet} {...props} />;
      })}
    </ChipRow>
  );
}
