import { minBy } from 'es-toolkit/array';
import type { Lexicon } from '../content/lexicon';
import { createVocabulary } from '../search/vocabulary';

/** A shorter unknown word is usually an abbreviation, and a longer one is not a word. */
const CORRECTABLE_WORD = /^[a-z]{4,24}$/;

/** Returns a function that maps a misspelt word to the closest of `contentWords`. */
export function createSpellingCorrector({ contentWords, dictionaryWords }: Lexicon) {
  const vocabulary = createVocabulary(contentWords);
  const rankByWord = new Map(contentWords.map((word, rank) => [word, rank]));
  const dictionary = new Set(dictionaryWords);

  return function correctSpelling(word: string): string {
    if (rankByWord.has(word) || dictionary.has(word)) return word;
    if (!CORRECTABLE_WORD.test(word)) return word;
    const candidates = vocabulary.findClosestTerms(word).filter(([letter]) => letter === word[0]);
    return minBy(candidates, (candidate) => rankByWord.get(candidate)!) ?? word;
  };
}
