import { groupBy, sortBy } from 'es-toolkit/array';
import { countDaysBetween } from '../calendar/dates';
import type { ClinicalCase } from '../content/clinical-case';

/** The date of index 0 when there is no anchor. */
const EPOCH_DATE = '2027-01-01';

/** A case id and the date on which it was served. */
export interface RotationAnchor {
  id: string;
  date: string;
}

/** Orders `cases` so that each area is spread evenly over the whole cycle. */
export function createRotation<Case extends Pick<ClinicalCase, 'area'>>(cases: Case[]): Case[] {
  const areaGroups = Object.values<Case[]>(groupBy(cases, ({ area }) => area));
  const entries = areaGroups.flatMap((group) =>
    group.map((clinicalCase, index) => ({ clinicalCase, cycleFraction: index / group.length })),
  );
  return sortBy(entries, ['cycleFraction']).map(({ clinicalCase }) => clinicalCase);
}

/**
 * Returns the case for `date`, wrapping around at the end of `rotation`. Counting from `anchor`
 * continues the cycle after the last served case when the length of `rotation` has changed.
 */
export function selectCase<Case extends Pick<ClinicalCase, 'id'>>(
  rotation: Case[],
  date: string,
  anchor: RotationAnchor | null,
): Case {
  const anchorIndex = rotation.findIndex(({ id }) => id === anchor?.id);
  const index =
    anchor && anchorIndex !== -1
      ? anchorIndex + countDaysBetween(anchor.date, date)
      : countDaysBetween(EPOCH_DATE, date);
  const selectedCase = rotation.at(index % rotation.length);
  if (!selectedCase) throw new Error('rotation must contain at least one case');
  return selectedCase;
}
