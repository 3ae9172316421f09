import { countBy, groupBy } from 'es-toolkit/array';
import { DIFFICULTY_LABELS, REGION_LABELS } from '../content/vocabulary';
import type { LibrarySummary, LibraryType } from '../pack/library';
import { CATEGORY_LABELS } from './labels';

export type Facet = 'region' | 'category' | 'difficulty' | 'proprioceptive' | 'letter';

/** The selected value of each facet. An absent facet matches every entry. */
export type LibraryFilters = Partial<Record<Facet, string>>;

interface FacetDefinition {
  label: string;
  /** Labels by value, in display order. */
  getValueLabels(type: LibraryType): Record<string, string>;
  listValues(entry: LibrarySummary): string[];
}

const LETTER_LABELS = Object.fromEntries(
  [...'#ABCDEFGHIJKLMNOPQRSTUVWXYZ'].map((letter) => [letter, letter]),
);

export const FACETS: Record<Facet, FacetDefinition> = {
  region: {
    label: 'Region',
    getValueLabels: () => REGION_LABELS,
    listValues: ({ regions }) => regions,
  },
  category: {
    label: 'Category',
    getValueLabels: (type) => CATEGORY_LABELS[type],
    listValues: ({ category }) => (category ? [category] : []),
  },
  difficulty: {
    label: 'Difficulty',
    getValueLabels: () => DIFFICULTY_LABELS,
    listValues: ({ difficulty }) => (difficulty ? [String(difficulty)] : []),
  },
  proprioceptive: {
    label: 'Proprioceptive',
    getValueLabels: () => ({ yes: 'Proprioceptive' }),
    listValues: ({ proprioceptive }) => (proprioceptive ? ['yes'] : []),
  },
  letter: {
    label: 'Letter',
    getValueLabels: () => LETTER_LABELS,
    listValues: ({ title }) => [/^[A-Z]/.exec(title.toUpperCase())?.[0] ?? '#'],
  },
};

/** Returns the entries that match every facet in `filters`, in their given order. */
export function filterEntries(
  entries: LibrarySummary[],
  filters: LibraryFilters,
): LibrarySummary[] {
  const selections = Object.entries(filters) as [Facet, string | undefined][];
  return entries.filter((entry) =>
    selections.every(([facet, value]) => !value || FACETS[facet].listValues(entry).includes(value)),
  );
}

export function countEntriesByValue(
  entries: LibrarySummary[],
  facet: Facet,
): Record<string, number> {
  return countBy(entries.flatMap(FACETS[facet].listValues), (value) => value);
}

/** Returns the values of `facet` that occur in `entries`, which must all be of one type. */
export function listFacetOptions(entries: LibrarySummary[], facet: Facet) {
  if (!entries[0]) return [];
  const countByValue = countEntriesByValue(entries, facet);
  return Object.entries(FACETS[facet].getValueLabels(entries[0].type))
    .filter(([value]) => value in countByValue)
    .map(([value, label]) => ({ value, label }));
}

/** Groups `entries` by their first value of `facet`, and puts its label before each group. */
export function insertSectionTitles(
  entries: LibrarySummary[],
  facet: Facet,
): (string | LibrarySummary)[] {
  const entriesByValue = groupBy(entries, (entry) => FACETS[facet].listValues(entry)[0] ?? '');
  return listFacetOptions(entries, facet).flatMap(({ value, label }) => {
    const sectionEntries = entriesByValue[value];
    return sectionEntries ? [label, ...sectionEntries] : [];
  });
}
