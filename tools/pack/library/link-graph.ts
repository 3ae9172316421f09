import { getItemKey, type ItemReference, type ItemType } from '@plinth/domain/content/vocabulary';
import type { Content } from '../../content/load-content';

export type Link = [ItemReference, ItemReference];

/** An undirected graph, so a link declared on either end is visible from both. */
export function createLinkGraph(links: Link[]) {
  const neighboursByKey = new Map<string, Map<string, ItemReference>>();

  function addNeighbour(item: ItemReference, neighbour: ItemReference): void {
    const neighbours = neighboursByKey.get(getItemKey(item)) ?? new Map<string, ItemReference>();
    neighboursByKey.set(getItemKey(item), neighbours.set(getItemKey(neighbour), neighbour));
  }

  for (const [source, target] of links) {
    addNeighbour(source, target);
    addNeighbour(target, source);
  }

  /** Returns each neighbour once, in the order of `links`. */
  function listNeighbours(item: ItemReference): ItemReference[] {
    return [...(neighboursByKey.get(getItemKey(item))?.values() ?? [])];
  }

  function listNeighbourIds(item: ItemReference, neighbourType: ItemType): string[] {
    return listNeighbours(item).flatMap(({ type, id }) => (type === neighbourType ? id : []));
  }

  return { listNeighbours, listNeighbourIds };
}

function createLinks(source: ItemReference, type: ItemType, ids: string[]): Link[] {
  return ids.map((id) => [source, { type, id }]);
}

/** Returns the links in the `<type>Ids` fields of the source. */
export function listDeclaredLinks(content: Content): Link[] {
  return [
    ...content.tests.flatMap(({ entry }) =>
      createLinks({ type: 'test', id: entry.id }, 'pathology', entry.pathologyIds),
    ),
    ...content.pathologies.flatMap(({ entry }) => {
      const pathology: ItemReference = { type: 'pathology', id: entry.id };
      return [
        ...createLinks(pathology, 'test', entry.testIds),
        ...createLinks(pathology, 'scale', entry.scaleIds),
        ...createLinks(pathology, 'exercise', entry.exerciseIds),
        ...createLinks(pathology, 'topic', entry.topicIds),
      ];
    }),
    ...content.scales.flatMap(({ entry }) =>
      createLinks({ type: 'scale', id: entry.id }, 'topic', entry.topicIds),
    ),
  ];
}
