import { readFileSync } from 'node:fs';
import type { Lexicon } from '@plinth/domain/content/lexicon';
import { tokenizeText } from '@plinth/domain/search/terms';
import { difference, uniq } from 'es-toolkit/array';
import wordListPath from 'word-list';
import type { ClinicalSources } from './sources';

function listWords(value: unknown): string[] {
  if (typeof value === 'string') return tokenizeText(value).filter((word) => !/\d/.test(word));
  return typeof value === 'object' && value ? Object.values(value).flatMap(listWords) : [];
}

function sortByFrequency(words: string[]): string[] {
  const counts = new Map<string, number>();
  for (const word of words) counts.set(word, (counts.get(word) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1]).map(([word]) => word);
}

export function buildLexicon({ shorthand, concepts, ...otherSources }: ClinicalSources): Lexicon {
  const contentWords = uniq([
    // The lexicon's own words come first, so a misspelling is read as a finding where it can be.
    ...sortByFrequency(listWords([concepts, shorthand.map(({ expansion }) => expansion)])),
    ...sortByFrequency(listWords(otherSources)),
  ]);
  const dictionaryWords = difference(readFileSync(wordListPath, 'utf8').split('\n'), contentWords);
  return { shorthand, concepts, contentWords, dictionaryWords };
}
