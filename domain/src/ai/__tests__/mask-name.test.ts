import { expect, test } from 'vitest';
import { maskName } from '../mask-name';

test.each([
  [
    'a full name as one mask',
    'Maria Silva',
    'Maria Silva has knee pain',
    '[patient] has knee pain',
  ],
  ['a first name in any case', 'Maria Silva', 'told MARIA to rest', 'told [patient] to rest'],
  ['a possessive', 'Maria Silva', 'Maria’s left knee', '[patient]’s left knee'],
  ['a possessive without an apostrophe', 'Maria Silva', 'marias knee', '[patient] knee'],
  ['a name typed without accents', 'José Søren', 'Jose and Soren', '[patient] and [patient]'],
  ['a name typed without its apostrophe', "Pat O'Neil", 'Mr ONeil fell', 'Mr [patient] fell'],
  ['one half of a hyphenated name', 'Ana Lloyd-Jones', 'Mrs Jones', 'Mrs [patient]'],
  [
    'a common word after a title',
    'Tom Back',
    'mr back has back pain',
    'mr [patient] has back pain',
  ],
  [
    'a common word used as a name',
    'Will Smith',
    'I think Will will walk',
    'I think [patient] will walk',
  ],
  ['a name with regular expression syntax', 'Ana (Bia) *', 'Bia called', '[patient] called'],
])('masks %s', (_title, name, text, expected) => {
  expect(maskName(text, name)).toBe(expected);
});

test('keeps a word that only contains the name', () => {
  expect(maskName('annular tear', 'Ann Lee')).toBe('annular tear');
});

test('keeps a side that equals an initial', () => {
  expect(maskName('L knee', 'Mary L Jones')).toBe('L knee');
});
