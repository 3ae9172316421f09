import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createAnchor, getBlockStart, resolveAnchor } from '../anchor';
import { createDocument } from './create-document';

const linesArbitrary = fc.uniqueArray(
  fc.oneof(
    fc.lorem({ maxCount: 5 }),
    fc.nat().map((number) => `#${number}`),
  ),
  { minLength: 1 },
);
const fractionArbitrary = fc.double({ min: 0, max: 1, noNaN: true });

test('an anchor resolves to its position in the unchanged document', () => {
  fc.assert(
    fc.property(linesArbitrary, fc.nat(), fractionArbitrary, (lines, number, blockFraction) => {
      const document = createDocument(lines);
      const position = { blockIndex: number % document.blocks.length, blockFraction };

      expect(resolveAnchor(document, createAnchor(document, position))).toEqual(position);
    }),
  );
});

test('an anchor follows its block when blocks are inserted above it', () => {
  fc.assert(
    fc.property(
      linesArbitrary,
      fc.nat(),
      fc.array(fc.uuid(), { minLength: 1 }),
      (lines, number, insertedLines) => {
        const blockIndex = 1 + (number % lines.length);
        const anchor = createAnchor(createDocument(lines), getBlockStart(blockIndex));

        const position = resolveAnchor(createDocument([...insertedLines, ...lines]), anchor);

        expect(position.blockIndex).toBe(blockIndex + insertedLines.length);
      },
    ),
  );
});

test('an anchor resolves to an existing block of any other document', () => {
  fc.assert(
    fc.property(
      linesArbitrary,
      linesArbitrary,
      fc.nat(),
      fractionArbitrary,
      (lines, otherLines, number, blockFraction) => {
        const anchor = createAnchor(createDocument(lines), {
          blockIndex: number % (lines.length + 1),
          blockFraction,
        });
        const otherDocument = createDocument(otherLines);

        expect(otherDocument.blocks[resolveAnchor(otherDocument, anchor).blockIndex]).toBeDefined();
      },
    ),
  );
});

test('a repeated quote resolves within its own section', () => {
  const anchor = createAnchor(createDocument(['#hip', 'Rest', '#knee', 'Rest']), getBlockStart(4));

  const position = resolveAnchor(
    createDocument(['New', 'Newer', '#hip', 'Rest', '#knee', 'Rest']),
    anchor,
  );

  expect(position.blockIndex).toBe(6);
});

test('a deleted block resolves to its heading', () => {
  const anchor = createAnchor(createDocument(['#hip', 'One', '#knee', 'Two']), getBlockStart(4));

  expect(resolveAnchor(createDocument(['#hip', 'One', '#knee']), anchor)).toEqual(getBlockStart(3));
});

test('a rewritten document resolves by offset', () => {
  const anchor = createAnchor(createDocument(['a', 'b', 'c', 'd']), {
    blockIndex: 3,
    blockFraction: 0.5,
  });

  expect(resolveAnchor(createDocument(['e f', 'g h']), anchor)).toEqual(getBlockStart(2));
});
