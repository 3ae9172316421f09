import { readFileSync } from 'node:fs';
import path from 'node:path';
import { render } from '@testing-library/react-native';
import { LinkHandlerContext, MarkdownContent } from '@/components/reader/markdown/MarkdownContent';
import { createTypography, TypographyContext } from '@/components/reader/markdown/typography';
import { PALETTES } from '@/constants/theme';
import { PACK_DIRECTORY } from './support/in-memory-api';

const LEFTOVER_MARKUP = /\*\*|__|`|\[!|\]\(|^#+ |\| ?-{3}|<\/?[a-z]+ ?\/?>|&[a-z]+;|\$\$|\\[a-z(]/m;
const typography = createTypography({
  palette: PALETTES.light,
  fontSize: 18,
  fontScale: 1,
  pageWidth: 390,
});

const readPackFile = (name: string) =>
  JSON.parse(readFileSync(path.join(PACK_DIRECTORY, name), 'utf8'));
const removeWhitespace = (text: string) => text.replace(/\s/g, '');

function extractText(node): string {
  if (typeof node === 'string') return node;
  return node.props['aria-hidden'] ? '' : (node.children ?? []).map(extractText).join('');
}

function renderTexts(blocks): string[] {
  const { toJSON } = render(
    <TypographyContext value={typography}>
      <LinkHandlerContext value={() => {}}>
        {blocks.map((block, index) => (
          <MarkdownContent key={index} block={block} />
        ))}
      </LinkHandlerContext>
    </TypographyContext>,
  );
  return toJSON().map(extractText);
}

const topicIds = readPackFile('catalogue.json').topics.map(({ id }) => id);

test('the pack has 229 topics', () => {
  expect(topicIds).toHaveLength(229);
});

test('every topic renders all of its text with no leftover markup', () => {
  for (const topicId of topicIds) {
    const { blocks } = readPackFile(`topics/${topicId}.json`);
    const markdownBlocks = blocks.filter((block) => 'markdown' in block);
    const renderedTexts = renderTexts(markdownBlocks);
    const plainTexts = blocks.filter((block) => !('markdown' in block)).map((block) => block.text);

    expect([...renderedTexts, ...plainTexts].filter((text) => LEFTOVER_MARKUP.test(text))).toEqual(
      [],
    );
    // List markers make a rendered block longer than its text, never shorter.
    const truncatedBlocks = markdownBlocks.filter(
      (block, index) =>
        removeWhitespace(renderedTexts[index]).length < removeWhitespace(block.text).length,
    );
    expect(truncatedBlocks).toEqual([]);
  }
});
