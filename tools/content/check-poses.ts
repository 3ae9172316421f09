import { findPoseErrors } from '../exercise-figures';
import type { Content } from './load-content';
import type { ContentError } from './source-reader';

/** Returns an error for each pose that the figure generator cannot solve as written. */
export function checkPoses(exercises: Content['exercises']): ContentError[] {
  return exercises.flatMap(({ file, entry }) =>
    findPoseErrors(entry).map((message) => ({ file, field: `${entry.id}.pose`, message })),
  );
}
