import { describe, expect, it } from 'vitest';
import { listExerciseFiles, readExerciseFile } from '../exercise-files';
import { findDuplicatePoses, findPoseErrors } from '../index';

const exercises = listExerciseFiles().flatMap(readExerciseFile);

describe('content/exercises', () => {
  it('has no pose errors', { timeout: 60_000 }, () => {
    const errors = exercises.flatMap((exercise) =>
      findPoseErrors(exercise).map((error) => `${exercise.id}: ${error}`),
    );
    expect(errors).toEqual([]);
  });

  it('has no two exercises with the same pose', () => {
    expect(findDuplicatePoses(exercises)).toEqual([]);
  });
});
