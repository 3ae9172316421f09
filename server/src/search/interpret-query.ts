import { createPatternMatcher } from '@plinth/domain/clinical-text/patterns';
import type { ItemType } from '@plinth/domain/content/vocabulary';
import type { TermWeights } from '../retrieval/term-matrix';
import { listTerms } from '../retrieval/terms';
import type { SearchIndex } from './search-index';

const TERM_WEIGHTS = { word: 1, bigram: 0.3, concept: 0.5 };
const CLINICAL_WORD_WEIGHT = 0.5;

export interface InterpretedQuery {
  termWeights: TermWeights;
  /** The types that the wording asks for: "how do I check" asks for a test. */
  itemTypes: ItemType[];
}

/** Returns the query's own terms together with the clinical words for its lay wording. */
export function interpretQuery(
  { analyzeText, layTerms }: SearchIndex,
  query: string,
): InterpretedQuery {
  const analysis = analyzeText(query);
  const matchPattern = createPatternMatcher(
    analysis.sentences.flatMap(({ tokens }) => tokens),
    new Map(),
  );
  const matchedLayTerms = layTerms.filter(({ pattern }) => matchPattern(pattern).length > 0);
  const clinicalText = matchedLayTerms
    .flatMap(({ clinicalWords }) => clinicalWords ?? [])
    .join(' ');

  const termWeights: TermWeights = new Map();
  for (const { key, kind } of listTerms(analyzeText(clinicalText))) {
    if (kind === 'word') termWeights.set(key, CLINICAL_WORD_WEIGHT);
  }
  for (const { key, kind } of listTerms(analysis)) termWeights.set(key, TERM_WEIGHTS[kind]);
  return { termWeights, itemTypes: matchedLayTerms.flatMap(({ itemType }) => itemType ?? []) };
}
