import type { RedFlag } from '@plinth/domain/ai/consultation';
import type { Mention, TextAnalysis } from '@plinth/domain/clinical-text/analyzer';
import type { Criterion, RedFlagRule } from '@plinth/domain/content/clinical-rules';
import { orderBy, uniqBy } from 'es-toolkit/array';
import { quoteSpans } from './evidence';
import type { Similarity } from './similarity';

/** Returns the mentions that satisfy `criterion`, or none. `mentions` has one per concept. */
function matchCriterion({ allOf, twoOf, noneOf }: Criterion, mentions: Mention[]): Mention[] {
  const selectMentions = (conceptIds: string[]) =>
    mentions.filter(({ conceptId }) => conceptIds.includes(conceptId));
  const isSatisfied =
    allOf.every((group) => selectMentions(group).length > 0) &&
    (!twoOf || selectMentions(twoOf).length >= 2) &&
    selectMentions(noneOf).length === 0;
  return isSatisfied ? selectMentions([...allOf.flat(), ...(twoOf ?? [])]) : [];
}

/** Returns the flags whose criteria the affirmed findings meet: emergencies first, then by fit. */
export function findRedFlags(
  rules: RedFlagRule[],
  analysis: TextAnalysis,
  similarity: Similarity,
): RedFlag[] {
  const mentions = uniqBy(
    analysis.mentions.filter(({ assertion }) => assertion === 'affirmed'),
    ({ conceptId }) => conceptId,
  );
  const redFlags = rules.flatMap(({ id, name, urgency, advice, criteria }) => {
    const matches = criteria.flatMap((criterion) => matchCriterion(criterion, mentions));
    return matches.length > 0
      ? [{ id, name, urgency, advice, evidence: quoteSpans(analysis.text, matches) }]
      : [];
  });
  return orderBy(
    redFlags,
    [({ urgency }) => urgency === 'emergency', ({ id }) => similarity.getScore(`red-flag/${id}`)],
    ['desc', 'desc'],
  );
}
