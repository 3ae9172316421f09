import { expect, test } from 'vitest';
import { buildPatientIndex, searchPatients } from '../search';

const index = buildPatientIndex(
  [
    { name: 'Søren Smith-Jones', complaint: '' },
    { name: 'José O’Neil', complaint: 'Knee pain' },
    { name: 'Ângela Ba', complaint: 'Neck pain' },
  ].map((fields) => ({ fields })),
);
const findNames = (query: string) => searchPatients(index, query).map(({ fields }) => fields.name);

test.each(['josé', 'JOSE', "O'Neil", 'oneil', 'o neil', '  neil,  jose ', 'knee'])(
  '%j finds José O’Neil',
  (query) => {
    expect(findNames(query)).toEqual(['José O’Neil']);
  },
);

test.each(['soren', 'smith jones'])('%j finds Søren Smith-Jones', (query) => {
  expect(findNames(query)).toEqual(['Søren Smith-Jones']);
});

test('an empty query lists everyone alphabetically, ignoring accents', () => {
  expect(findNames('')).toEqual(['Ângela Ba', 'José O’Neil', 'Søren Smith-Jones']);
});

test('pattern characters are matched as text', () => {
  expect(findNames('%')).toEqual([]);
});
