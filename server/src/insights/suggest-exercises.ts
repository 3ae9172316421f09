import type { Hypothesis } from '@plinth/domain/ai/consultation';
import type { InsightsRequest, SuggestedExercise } from '@plinth/domain/ai/insights';
import type { Library, PathologyEntry } from '@plinth/domain/pack/library';
import { foldText } from '@plinth/domain/text/normalize';
import { sortBy, uniqBy } from 'es-toolkit/array';

const MAX_EXERCISE_COUNT = 6;
/** From this pain score, only the easiest exercises are suggested. */
const SEVERE_PAIN = 7;

/** The hypotheses in the record take precedence over the best-ranked one. */
function selectPathologies(
  { pathology }: Library,
  recordedNames: string[],
  [bestHypothesis]: Hypothesis[],
): PathologyEntry[] {
  const foldedNames = recordedNames.map(foldText);
  const recordedPathologies = pathology.filter(({ name, otherNames }) =>
    [name, ...otherNames].some((candidate) => foldedNames.includes(foldText(candidate))),
  );
  return recordedPathologies.length > 0
    ? recordedPathologies
    : pathology.filter(({ id }) => id === bestHypothesis?.pathologyId);
}

/** Returns the Library's exercises for the working hypotheses, easiest first. */
export function suggestExercises(
  library: Library,
  record: InsightsRequest,
  hypotheses: Hypothesis[],
): SuggestedExercise[] {
  const isPainSevere = (record.latestPain ?? record.history.pain ?? 0) >= SEVERE_PAIN;
  const candidates = selectPathologies(library, record.hypotheses, hypotheses).flatMap(
    (pathology) =>
      library.exercise
        .filter(
          ({ id, difficulty }) =>
            pathology.exerciseIds.includes(id) && (!isPainSevere || difficulty === 1),
        )
        .map(({ id, name, difficulty }) => ({
          id,
          name,
          difficulty,
          hypothesisName: pathology.name,
        })),
  );
  return sortBy(
    uniqBy(candidates, ({ id }) => id),
    ['difficulty'],
  )
    .slice(0, MAX_EXERCISE_COUNT)
    .map(({ id, name, hypothesisName }) => ({ exerciseId: id, name, hypothesisName }));
}
