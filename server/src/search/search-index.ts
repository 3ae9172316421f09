import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { parsePattern } from '@plinth/domain/clinical-text/patterns';
import type { LayTerm } from '@plinth/domain/content/lexicon';
import type { ItemReference, Region } from '@plinth/domain/content/vocabulary';
import { CATALOGUE_PATH } from '@plinth/domain/pack/paths';
import { listSearchDocuments } from '@plinth/domain/search/documents';
import { buildTextIndex } from '@plinth/domain/search/text-index';
import { memoize } from 'es-toolkit/function';
import { loadTextAnalyzer, readServerFile } from '../pack/server-files';
import { createScorer, type TermMatrix } from '../retrieval/term-matrix';

export const SEARCH_INDEX_PATH = 'search.v1.json';

/** A Library entry, a topic as a whole, or one section of a topic. */
export interface IndexedDocument extends ItemReference {
  title: string;
  /** From the catalogue, so free to every user. */
  summary: string;
  /** Empty for a topic or a glossary term. */
  regions: Region[];
  section?: { headingId: string; sentences: string[]; isSample: boolean };
}

export interface SearchIndexFile {
  documents: IndexedDocument[];
  matrix: TermMatrix;
  layTerms: LayTerm[];
}

export const loadSearchIndex = memoize(async (contentDirectory: string) => {
  const [{ documents, matrix, layTerms }, { analyzeText }] = await Promise.all([
    readServerFile<SearchIndexFile>(contentDirectory, SEARCH_INDEX_PATH),
    loadTextAnalyzer(contentDirectory),
  ]);
  return {
    documents,
    analyzeText,
    scorer: createScorer(matrix),
    layTerms: layTerms.map((layTerm) => ({ ...layTerm, pattern: parsePattern(layTerm.pattern) })),
  };
});

export type SearchIndex = Awaited<ReturnType<typeof loadSearchIndex>>;

/** Starts loading the index when nothing has yet. It never waits for the result. */
export async function getSearchIndexStatus(contentDirectory: string) {
  const settledStatus = loadSearchIndex(contentDirectory).then(
    () => 'ready' as const,
    () => 'unavailable' as const,
  );
  return Promise.race([settledStatus, setImmediate('loading' as const)]);
}

/** The same text match as the app's offline search. */
export const loadTextIndex = memoize(async (contentDirectory: string) => {
  const catalogueJson = await readFile(path.join(contentDirectory, 'pack', CATALOGUE_PATH), 'utf8');
  return buildTextIndex(listSearchDocuments(JSON.parse(catalogueJson)));
});
