import type { RedFlag } from '@plinth/domain/ai/consultation';
import type { Assertion, TextAnalysis } from '@plinth/domain/clinical-text/analyzer';
import { maxBy } from 'es-toolkit/array';
import type { Knowledge } from './knowledge';
import type { Similarity } from './similarity';

// In the units of the similarity score, per distinct concept.
const ALARMING_POINTS = 8;
const REASSURING_POINTS = -6;
const DENIED_POINTS = -4;
/** A long list of normal findings must not outweigh the abnormal ones. */
const MAX_MITIGATING_COUNT = 3;
const MIN_MARGIN = 2;
const MIN_WORD_COUNT = 5;

function computeConcern(
  { alarmingIds, reassuringIds }: Knowledge,
  { mentions }: TextAnalysis,
): number {
  const countConcepts = (conceptIds: string[], assertion: Assertion) =>
    conceptIds.filter((id) =>
      mentions.some((mention) => mention.conceptId === id && mention.assertion === assertion),
    ).length;
  return (
    ALARMING_POINTS * countConcepts(alarmingIds, 'affirmed') +
    REASSURING_POINTS * Math.min(countConcepts(reassuringIds, 'affirmed'), MAX_MITIGATING_COUNT) +
    DENIED_POINTS * Math.min(countConcepts(alarmingIds, 'negated'), MAX_MITIGATING_COUNT)
  );
}

/**
 * Covers wording that no criterion foresees. Returns one flag when the findings fit a serious
 * condition better than any other. The flag is general, because the closest match is often wrong.
 */
export function findResemblanceFlags(
  knowledge: Knowledge,
  analysis: TextAnalysis,
  similarity: Similarity,
): RedFlag[] {
  if (!similarity.hasFindings || similarity.wordCount < MIN_WORD_COUNT) return [];

  const seriousKeys = knowledge.redFlagRules.flatMap(({ id, pathologyIds }) => [
    `red-flag/${id}`,
    ...pathologyIds.map((pathologyId) => `pathology/${pathologyId}`),
  ]);
  const otherKeys = knowledge.documentKeys.filter((key) => !seriousKeys.includes(key));
  const closestKey = maxBy(seriousKeys, similarity.getScore)!;
  const scoreDifference =
    similarity.getScore(closestKey) - Math.max(...otherKeys.map(similarity.getScore));
  if (scoreDifference + computeConcern(knowledge, analysis) < MIN_MARGIN) return [];

  return [
    {
      id: 'possible-serious-cause',
      name: 'Possible serious cause',
      urgency: 'urgent',
      advice:
        'These words resemble the warning signs of a serious condition. Screen for red flags before treating and get medical advice today. Call an ambulance if the person is unwell or getting worse.',
      evidence: similarity.quoteEvidence(closestKey),
    },
  ];
}
