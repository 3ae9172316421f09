import { stemWord } from '@plinth/domain/clinical-text/stem';
import { getItemKey, REGIONS, type Region } from '@plinth/domain/content/vocabulary';
import { canOpenTopic } from '@plinth/domain/pack/access';
import type { SearchResult } from '@plinth/domain/search/documents';
import { isNameQuery } from '@plinth/domain/search/merge-results';
import { tokenizeText } from '@plinth/domain/search/terms';
import { maxBy, orderBy, uniq, uniqBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { TermWeights } from '../retrieval/term-matrix';
import { interpretQuery } from './interpret-query';
import type { IndexedDocument, SearchIndex } from './search-index';

export const MAX_RESULT_COUNT = 30;
const REQUESTED_TYPE_FACTOR = 1.25;
/** Lowers, without hiding, an entry for another region: pain can be referred. */
const OTHER_REGION_FACTOR = 0.75;
const SECTION_FACTOR = 0.9;
/** What the first text match adds to a score between 0 and 1. Later matches add less. */
const TEXT_RANK_WEIGHTS = { name: 1.5, question: 0.4 };
const MIN_SCORE = 0.35;

function selectSnippet(sentences: string[], termWeights: TermWeights): string | undefined {
  return maxBy(sentences, (sentence) =>
    sumBy(uniq(tokenizeText(sentence)), (word) => termWeights.get(stemWord(word)) ?? 0),
  );
}

function listNamedRegions(query: string): Region[] {
  const words = tokenizeText(query);
  return REGIONS.filter(
    (region) => region !== 'whole-body' && region.split('-').some((word) => words.includes(word)),
  );
}

function isOtherRegion({ regions }: IndexedDocument, namedRegions: Region[]): boolean {
  if (regions.length === 0 || namedRegions.length === 0) return false;
  return regions.every((region) => region !== 'whole-body' && !namedRegions.includes(region));
}

interface SearchOptions {
  /** The catalogue entries that contain every word of the query, best first. */
  textResults: SearchResult[];
  isPro: boolean;
}

/** Fuses the rank by meaning with the text rank. Only a topic that the user can open is quoted. */
export function searchByMeaning(
  index: SearchIndex,
  query: string,
  { textResults, isPro }: SearchOptions,
): SearchResult[] {
  const { termWeights, itemTypes } = interpretQuery(index, query);
  const namedRegions = listNamedRegions(query);
  const scores = index.scorer.scoreDocuments(termWeights);
  const maxScore = scores.reduce((max, score) => Math.max(max, score), 1);
  const textRankByKey = new Map(textResults.map((result, rank) => [getItemKey(result), rank]));
  const textRankWeight = TEXT_RANK_WEIGHTS[isNameQuery(query) ? 'name' : 'question'];

  function computeScore(document: IndexedDocument, documentIndex: number): number {
    const typeFactor = itemTypes.includes(document.type) ? REQUESTED_TYPE_FACTOR : 1;
    const regionFactor = isOtherRegion(document, namedRegions) ? OTHER_REGION_FACTOR : 1;
    const meaningScore = (scores[documentIndex]! / maxScore) * typeFactor * regionFactor;
    if (document.section) return meaningScore * SECTION_FACTOR;
    const textRank = textRankByKey.get(getItemKey(document)) ?? Infinity;
    return meaningScore + textRankWeight / (textRank + 1);
  }

  const candidates = orderBy(
    index.documents
      .map((document, documentIndex) => ({
        ...document,
        score: computeScore(document, documentIndex),
      }))
      .filter(({ score }) => score > 0),
    ['score'],
    ['desc'],
  );

  function createResult({ type, id, title, summary }: IndexedDocument): SearchResult {
    const section =
      type === 'topic' && candidates.find((other) => other.id === id && other.section)?.section;
    if (!section || !canOpenTopic(section, isPro)) return { type, id, title, snippet: summary };
    const snippet = selectSnippet(section.sentences, termWeights) ?? summary;
    return { type, id, title, snippet, headingId: section.headingId };
  }

  return uniqBy(
    candidates.filter(({ score }) => score >= MIN_SCORE),
    getItemKey,
  )
    .slice(0, MAX_RESULT_COUNT)
    .map(createResult);
}
