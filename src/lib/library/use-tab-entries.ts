import { listTabEntries, type LibraryTab } from '@plinth/domain/library/tabs';
import type { Catalogue } from '@plinth/domain/pack/catalogue';
import { useMemo } from 'react';
import { findSummary } from './catalogue-lookup';
import { useTextIndex } from './use-text-index';

/** `matchingEntries` is ranked by relevance to `query`, and null until the text index is built. */
export function useTabEntries(catalogue: Catalogue, tab: LibraryTab, query: string) {
  const textIndex = useTextIndex().data;
  const allEntries = useMemo(() => listTabEntries(catalogue.library, tab), [catalogue, tab]);
  const matchingEntries = useMemo(() => {
    if (query.trim() === '') return allEntries;
    if (!textIndex) return null;
    const matches = textIndex.matchAllWords(query);
    return listTabEntries(
      matches.flatMap((match) => findSummary(catalogue, match) ?? []),
      tab,
    );
  }, [allEntries, catalogue, query, tab, textIndex]);
  return { allEntries, matchingEntries };
}
