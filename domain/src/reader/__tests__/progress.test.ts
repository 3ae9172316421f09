import { expect, test } from 'vitest';
import { getBlockStart } from '../anchor';
import { createExcerpt, createProgress, listCompletedHeadingIds } from '../progress';
import { createDocument } from './create-document';

const document = createDocument(['#hip', 'One', 'Two', '#knee', 'Three']);
const createProgressAt = (blockIndex, readHeadingIds = []) =>
  createProgress(
    document,
    { position: getBlockStart(blockIndex), readHeadingIds, isAtEnd: false },
    new Date(),
  );

test('a section is complete only after its last block', () => {
  expect(listCompletedHeadingIds(document.blocks, 0, 3)).toEqual([]);
  expect(listCompletedHeadingIds(document.blocks, 0, 4)).toEqual(['hip']);
});

test('readFraction ignores headings that no longer exist', () => {
  expect(createProgressAt(0, ['hip', 'removed']).readFraction).toBe(0.5);
});

test('the excerpt at a heading is the passage below it', () => {
  expect(createProgressAt(4).preview.excerpt).toBe('Three');
});

test('a truncated excerpt has no punctuation before its ellipsis', () => {
  expect(createExcerpt('tendon, '.repeat(40))).toMatch(/tendon…$/);
});
