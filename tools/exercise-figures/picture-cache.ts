import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, rename } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Exercise } from '@plinth/domain/content/exercise';
import type { Sharp } from 'sharp';
import { drawExercise } from './render/draw-exercise';

const SOURCE_DIRECTORY = path.dirname(fileURLToPath(import.meta.url));
const WEBP_OPTIONS = { quality: 78, effort: 1 };
/** Exercises that may wait for sharp's encoder threads while the next one is drawn. */
const MAX_PENDING_EXERCISES = 8;

async function hashGeneratorSource(): Promise<string> {
  const fileNames = await readdir(SOURCE_DIRECTORY, { recursive: true });
  const sourceNames = fileNames
    .filter((name) => name.endsWith('.ts') && !name.includes('__tests__'))
    .sort();
  const sources = await Promise.all(
    sourceNames.map((name) => readFile(path.join(SOURCE_DIRECTORY, name), 'utf8')),
  );
  return hashValue(sources);
}

function hashValue(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 12);
}

/** Writes through a temporary file, so that an interrupted run leaves no truncated cache entry. */
async function writePicture(image: Sharp, filePath: string): Promise<void> {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  await image.webp(WEBP_OPTIONS).toFile(temporaryPath);
  await rename(temporaryPath, filePath);
}

function drawNamedExercise(exercise: Pick<Exercise, 'id' | 'pose'>): Sharp[] {
  try {
    return drawExercise(exercise);
  } catch (cause) {
    throw new Error(`Cannot draw exercise "${exercise.id}": ${String(cause)}`, { cause });
  }
}

/** Returns the absolute paths of each exercise's start and end WebP, drawing those not cached. */
export async function renderExercisePictures(
  exercises: Pick<Exercise, 'id' | 'pose'>[],
  cacheDirectory: string,
): Promise<Map<string, string[]>> {
  await mkdir(cacheDirectory, { recursive: true });
  const cachedNames = new Set(await readdir(cacheDirectory));
  const sourceHash = await hashGeneratorSource();
  const pathsById = new Map<string, string[]>();
  const pendingWrites: Promise<unknown>[] = [];

  for (const exercise of exercises) {
    const hash = hashValue([sourceHash, exercise.id, exercise.pose]);
    const fileNames = ['start', 'end'].map(
      (phaseName) => `${exercise.id}-${phaseName}-${hash}.webp`,
    );
    const filePaths = fileNames.map((name) => path.resolve(cacheDirectory, name));
    pathsById.set(exercise.id, filePaths);
    if (fileNames.every((name) => cachedNames.has(name))) continue;

    const images = drawNamedExercise(exercise);
    pendingWrites.push(
      Promise.all(images.map((image, index) => writePicture(image, filePaths[index]!))),
    );
    if (pendingWrites.length > MAX_PENDING_EXERCISES) await pendingWrites.shift();
  }
  await Promise.all(pendingWrites);
  return pathsById;
}
