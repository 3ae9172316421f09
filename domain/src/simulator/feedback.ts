import { compact, uniq } from 'es-toolkit/array';
import type { HistoryArea } from '../content/scenario';
import { CLINICAL_INTENT_LABELS, type ClinicalIntent } from './intents';
import { MISSED_RED_FLAG_SCORE_CAP } from './rubric';
import { listAnsweredIntents, type Assessment, type Exchange, type Finding } from './session';

type Result = Omit<Assessment, 'feedback'>;

const MAX_LISTED_COUNT = 4;
const MIN_REPORTED_REPEAT_COUNT = 3;
const ROUTINE_AREAS: HistoryArea[] = ['medical-history', 'medication', 'concerns', 'goals'];

const listIds = (findings: Finding[]) => findings.map(({ id }) => id);
const listSeriousIds = (findings: Finding[]) => listIds(findings.filter((item) => item.isSerious));

/** Labels contain commas, so they are separated by semicolons. */
function formatLabels(ids: ClinicalIntent[]): string {
  const labels: string[] = ids.slice(0, MAX_LISTED_COUNT).map((id) => CLINICAL_INTENT_LABELS[id]);
  if (ids.length > labels.length) labels.push(`and ${ids.length - labels.length} more`);
  return labels.join('; ').toLowerCase();
}

function describeScreening({ askedRedFlags, missedRedFlags }: Result): string {
  const missedSeriousIds = listSeriousIds(missedRedFlags);
  const foundSeriousIds = listSeriousIds(askedRedFlags);
  if (missedSeriousIds.length > 0) {
    return `This patient had something serious to tell you, and you did not ask: ${formatLabels(missedSeriousIds)}. That limits the score to ${MISSED_RED_FLAG_SCORE_CAP}.`;
  }
  if (foundSeriousIds.length > 0) {
    return `You uncovered every red flag that this patient has: ${formatLabels(foundSeriousIds)}.`;
  }
  return missedRedFlags.length > 0
    ? 'The screening questions that you left out would have raised no alarm this time, but only asking can show that.'
    : 'You screened for every red flag that matters in this presentation.';
}

function describeKeyAreas({ missedAreas }: Result): string {
  return missedAreas.length === 0
    ? 'You covered all the key questions for this patient.'
    : `The key questions that would have told you most: ${formatLabels(listIds(missedAreas))}.`;
}

function describeRoutineAreas({ askedAreas }: Result): string | null {
  const missedIds = ROUTINE_AREAS.filter((area) => !askedAreas.includes(area));
  return missedIds.length > 0 ? `Include in every history: ${formatLabels(missedIds)}.` : null;
}

function describeRepetition(exchanges: Exchange[]): string | null {
  const intents = listAnsweredIntents(exchanges);
  const repeatCount = intents.length - uniq(intents).length;
  return repeatCount >= MIN_REPORTED_REPEAT_COUNT
    ? `You returned ${repeatCount} times to something that the patient had already told you. An area counts only once.`
    : null;
}

/** Returns paragraphs separated by blank lines, with red flags first. */
export function writeFeedback(result: Result, exchanges: Exchange[]): string {
  return compact([
    describeScreening(result),
    describeKeyAreas(result),
    describeRoutineAreas(result),
    describeRepetition(exchanges),
  ]).join('\n\n');
}
