import { getItemKey } from '@plinth/domain/content/vocabulary';
import { listSearchDocuments } from '@plinth/domain/search/documents';
import { extractTerms } from '@plinth/domain/search/terms';
import { buildTextIndex } from '@plinth/domain/search/text-index';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readBuiltCatalogue } from '../../../../test/support/built-pack';

const documents = listSearchDocuments(readBuiltCatalogue());
const { searchText, matchAllWords } = await buildTextIndex(documents);

it.each([
  ['ACL', 'anatomy/anterior-cruciate-ligament'],
  ['lachmann', 'test/lachman'],
  ['lachmann test', 'test/lachman'],
  ['edema', 'glossary/oedema'],
  ['oedema', 'glossary/oedema'],
  ['oed', 'glossary/oedema'],
  ['phq9', 'scale/phq-9'],
  ['tennis elbow', 'pathology/lateral-elbow-tendinopathy'],
  ['adduction', 'glossary/adduction'],
  ['Oswestry', 'glossary/oswestry-disability-index'],
  ['dash', 'glossary/dash'],
])('ranks first for "%s": %s', (query, expectedKey) => {
  expect(getItemKey(searchText(query)[0])).toBe(expectedKey);
});

it.each([
  ['ACL', 'pathology/acl-rupture'],
  ['Guillain Barre', 'pathology/guillain-barre-syndrome'],
  ['SHOULDER  pain', 'pathology/rotator-cuff-related-shoulder-pain'],
  ['how do I treat a frozen sholder?', 'pathology/frozen-shoulder'],
])('ranks in the top five for "%s": %s', (query, expectedKey) => {
  expect(searchText(query).slice(0, 5).map(getItemKey)).toContain(expectedKey);
});

it('finds a pathology by one of its symptoms', () => {
  expect(searchText('knee giving way').map(getItemKey)).toContain('pathology/acl-rupture');
});

it('ranks every document in the top three for its own title', () => {
  const missedDocuments = documents.filter(
    (document) => !searchText(document.title).slice(0, 3).includes(document),
  );

  expect(missedDocuments).toEqual([]);
});

it('keeps a document in the results at every keystroke of its title', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...documents),
      fc.integer({ min: 4, max: 40 }),
      (document, length) => {
        const query = document.title.slice(0, length);
        fc.pre(extractTerms(query).length > 0);

        expect(matchAllWords(query)).toContain(document);
      },
    ),
    { numRuns: 2000 },
  );
});

it.each(['', '   ', '?!', 'zzzzqqqq'])('returns nothing for "%s"', (query) => {
  expect(searchText(query)).toEqual([]);
});

it('returns each document at most once for arbitrary text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 300 }), (text) => {
      const keys = searchText(`knee ${text}`).map(getItemKey);
      expect(new Set(keys).size).toBe(keys.length);
    }),
  );
});
