import type { InsightsRequest } from '@plinth/domain/ai/insights';
import { splitSentences } from '@plinth/domain/clinical-text/tokenize';
import { compact, uniq } from 'es-toolkit/array';

const MAX_QUOTED_SENTENCE_COUNT = 2;

/** Quotes whole sentences, so that negation and side are kept. Returns "" for empty `text`. */
function quoteField(label: string, text: string): string {
  const lastSentence = splitSentences(text).slice(0, MAX_QUOTED_SENTENCE_COUNT).at(-1);
  return lastSentence ? `${label}: ${text.slice(0, lastSentence.end).trim()}` : '';
}

function describePain({ history, latestPain }: InsightsRequest): string {
  const scores = compact([
    history.pain !== null && `${history.pain}/10 in the history`,
    latestPain !== null && `${latestPain}/10 when last scored`,
  ]);
  return scores.length > 0 ? `Pain: ${scores.join(', ')}` : '';
}

function describeScales({ scaleResults }: InsightsRequest): string[] {
  return uniq(scaleResults.map(({ name }) => name)).map((name) => {
    const totals = scaleResults.filter((result) => result.name === name).map(({ total }) => total);
    return totals.length > 1
      ? `${name}: from ${totals.at(-1)} to ${totals[0]}`
      : `${name}: ${totals[0]}`;
  });
}

/** Returns one line for each recorded fact. It states nothing that is not in `record`. */
export function summarizeRecord(record: InsightsRequest): string {
  const { ageYears, complaint, history, sessionCount, latestNotes } = record;
  return compact([
    ageYears !== null && `Age: about ${ageYears}`,
    quoteField('Complaint', complaint),
    quoteField('Problem', history.chief),
    quoteField('Onset', history.onset),
    quoteField('Worse with', history.aggravating),
    quoteField('Better with', history.relieving),
    describePain(record),
    ...describeScales(record),
    sessionCount > 0 && `Sessions: ${sessionCount}`,
    quoteField('Latest note', latestNotes),
  ]).join('\n');
}
