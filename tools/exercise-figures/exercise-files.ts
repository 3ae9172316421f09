import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { exerciseSchema } from '@plinth/domain/content/exercise';
import { parse } from 'yaml';
import { z } from 'zod';

const EXERCISE_DIRECTORY = path.resolve(
  fileURLToPath(import.meta.url),
  '../../../content/exercises',
);

const { id, name, pose } = exerciseSchema.shape;
const posedExerciseSchema = z.object({ id, name, pose });
export type PosedExercise = z.infer<typeof posedExerciseSchema>;

export function listExerciseFiles(): string[] {
  return readdirSync(EXERCISE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.yaml'))
    .sort()
    .map((fileName) => path.join(EXERCISE_DIRECTORY, fileName));
}

/** Reads only the fields that pictures depend on; the content check validates the others. */
export function readExerciseFile(filePath: string): PosedExercise[] {
  return z.array(posedExerciseSchema).parse(parse(readFileSync(filePath, 'utf8')));
}
