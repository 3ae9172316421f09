import { isAgeInRange } from '@plinth/domain/clinical-text/age';
import type { TextAnalysis } from '@plinth/domain/clinical-text/analyzer';
import { createWordSet } from '@plinth/domain/clinical-text/tokenize';
import { orderBy, uniqBy } from 'es-toolkit/array';
import { listTerms, type Term } from '../retrieval/terms';
import { quoteSpans } from './evidence';
import type { Knowledge } from './knowledge';

const TERM_WEIGHTS = { word: 1, bigram: 0.4, concept: 1 };
const ATYPICAL_AGE_FACTOR = 0.55;
const MAX_EVIDENCE_TERM_COUNT = 14;
/** These words add to a score, but mean nothing when quoted alone. */
const UNQUOTED_WORDS = createWordSet(
  'aged worse better eased eases after before over up down off out one two both non',
);

/** Scores the affirmed findings against every pathology, red flag and benign presentation. */
export function measureSimilarity(knowledge: Knowledge, analysis: TextAnalysis) {
  const { scorer, documentKeys, ageRangeByKey, findingIds } = knowledge;
  const { text, age, mentions } = analysis;
  const terms = uniqBy(
    // Numbers and single letters match by coincidence.
    listTerms(analysis).filter(({ key, isAffirmed }) => isAffirmed && /[a-z]{2}/.test(key)),
    ({ key }) => key,
  );
  const scores = scorer.scoreDocuments(
    new Map(terms.map(({ key, kind }) => [key, TERM_WEIGHTS[kind]])),
  );

  function getScore(documentKey: string): number {
    const ageRange = ageRangeByKey[documentKey];
    const ageFactor = age && ageRange && !isAgeInRange(age, ageRange) ? ATYPICAL_AGE_FACTOR : 1;
    return (scores[documentKeys.indexOf(documentKey)] ?? 0) * ageFactor;
  }

  /** Returns the words that contribute most to the document's score. */
  function quoteEvidence(documentKey: string): string[] {
    const documentIndex = documentKeys.indexOf(documentKey);
    const getWeight = ({ key }: Term) => scorer.getWeight(key, documentIndex);
    const matchingTerms = orderBy(
      terms.filter((term) => getWeight(term) > 0),
      [getWeight],
      ['desc'],
    );
    return quoteSpans(text, matchingTerms.slice(0, MAX_EVIDENCE_TERM_COUNT)).filter(
      (quote) => !UNQUOTED_WORDS.has(quote.toLowerCase()),
    );
  }

  return {
    getScore,
    quoteEvidence,
    wordCount: terms.filter(({ kind }) => kind === 'word').length,
    hasFindings: mentions.some(({ conceptId }) => findingIds.includes(conceptId)),
  };
}

export type Similarity = ReturnType<typeof measureSimilarity>;
