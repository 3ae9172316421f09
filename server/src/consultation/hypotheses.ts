import type { Hypothesis, RedFlag } from '@plinth/domain/ai/consultation';
import type { Pathology } from '@plinth/domain/content/library';
import { orderBy } from 'es-toolkit/array';
import type { Knowledge } from './knowledge';
import type { Similarity } from './similarity';

const FLAGGED_FACTOR = 1.3;
const UNFLAGGED_EMERGENCY_FACTOR = 0.8;
/** A hypothesis needs this fraction of the best score. */
const MIN_RELATIVE_SCORE = 0.5;
const MIN_WORD_COUNT = 3;
const MIN_SCORE = 12;
/** Text in which the lexicon finds nothing clinical can match a few words by chance. */
const MIN_SCORE_WITHOUT_FINDINGS = 25;
const MAX_HYPOTHESIS_COUNT = 4;

/** Ranks the pathologies by the affirmed findings. Returns none when there are too few. */
export function rankHypotheses(
  { library, redFlagRules }: Knowledge,
  similarity: Similarity,
  redFlags: RedFlag[],
): Hypothesis[] {
  if (similarity.wordCount < MIN_WORD_COUNT) return [];

  const flaggedIds = redFlagRules
    .filter((rule) => redFlags.some(({ id }) => id === rule.id))
    .flatMap(({ pathologyIds }) => pathologyIds);

  function getRedFlagFactor({ id, referral }: Pathology): number {
    if (flaggedIds.includes(id)) return FLAGGED_FACTOR;
    return referral === 'emergency' && redFlags.length === 0 ? UNFLAGGED_EMERGENCY_FACTOR : 1;
  }

  const candidates = library.pathology.map((pathology) => {
    const key = `pathology/${pathology.id}`;
    return { pathology, key, score: similarity.getScore(key) * getRedFlagFactor(pathology) };
  });
  const minScore = Math.max(
    similarity.hasFindings ? MIN_SCORE : MIN_SCORE_WITHOUT_FINDINGS,
    ...candidates.map(({ score }) => score * MIN_RELATIVE_SCORE),
  );

  return orderBy(
    candidates.filter(({ score }) => score >= minScore),
    ['score'],
    ['desc'],
  )
    .slice(0, MAX_HYPOTHESIS_COUNT)
    .map(({ pathology, key }) => ({
      pathologyId: pathology.id,
      name: pathology.name,
      evidence: similarity.quoteEvidence(key),
      source: 'library',
    }));
}
