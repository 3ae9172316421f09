import { formatHoldTime } from '../library/labels';
import type { LibrarySummary } from '../pack/library';
import type { FieldsOf } from './fields';

/** Returns a starting dose for `exercise`, from the library's own values where it has them. */
export function createDefaultPrescription(
  exercise: Pick<LibrarySummary, 'id' | 'title' | 'isStretch' | 'reps' | 'holdSec'>,
): FieldsOf<'prescription'> {
  return {
    exerciseId: exercise.id,
    exerciseName: exercise.title,
    sets: exercise.isStretch ? 1 : 2,
    reps: exercise.reps ?? (exercise.holdSec ? 1 : 10),
    holdSec: exercise.holdSec ?? null,
    note: '',
  };
}

export function formatDose({ sets, reps, holdSec }: FieldsOf<'prescription'>): string {
  const dose = `${sets} ${sets === 1 ? 'set' : 'sets'} of ${reps}`;
  return holdSec === null ? dose : `${dose}, hold ${formatHoldTime(holdSec)}`;
}
