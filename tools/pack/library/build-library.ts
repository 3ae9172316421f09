import type { LibraryType } from '@plinth/domain/pack/library';
import { getLibraryPath, SERVER_LIBRARY_PATH } from '@plinth/domain/pack/paths';
import type { Content } from '../../content/load-content';
import { createJsonFile } from '../output-file';
import { buildEntries } from './build-entries';
import { buildPictures } from './build-pictures';
import { buildSummaries } from './build-summaries';
import { createLinkGraph, listDeclaredLinks, type Link } from './link-graph';
import { linkMentions } from './link-mentions';

function indexEntriesByTopicId(content: Content, subjectLinks: Link[]) {
  const { listNeighbours } = createLinkGraph([...subjectLinks, ...listDeclaredLinks(content)]);
  return Object.fromEntries(
    content.topics.map(({ entry: { id } }) => [id, listNeighbours({ type: 'topic', id })]),
  );
}

/** Returns the Library's files, its parts of the catalogue, and the topics with links into it. */
export async function buildLibrary(content: Content, pictureCacheDirectory: string) {
  const pictures = await buildPictures(content, pictureCacheDirectory);
  const { topics: linkedTopics, links, subjectLinks } = linkMentions(content);
  const library = buildEntries(content, pictures, links);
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
    entries: library,
    summaries: buildSummaries(entries),
    symptoms,
    entriesByTopicId: indexEntriesByTopicId(content, subjectLinks),
    linkedTopics,
  };
}
