import { expect, test } from 'vitest';
import { mergeResults } from '../merge-results';

const createResults = (ids: string[]) =>
  ids.map((id) => ({ type: 'test' as const, id, title: id, snippet: '' }));
const listMergedIds = (query: string) =>
  mergeResults(query, createResults(['a', 'b']), createResults(['c', 'a'])).map(({ id }) => id);

test('keeps the text matches first for a name', () => {
  expect(listMergedIds('drawer test')).toEqual(['a', 'b', 'c']);
});

test('puts the matches by meaning first for a question', () => {
  expect(listMergedIds('is the knee loose')).toEqual(['c', 'a', 'b']);
});
