import type { Hypothesis, RedFlag } from '@plinth/domain/ai/consultation';
import type { Pathology } from '@plinth/domain/content/library';
import { orderBy } from 'es-toolkit/array';
import type { Knowledge } from './knowledge';
import type { Similarity } from './similarity';

const FLAGGED_FACTOR = 1.3;
const UNFLAGGED_EMERGENCY_FACTOR = 0.8;
// Fractions of the best score. A listed differential of the best hypothesis needs less.
const MIN_SCORE_FRACTION = 0.6;
const MIN_DIFFERENTIAL_FRACTION = 0.2;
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
  const rankedCandidates = orderBy(candidates, ['score'], ['desc']);
  const best = rankedCandidates[0]!;
  const minScore = similarity.hasFindings ? MIN_SCORE : MIN_SCORE_WITHOUT_FINDINGS;

  return rankedCandidates
    .filter(({ pathology, score }) => {
      const isDifferential = best.pathology.differentialIds.includes(pathology.id);
      const minFraction = isDifferential ? MIN_DIFFERENTIAL_FRACTION : MIN_SCORE_FRACTION;
      return score >= Math.max(minScore, best.score * minFraction);
    })
    .slice(0, MAX_HYPOTHESIS_COUNT)
    .map(({ pathology, key }) => ({
      pathologyId: pathology.id,
      name: pathology.name,
      evidence: similarity.quoteEvidence(key),
      source: 'library',
    }));
}
