import type { Pathology } from '@plinth/domain/content/library';
import type { Library, LibraryType } from '@plinth/domain/pack/library';
import { foldText } from '@plinth/domain/text/normalize';
import { union } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import type { Content } from '../../content/load-content';
import type { Sourced } from '../../content/source-reader';
import type { Pictures } from './build-pictures';
import { createLinkGraph, listDeclaredLinks, type Link } from './link-graph';

function indexIdsByName(pathologies: Pathology[]): Map<string, string> {
  // Names come last, so they override another pathology's other names.
  return new Map([
    ...pathologies.flatMap(({ id, otherNames }) =>
      otherNames.map((name) => [foldText(name), id] as const),
    ),
    ...pathologies.map(({ id, name }) => [foldText(name), id] as const),
  ]);
}

/** `mentionLinks` appear in `related` only: the `<type>Ids` fields drive clinical suggestions. */
export function buildEntries(
  content: Content,
  pictures: Pick<Pictures, 'getPaths'>,
  mentionLinks: Link[],
): Library {
  const declaredLinks = listDeclaredLinks(content);
  const { listNeighbourIds } = createLinkGraph(declaredLinks);
  const { listNeighbours } = createLinkGraph([...declaredLinks, ...mentionLinks]);
  const pathologies = content.pathologies.map(({ entry }) => entry);
  const pathologyIdByName = indexIdsByName(pathologies);

  function addRelated<Entry extends { id: string }>(type: LibraryType, sources: Sourced<Entry>[]) {
    return sources.map(({ entry }) => ({
      ...entry,
      related: listNeighbours({ type, id: entry.id }),
    }));
  }

  function listDifferentialIds({ id, differentials }: Pathology): (string | null)[] {
    return differentials
      .map((name) => pathologyIdByName.get(foldText(name)) ?? null)
      .map((differentialId) => (differentialId === id ? null : differentialId));
  }

  return {
    test: addRelated('test', content.tests).map((entry) => ({
      ...entry,
      pathologyIds: union(
        entry.pathologyIds,
        listNeighbourIds({ type: 'test', id: entry.id }, 'pathology'),
      ),
    })),
    scale: addRelated('scale', content.scales),
    pathology: addRelated('pathology', content.pathologies).map((entry) => ({
      ...entry,
      testIds: listNeighbourIds({ type: 'pathology', id: entry.id }, 'test'),
      differentialIds: listDifferentialIds(entry),
    })),
    anatomy: addRelated('anatomy', content.anatomy).map((entry) => ({
      ...entry,
      imageUrls: pictures.getPaths({ type: 'anatomy', id: entry.id }),
    })),
    exercise: addRelated('exercise', content.exercises).map((entry) => ({
      ...omit(entry, ['pose']),
      photos: pictures.getPaths({ type: 'exercise', id: entry.id }),
      pathologyIds: listNeighbourIds({ type: 'exercise', id: entry.id }, 'pathology'),
    })),
    glossary: addRelated('glossary', content.glossary),
    symptom: content.symptoms.map(({ entry }) => ({
      ...entry,
      pathologyIds: pathologies
        .filter(({ symptomIds }) => symptomIds.includes(entry.id))
        .map(({ id }) => id),
    })),
  };
}
