import type { Page } from '@playwright/test';
import { getTopicPath } from '@plinth/domain/pack/paths';
import { buildTopicDocument } from '../../../tools/pack/build-curriculum';
import { replacePackFile } from './replace-pack-file';

export const FIXTURE_TOPIC_PATH = '/topic/fixture';

const WORDS =
  'the tendon carries load from muscle to bone and stiffens as strain rises over time'.split(' ');

/** Returns a paragraph that starts with `label`. Its length varies with `seed`. */
export function createParagraph(label: string, seed: number): string {
  const words = Array.from(
    { length: 25 + ((seed * 37) % 70) },
    (_, index) => WORDS[(index * 7 + seed) % WORDS.length],
  );
  return `${label} ${words.join(' ')}.`;
}

/** Returns `sectionCount` sections, "Section 1" onwards, of three paragraphs each. */
export function createSections(sectionCount: number): string {
  const sections = Array.from({ length: sectionCount }, (_, index) => [
    `## Section ${index + 1}`,
    ...[1, 2, 3].map((number) =>
      createParagraph(`Passage ${index + 1}.${number}`, index * 3 + number),
    ),
  ]);
  return sections.flat().join('\n\n');
}

/** Adds a free topic with the Markdown `body` to the pack that `page` receives. */
export async function publishFixtureTopic(page: Page, body: string) {
  const document = buildTopicDocument(
    { id: 'fixture', title: 'Fixture topic', isSample: true, body },
    { id: 'biomechanics', name: 'Biomechanics' },
    (source) =>
      source === 'figures/lever-classes.svg'
        ? { path: 'figures/lever-classes.webp', aspectRatio: 1 }
        : null,
  );
  const { sha256 } = await replacePackFile(page, getTopicPath(document.id), document);
  return { document, sha256 };
}
