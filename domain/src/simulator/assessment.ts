import { difference, intersection, sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { HISTORY_AREAS, type Scenario, type ScreeningId } from '../content/scenario';
import { writeFeedback } from './feedback';
import type { ClinicalIntent } from './intents';
import { getClinicalAnswer } from './patient-reply';
import { BREADTH_AREA_COUNT, MAX_POINTS, MISSED_RED_FLAG_SCORE_CAP } from './rubric';
import { listAnsweredIntents, type Assessment, type Exchange, type Finding } from './session';

function scoreCriterion(label: string, maxPoints: number, fraction: number) {
  return { label, maxPoints, points: Math.round(maxPoints * Math.min(1, fraction)) };
}

/** Scores which areas were asked about. Order, wording and repetition earn nothing. */
export function assessInterview(scenario: Scenario, exchanges: Exchange[]): Assessment {
  const { keyAreas, redFlags, presentRedFlags } = scenario;
  const answeredIntents = listAnsweredIntents(exchanges);
  const isAsked = (intent: ClinicalIntent) => answeredIntents.includes(intent);

  const askedAreas = HISTORY_AREAS.filter(isAsked);
  const askedRedFlags = redFlags.filter(isAsked);
  const missedAreas = difference(keyAreas, askedAreas);
  const missedRedFlags = difference(redFlags, askedRedFlags);
  const isScoreCapped = intersection(missedRedFlags, presentRedFlags).length > 0;

  const getWeight = (id: ScreeningId) => (presentRedFlags.includes(id) ? 2 : 1);
  const rubric = [
    scoreCriterion(
      'Key questions',
      MAX_POINTS.keyAreas,
      keyAreas.filter(isAsked).length / keyAreas.length,
    ),
    scoreCriterion(
      'Red-flag screening',
      MAX_POINTS.screening,
      sumBy(askedRedFlags, getWeight) / sumBy(redFlags, getWeight),
    ),
    scoreCriterion(
      'Wider history',
      MAX_POINTS.breadth,
      difference(askedAreas, keyAreas).length / BREADTH_AREA_COUNT,
    ),
  ];
  const totalPoints = sumBy(rubric, ({ points }) => points);

  const toFinding = (id: ClinicalIntent): Finding => ({
    id,
    answer: getClinicalAnswer(scenario, id),
    isSerious: presentRedFlags.some((presentId) => presentId === id),
  });
  const listSeriousFirst = (ids: ScreeningId[]) =>
    sortBy(ids.map(toFinding), [({ isSerious }) => !isSerious]);

  const result = {
    score: isScoreCapped ? Math.min(totalPoints, MISSED_RED_FLAG_SCORE_CAP) : totalPoints,
    rubric,
    askedAreas,
    missedAreas: missedAreas.map(toFinding),
    askedRedFlags: listSeriousFirst(askedRedFlags),
    missedRedFlags: listSeriousFirst(missedRedFlags),
    teachingPoint: scenario.teachingPoint,
    pathologyIds: scenario.pathologyIds,
  };
  return { ...result, feedback: writeFeedback(result, exchanges) };
}
