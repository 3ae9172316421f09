import { getItemKey } from '@plinth/domain/content/vocabulary';
import { expect, it } from 'vitest';
import { loadContent, type Content } from '../../../content/load-content';
import { splitBlocks } from '../../../content/split-blocks';
import { CONTENT_SOURCE_DIRECTORY } from '../../../directories';
import { buildEntries } from '../build-entries';
import { EXCLUDED_TARGETS } from '../link-exclusions';
import { linkMentions } from '../link-mentions';

const { content } = loadContent(CONTENT_SOURCE_DIRECTORY);
const { topics: linkedTopics, links } = linkMentions(content);
const { symptom: symptoms, ...library } = buildEntries(content, { getPaths: () => [] }, links);
const relatedKeysByKey = new Map<string, string[]>(
  Object.entries(library).flatMap(([type, entries]) =>
    entries.map(({ id, related }) => [`${type}/${id}`, related.map(getItemKey)]),
  ),
);
const aclRupture = library.pathology.find(({ id }) => id === 'acl-rupture');

function listDisplayedText(topics: Content['topics']): string[] {
  return topics
    .flatMap(({ entry }) => splitBlocks(entry.title, entry.body, () => null))
    .map(({ kind, text }) => `${kind}: ${text}`);
}

it('leaves the displayed text of every topic unchanged', () => {
  expect(listDisplayedText(linkedTopics)).toEqual(listDisplayedText(content.topics));
});

it('links every pair of entries in both directions', () => {
  const oneWayLinks = [...relatedKeysByKey].flatMap(([key, relatedKeys]) =>
    relatedKeys
      .filter((relatedKey) => !relatedKey.startsWith('topic/'))
      .filter((relatedKey) => !relatedKeysByKey.get(relatedKey)?.includes(key))
      .map((relatedKey) => [key, relatedKey]),
  );

  expect(oneWayLinks).toEqual([]);
});

it('adds the tests that list a pathology to its testIds', () => {
  expect(aclRupture.testIds).toContain('lachman');
});

it('resolves a differential that names another pathology', () => {
  const index = aclRupture.differentials.indexOf('Meniscal tear');

  expect(aclRupture.differentialIds[index]).toBe('meniscal-tear');
});

it('lists the pathologies that share a symptom', () => {
  const { pathologyIds } = symptoms.find(({ id }) => id === 'knee-giving-way');

  expect(pathologyIds).toEqual(expect.arrayContaining(['acl-rupture', 'knee-osteoarthritis']));
});

it('names only existing items in EXCLUDED_TARGETS', () => {
  const topicKeys = content.topics.map(({ entry }) => `topic/${entry.id}`);
  const unknownKeys = Object.entries(EXCLUDED_TARGETS)
    .flat(2)
    .filter((key) => !relatedKeysByKey.has(key) && !topicKeys.includes(key));

  expect(unknownKeys).toEqual([]);
});
