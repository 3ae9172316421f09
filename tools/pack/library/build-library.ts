import type { LibraryType } from '@plinth/domain/pack/library';
import { getLibraryPath, SERVER_LIBRARY_PATH } from '@plinth/domain/pack/paths';
import type { Content } from '../../content/load-content';
import { createJsonFile } from '../output-file';
import { buildEntries } from './build-entries';
import { buildPictures } from './build-pictures';
import { buildSummaries } from './build-summaries';

/** Returns the Library's pack and server files, and its parts of the catalogue. */
export async function buildLibrary(content: Content, pictureCacheDirectory: string) {
  const pictures = await buildPictures(content, pictureCacheDirectory);
  const library = buildEntries(content, pictures, []);
  const { symptom: symptoms, ...entries } = library;
  const detailFiles = (Object.keys(entries) as LibraryType[]).map((type) =>
    createJsonFile(getLibraryPath(type), entries[type], 'free'),
  );
  return {
    files: [
      ...detailFiles,
      ...pictures.files,
      createJsonFile(SERVER_LIBRARY_PATH, library, 'server'),
    ],
    summaries: buildSummaries(entries),
    symptoms,
  };
}
