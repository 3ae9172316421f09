import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getItemKey, type ItemReference } from '@plinth/domain/content/vocabulary';
import type { Content } from '../../content/load-content';
import { renderExercisePictures } from '../../exercise-figures';
import type { OutputFile } from '../output-file';

const PHASE_NAMES = ['start', 'end'];

export interface Pictures {
  files: OutputFile[];
  getPaths(item: ItemReference): string[];
}

function readPicture(sourceFile: string, packPath: string): OutputFile {
  return { path: packPath, body: readFileSync(sourceFile), access: 'free' };
}

/** Reads the committed anatomy renders, and draws the exercises that `cacheDirectory` lacks. */
export async function buildPictures(content: Content, cacheDirectory: string): Promise<Pictures> {
  const filesByKey = new Map<string, OutputFile[]>();

  const exercises = content.exercises.map(({ entry }) => entry);
  for (const [id, sourceFiles] of await renderExercisePictures(exercises, cacheDirectory)) {
    const files = sourceFiles.map((drawingFile, index) => {
      const fileName = `${id}-${PHASE_NAMES[index]}.webp`;
      const photoFile = path.join(content.directory, 'exercises', 'photos', fileName);
      return readPicture(existsSync(photoFile) ? photoFile : drawingFile, `exercises/${fileName}`);
    });
    filesByKey.set(getItemKey({ type: 'exercise', id }), files);
  }

  for (const { id } of content.anatomy.map(({ entry }) => entry)) {
    const sourceFile = path.join(content.directory, 'anatomy', 'pictures', `${id}.webp`);
    const file = readPicture(sourceFile, `anatomy/${id}.webp`);
    filesByKey.set(getItemKey({ type: 'anatomy', id }), [file]);
  }

  return {
    files: [...filesByKey.values()].flat(),
    getPaths: (item) => (filesByKey.get(getItemKey(item)) ?? []).map((file) => file.path),
  };
}
