import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findMatches } from '../find';
import { createDocument } from './create-document';

function findTexts(text: string, query: string): string[] {
  return findMatches(createDocument([text]).blocks.slice(1), query).map(({ start, end }) =>
    text.slice(start, end),
  );
}

test.each([
  ['case', 'The ACL and the acl', 'Acl', ['ACL', 'acl']],
  ['accents in the text', 'Ménière disease', 'meniere', ['Ménière']],
  ['accents in the query', 'Barre', 'barré', ['Barre']],
  ['decomposed accents', 'Barre\u0301 syndrome', 'barre', ['Barre\u0301']],
  ['typographic dashes', 'roots C5–C7', 'c5-c7', ['C5–C7']],
  ['subscripts', 'PaCO₂ rises', 'paco2', ['PaCO₂']],
  ['extra spaces', 'long head', ' long   head ', ['long head']],
])('ignores %s', (_name, text, query, expectedTexts) => {
  expect(findTexts(text, query)).toEqual(expectedTexts);
});

test('treats regular expression syntax as text', () => {
  expect(findTexts('grade (2+) or .*', '(2+)')).toEqual(['(2+)']);
});

test('matches are ordered, disjoint and within the text', () => {
  const createText = (maxLength) =>
    fc.string({ unit: fc.constantFrom('a', 'Á', 'ﬁ', 'f', 'i', ' ', '😀'), maxLength });
  fc.assert(
    fc.property(createText(40), createText(2), (text, suffix) => {
      let previousEnd = 0;
      for (const { start, end } of findMatches(
        createDocument([text]).blocks.slice(1),
        `a${suffix}`,
      )) {
        expect(start).toBeGreaterThanOrEqual(previousEnd);
        expect(end).toBeGreaterThan(start);
        previousEnd = end;
      }
      expect(previousEnd).toBeLessThanOrEqual(text.length);
    }),
  );
});
