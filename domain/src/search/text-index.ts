import { uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { delay } from 'es-toolkit/promise';
import MiniSearch from 'minisearch';
import type { SearchDocument, SearchResult } from './documents';
import { parseQuery } from './parse-query';
import { extractTerms, isStopWord, normalizeWord, tokenizeText } from './terms';
import { createVocabulary } from './vocabulary';

const FIELD_BOOSTS = { title: 6, otherNames: 4, snippet: 1, keywords: 0.7 };
/** Documents indexed between two turns of the event loop. */
const CHUNK_SIZE = 60;

/** Equal for "PHQ-9", "phq 9" and "PHQ9". */
function getNameKey(name: string): string {
  return extractTerms(name).join('');
}

/** Builds the index in chunks, so that the screen stays responsive meanwhile. */
export async function buildTextIndex(documents: SearchDocument[]) {
  const termsByWord = new Map<string, string[]>();
  // The word is indexed as written too, so that the half-typed "oed" matches "oedema".
  const listIndexTerms = memoize(
    (word: string) => (isStopWord(word) ? [] : uniq([normalizeWord(word), word])),
    { cache: termsByWord },
  );
  const index = new MiniSearch<SearchDocument & { documentIndex: number }>({
    idField: 'documentIndex',
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: tokenizeText,
    processTerm: (word) => listIndexTerms(word),
    // `parseQuery` returns processed terms.
    searchOptions: { boost: FIELD_BOOSTS, processTerm: (term) => term },
  });
  const documentsByNameKey = new Map<string, SearchDocument[]>();

  for (const [documentIndex, document] of documents.entries()) {
    if (documentIndex % CHUNK_SIZE === 0) await delay(0);
    index.add({ ...document, documentIndex });
    for (const nameKey of [document.title, ...document.otherNames].map(getNameKey)) {
      documentsByNameKey.set(nameKey, [...(documentsByNameKey.get(nameKey) ?? []), document]);
    }
  }
  const vocabulary = createVocabulary([...termsByWord.values()].flat());

  /** Documents named exactly `text` come first, then the others by relevance. */
  function findMatches(text: string, combineWith: 'AND' | 'OR'): SearchResult[] {
    const queries = parseQuery(text, vocabulary);
    if (queries.length === 0) return [];
    const matches = index.search({ queries, combineWith }).flatMap(({ id }) => documents[id] ?? []);
    return uniq([...(documentsByNameKey.get(getNameKey(text)) ?? []), ...matches]);
  }

  return {
    matchAllWords: (text: string) => findMatches(text, 'AND'),
    /** Matches any word when no document has them all, as is usual for a whole question. */
    searchText(text: string): SearchResult[] {
      const results = findMatches(text, 'AND');
      return results.length > 0 ? results : findMatches(text, 'OR');
    },
  };
}

export type TextIndex = Awaited<ReturnType<typeof buildTextIndex>>;
