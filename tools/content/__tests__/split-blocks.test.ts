import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitBlocks } from '../split-blocks';

const splitBody = (body: string) =>
  splitBlocks('Title', body, (path) => ({ path, aspectRatio: 2 })).slice(1);

test('a callout keeps its nested Markdown and loses its marker', () => {
  expect(splitBody('> [!EXAM]\n> Roots:\n>\n> - **C5**\n> - C6')).toMatchObject([
    { kind: 'exam', markdown: 'Roots:\n\n- **C5**\n- C6', text: 'Roots:\nC5\nC6' },
  ]);
});

test('headings with the same text get different ids', () => {
  expect(splitBody('## Treatment\n\n### Treatment')).toMatchObject([
    { headingId: 'treatment', level: 2 },
    { headingId: 'treatment-1', level: 3 },
  ]);
});

test('an image alone in its paragraph is a figure', () => {
  expect(splitBody('![A caption](figures/a.svg)')).toMatchObject([
    { kind: 'figure', text: 'A caption', image: { path: 'figures/a.svg' } },
  ]);
});

const markdownArbitrary = fc
  .array(
    fc.tuple(fc.constantFrom('', '## ', '### ', '- ', '1. ', '> ', '> [!EXAM]\n> '), fc.lorem()),
    { minLength: 1 },
  )
  .map((parts) => ({
    body: parts.map((part) => part.join('')).join('\n\n'),
    text: parts.map(([, words]) => words).join('\n'),
  }));

test('the blocks hold all of the text, in order', () => {
  fc.assert(
    fc.property(markdownArbitrary, ({ body, text }) => {
      expect(
        splitBody(body)
          .map((block) => block.text)
          .join('\n'),
      ).toBe(text);
    }),
  );
});

test('CRLF line endings give the same blocks as LF', () => {
  fc.assert(
    fc.property(markdownArbitrary, ({ body }) => {
      expect(splitBody(body.replaceAll('\n', '\r\n'))).toEqual(splitBody(body));
    }),
  );
});
