import { getItemKey, type ItemReference, type ItemType } from '@plinth/domain/content/vocabulary';
import { markdownParser, parseItemLink } from '@plinth/domain/reader/markdown';
import { sortBy, uniqBy } from 'es-toolkit/array';
import type { TopicSource } from '../../content/load-content';
import type { Mention, MentionFinder } from './find-mentions';

type Token = ReturnType<typeof markdownParser.parse>[number];

const MAX_LINKS_PER_PARAGRAPH = 3;
/** For a list item, a table row and a callout's paragraph, which are short and set close. */
const MAX_LINKS_PER_NESTED_PASSAGE = 1;
/** Which mentions are linked when a passage has more than its limit. */
const TYPE_PRIORITY: ItemType[] = ['test', 'scale', 'pathology', 'anatomy', 'glossary'];
const LINK_IMAGE_OR_CODE = /!?\[[^\]]*\]\([^)]*\)|`[^`]*`/g;

/** Returns the line range of each paragraph and table body row. */
function listPassages(tokens: Token[]) {
  return tokens.flatMap(({ type, map, level }, index) => {
    const isBodyRow = type === 'tr_open' && tokens[index - 1]?.type !== 'thead_open';
    if (!map || (type !== 'paragraph_open' && !isBodyRow)) return [];
    const maxLinkCount = level === 0 ? MAX_LINKS_PER_PARAGRAPH : MAX_LINKS_PER_NESTED_PASSAGE;
    return { startLine: map[0], endLine: map[1], maxLinkCount };
  });
}

/** Hides links, images and code from the mention finder, and keeps every offset. */
function maskMarkup(markdown: string): string {
  return markdown.replace(LINK_IMAGE_OR_CODE, (markup) => '#'.repeat(markup.length));
}

function insertLinks(markdown: string, mentions: Mention[]): string {
  let linkedMarkdown = '';
  let offset = 0;
  for (const { start, end, target } of sortBy(mentions, ['start'])) {
    const link = `[${markdown.slice(start, end)}](plinth:${target.type}/${target.id})`;
    linkedMarkdown += markdown.slice(offset, start) + link;
    offset = end;
  }
  return linkedMarkdown + markdown.slice(offset);
}

/**
 * Links the first mention of each Library entry in `topic.body`. The entries that the title names
 * are the topic's own subject matter: they are returned as `subjects` and are not linked.
 */
export function linkTopic(
  topic: Pick<TopicSource, 'id' | 'title' | 'body'>,
  findMentions: MentionFinder,
) {
  const source: ItemReference = { type: 'topic', id: topic.id };
  const tokens = markdownParser.parse(topic.body, {});
  const lines = topic.body.split(/\r\n?|\n/);
  const subjects = findMentions(topic.title, source).map(({ target }) => target);
  const targets = tokens
    .flatMap((token) => token.children ?? [])
    .flatMap((token) => token.attrGet('href') ?? [])
    .flatMap((href) => parseItemLink(href) ?? []);
  // A section defines the term in its heading, so the glossary would only repeat it.
  const definedTerms = findMentions(
    lines.filter((line) => line.startsWith('#')).join('\n'),
    source,
  ).flatMap(({ target }) => (target.type === 'glossary' ? target : []));
  const skippedKeys = new Set([...subjects, ...definedTerms, ...targets].map(getItemKey));

  for (const { startLine, endLine, maxLinkCount } of listPassages(tokens)) {
    const markdown = lines.slice(startLine, endLine).join('\n');
    const candidates = uniqBy(findMentions(maskMarkup(markdown), source), ({ target }) =>
      getItemKey(target),
    ).filter(({ target }) => !skippedKeys.has(getItemKey(target)));
    const mentions = sortBy(candidates, [({ target }) => TYPE_PRIORITY.indexOf(target.type)]).slice(
      0,
      maxLinkCount,
    );

    lines.splice(startLine, endLine - startLine, ...insertLinks(markdown, mentions).split('\n'));
    for (const { target } of mentions) {
      targets.push(target);
      skippedKeys.add(getItemKey(target));
    }
  }
  return { body: lines.join('\n'), subjects, targets };
}
