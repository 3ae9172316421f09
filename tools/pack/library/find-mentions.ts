import { getItemKey, type ItemReference } from '@plinth/domain/content/vocabulary';
import type { LibraryType } from '@plinth/domain/pack/library';
import type { Content } from '../../content/load-content';
import { EXCLUDED_NAMES, EXCLUDED_TARGETS } from './link-exclusions';
import { createNameMatcher } from './name-matcher';

export interface Mention {
  start: number;
  end: number;
  target: ItemReference;
}

/** `source` is the topic or entry that `text` belongs to. */
export type MentionFinder = (text: string, source: ItemReference) => Mention[];

interface NamedItem extends ItemReference {
  name: string;
  otherNames: string[];
}

/** Exercises are absent, because their names are ordinary phrases such as "Sit to stand". */
export function listNamedItems(content: Content): NamedItem[] {
  const addType = (type: LibraryType, sources: { entry: Omit<NamedItem, 'type'> }[]) =>
    sources.map(({ entry }) => ({ ...entry, type }));
  return [
    ...addType('test', content.tests),
    ...addType('scale', content.scales),
    ...addType('pathology', content.pathologies),
    ...addType('anatomy', content.anatomy),
    ...content.glossary.map(({ entry }) => ({
      ...entry,
      type: 'glossary' as const,
      name: entry.term,
    })),
  ];
}

export function createMentionFinder(items: NamedItem[]): MentionFinder {
  type Name = [name: string, target: ItemReference | null];
  const findNames = createNameMatcher([
    ...EXCLUDED_NAMES.map((name): Name => [name, null]),
    ...items.map(({ type, id, name }): Name => [name, { type, id }]),
    ...items.flatMap(({ type, id, otherNames }) =>
      otherNames.map((name): Name => [name, { type, id }]),
    ),
  ]);

  return function findMentions(text, source) {
    const sourceKey = getItemKey(source);
    const excludedKeys = [sourceKey, ...(EXCLUDED_TARGETS[sourceKey] ?? [])];
    return findNames(text).flatMap(({ start, end, value: target }) =>
      target && !excludedKeys.includes(getItemKey(target)) ? { start, end, target } : [],
    );
  };
}
