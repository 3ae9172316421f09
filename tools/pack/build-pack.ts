import path from 'node:path';
import type { Catalogue } from '@plinth/domain/pack/catalogue';
import type { Manifest } from '@plinth/domain/pack/manifest';
import { CATALOGUE_PATH } from '@plinth/domain/pack/paths';
import { checkReferences } from '../content/check-references';
import { loadContent } from '../content/load-content';
import { assertValidContent, listEntries } from '../content/source-reader';
import { CACHE_DIRECTORY } from '../directories';
import { buildCases } from './build-cases';
import { buildCurriculum } from './build-curriculum';
import { buildFigures } from './build-figures';
import { buildClinicalFiles } from './clinical/build-clinical-files';
import { buildLibrary } from './library/build-library';
import { createJsonFile } from './output-file';
import { writePack } from './write-pack';

/** Builds the content pack. Throws an error that names file and field when content is invalid. */
export async function buildPack(
  sourceDirectory: string,
  outputDirectory: string,
): Promise<Manifest> {
  const { content, errors: schemaErrors } = loadContent(sourceDirectory);
  assertValidContent([...schemaErrors, ...checkReferences(content)]);

  const figures = await buildFigures(content, path.join(CACHE_DIRECTORY, 'figures'));
  const library = await buildLibrary(content, path.join(CACHE_DIRECTORY, 'exercises'));
  const curriculum = buildCurriculum({ ...content, topics: library.linkedTopics }, (source) => {
    const figure = figures.get(source);
    return figure ? { path: figure.path, aspectRatio: figure.aspectRatio } : null;
  });
  const catalogue: Catalogue = {
    subjects: curriculum.subjects,
    topics: curriculum.topics,
    library: library.summaries,
    symptoms: library.symptoms,
    entriesByTopicId: library.entriesByTopicId,
  };

  return writePack(
    [
      createJsonFile(CATALOGUE_PATH, catalogue, 'free'),
      ...curriculum.files,
      ...buildCases(listEntries(content.cases)),
      ...buildClinicalFiles(content, library.entries, catalogue),
      ...figures.values(),
      ...library.files,
    ],
    outputDirectory,
  );
}
