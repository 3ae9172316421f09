import type { Block, FigureImage } from '@plinth/domain/reader/document';
import { markdownParser } from '@plinth/domain/reader/markdown';
import { splitWords } from '@plinth/domain/text/normalize';
import GithubSlugger from 'github-slugger';

type Token = ReturnType<typeof markdownParser.parse>[number];
export type ImageResolver = (source: string) => FigureImage | null;

const CALLOUT_MARKER = /^\s*>\s*\[!(EXAM|CAUTION)\][ \t]*\n?/i;

function extractInlineText(token: Token): string {
  return (token.children ?? [])
    .map((child) => (child.type.endsWith('break') ? ' ' : child.content))
    .join('');
}

function extractText(tokens: Token[]): { text: string; wordCount: number } {
  const text = tokens
    .map((token) => (token.type === 'inline' ? extractInlineText(token) : token.content))
    .filter(Boolean)
    .join('\n');
  return { text, wordCount: splitWords(text).length };
}

function groupTopLevelTokens(tokens: Token[]): Token[][] {
  const groups: Token[][] = [];
  for (const token of tokens) {
    if (token.level === 0 && token.nesting >= 0) groups.push([]);
    groups.at(-1)?.push(token);
  }
  return groups;
}

/** Returns the values of `attribute` on all inline tokens in `markdown`. */
export function listAttributeValues(markdown: string, attribute: 'href' | 'src'): string[] {
  return markdownParser
    .parse(markdown, {})
    .flatMap((token) => token.children ?? [])
    .flatMap((token) => token.attrGet(attribute) ?? []);
}

/** Splits a topic on its top-level Markdown tokens, so that the Reader can render each alone. */
export function splitBlocks(title: string, body: string, resolveImage: ImageResolver): Block[] {
  const lines = body.split(/\r\n?|\n/);
  const slugger = new GithubSlugger();

  function createBlock(tokens: Token[]): Block {
    const [opening, inline] = tokens;
    const markdown = lines
      .slice(...(opening?.map ?? []))
      .join('\n')
      .trimEnd();
    const fields = extractText(tokens);

    if (opening?.type === 'heading_open') {
      const level = ['h1', 'h2'].includes(opening.tag) ? 2 : 3;
      return { kind: 'heading', headingId: slugger.slug(fields.text), level, ...fields };
    }

    const calloutType = CALLOUT_MARKER.exec(markdown)?.[1];
    if (calloutType) {
      const content = markdown.replace(CALLOUT_MARKER, '').replace(/^ {0,3}> ?/gm, '');
      return {
        kind: calloutType.toUpperCase() === 'EXAM' ? 'exam' : 'caution',
        markdown: content,
        ...extractText(markdownParser.parse(content, {})),
      };
    }

    const imageSource = inline?.children?.length === 1 && inline.children[0]?.attrGet('src');
    if (imageSource) return { kind: 'figure', image: resolveImage(imageSource), ...fields };

    return { kind: opening?.type === 'table_open' ? 'table' : 'prose', markdown, ...fields };
  }

  const bodyBlocks = groupTopLevelTokens(markdownParser.parse(body, {})).map(createBlock);
  return [{ kind: 'title', text: title, wordCount: 0 }, ...bodyBlocks];
}
