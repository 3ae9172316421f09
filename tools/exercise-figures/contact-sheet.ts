import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';
import { findDuplicatePoses } from './duplicate-poses';
import { listExerciseFiles, readExerciseFile, type PosedExercise } from './exercise-files';
import { PoseError } from './lookup';
import { findPoseErrors } from './pose-errors';
import { drawExercise } from './render/draw-exercise';

const USAGE =
  'Usage: tsx tools/exercise-figures/contact-sheet.ts <exercises.yaml> <output directory> [ids...]';
const COLUMN_COUNT = 3;
const PAIRS_PER_SHEET = 12;
const THUMBNAIL = { width: 320, height: 240, channels: 3 } as const;
const TITLE_HEIGHT = 28;
const CELL_WIDTH = 2 * THUMBNAIL.width + 16;
const CELL_HEIGHT = THUMBNAIL.height + TITLE_HEIGHT;

function createTitle(exerciseId: string): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${CELL_WIDTH}" height="${TITLE_HEIGHT}">
      <text x="4" y="21" font-family="sans-serif" font-size="18">${exerciseId}</text>
    </svg>`,
  );
}

async function createThumbnails(exercise: PosedExercise): Promise<Buffer[]> {
  try {
    return await Promise.all(
      drawExercise(exercise).map((image) => image.resize(THUMBNAIL.width).raw().toBuffer()),
    );
  } catch (error) {
    // findPoseErrors reports a pose that cannot be parsed; its cell stays empty.
    if (error instanceof PoseError) return [];
    throw error;
  }
}

async function createCell(exercise: PosedExercise, cellIndex: number): Promise<OverlayOptions[]> {
  const left = (cellIndex % COLUMN_COUNT) * CELL_WIDTH;
  const top = Math.floor(cellIndex / COLUMN_COUNT) * CELL_HEIGHT;
  const thumbnails = await createThumbnails(exercise);
  return [
    { input: createTitle(exercise.id), left, top },
    ...thumbnails.map((input, index) => ({
      input,
      raw: THUMBNAIL,
      left: left + index * (THUMBNAIL.width + 2),
      top: top + TITLE_HEIGHT,
    })),
  ];
}

async function writeSheet(exercises: PosedExercise[], filePath: string): Promise<void> {
  const cells = await Promise.all(exercises.map(createCell));
  const width = Math.min(exercises.length, COLUMN_COUNT) * CELL_WIDTH;
  const height = Math.ceil(exercises.length / COLUMN_COUNT) * CELL_HEIGHT;
  await sharp({ create: { width, height, channels: 3, background: 'white' } })
    .composite(cells.flat())
    .png()
    .toFile(filePath);
}

function readOtherExercises(inputPath: string): PosedExercise[] {
  return listExerciseFiles()
    .filter((filePath) => filePath !== path.resolve(inputPath))
    .flatMap((filePath) => {
      try {
        return readExerciseFile(filePath);
      } catch {
        console.warn(`The duplicate check skipped ${filePath}, which cannot be parsed`);
        return [];
      }
    });
}

const [inputPath, outputDirectory, ...requestedIds] = process.argv.slice(2);
if (!inputPath || !outputDirectory) {
  console.error(USAGE);
  process.exit(2);
}

const fileExercises = readExerciseFile(inputPath);
const exercises = fileExercises.filter(
  ({ id }) => requestedIds.length === 0 || requestedIds.includes(id),
);
const selectedIds = new Set(exercises.map(({ id }) => id));

await mkdir(outputDirectory, { recursive: true });
for (let offset = 0; offset < exercises.length; offset += PAIRS_PER_SHEET) {
  const filePath = path.join(
    outputDirectory,
    `${path.parse(inputPath).name}-sheet-${offset / PAIRS_PER_SHEET + 1}.png`,
  );
  await writeSheet(exercises.slice(offset, offset + PAIRS_PER_SHEET), filePath);
  console.log(filePath);
}

const errors = [
  ...requestedIds
    .filter((id) => !selectedIds.has(id))
    .map((id) => `${id}: not found in ${inputPath}`),
  ...exercises.flatMap((exercise) =>
    findPoseErrors(exercise).map((error) => `${exercise.id}: ${error}`),
  ),
  ...findDuplicatePoses([...readOtherExercises(inputPath), ...fileExercises]).map(
    ([firstId, secondId]) => `${secondId}: same pose as ${firstId}`,
  ),
];
console.log([...errors, `${exercises.length} exercises, ${errors.length} errors`].join('\n'));
process.exitCode = errors.length > 0 ? 1 : 0;
