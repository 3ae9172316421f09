import { z } from 'zod';
import type { LibrarySummary, LibraryType } from '../pack/library';
import type { Facet } from './filters';

export const libraryTabSchema = z.enum([
  'tests',
  'scales',
  'pathologies',
  'anatomy',
  'exercises',
  'stretches',
  'glossary',
]);
export type LibraryTab = z.infer<typeof libraryTabSchema>;

interface TabDefinition {
  label: string;
  type: LibraryType;
  /** What the tab calls its entries. */
  nouns: [singular: string, plural: string];
  facets: Facet[];
  /** The facet whose values head the sections of the list. */
  sectionFacet?: Facet;
}

export const LIBRARY_TABS: Record<LibraryTab, TabDefinition> = {
  tests: { label: 'Tests', type: 'test', nouns: ['test', 'tests'], facets: ['region', 'category'] },
  scales: {
    label: 'Scales',
    type: 'scale',
    nouns: ['scale', 'scales'],
    facets: ['region', 'category'],
  },
  pathologies: {
    label: 'Pathologies',
    type: 'pathology',
    nouns: ['pathology', 'pathologies'],
    facets: ['region', 'category'],
  },
  anatomy: {
    label: 'Anatomy',
    type: 'anatomy',
    nouns: ['structure', 'structures'],
    facets: ['region', 'category'],
  },
  exercises: {
    label: 'Exercises',
    type: 'exercise',
    nouns: ['exercise', 'exercises'],
    facets: ['region', 'category', 'difficulty', 'proprioceptive'],
  },
  stretches: {
    label: 'Stretches',
    type: 'exercise',
    nouns: ['stretch', 'stretches'],
    facets: ['region', 'difficulty'],
    sectionFacet: 'region',
  },
  glossary: {
    label: 'Glossary',
    type: 'glossary',
    nouns: ['term', 'terms'],
    facets: ['letter'],
    sectionFacet: 'letter',
  },
};

export function listTabEntries(library: LibrarySummary[], tab: LibraryTab): LibrarySummary[] {
  return library.filter(
    ({ type, isStretch = false }) =>
      type === LIBRARY_TABS[tab].type && isStretch === (tab === 'stretches'),
  );
}
