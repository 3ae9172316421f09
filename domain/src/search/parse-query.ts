import { uniq } from 'es-toolkit/array';
import type { Query } from 'minisearch';
import { isStopWord, isStopWordPrefix, normalizeWord, tokenizeText } from './terms';
import type { Vocabulary } from './vocabulary';

export const MAX_QUERY_LENGTH = 200;
/** A shorter prefix is matched against names only: it begins a word of almost every summary. */
const MIN_FULL_PREFIX_LENGTH = 3;

function createPrefixQuery(prefix: string): Query {
  return prefix.length < MIN_FULL_PREFIX_LENGTH
    ? { queries: [prefix], prefix: true, fields: ['title', 'otherNames'] }
    : { queries: [prefix], prefix: true };
}

function createWordQuery(word: string, isLastWord: boolean, vocabulary: Vocabulary): Query {
  const term = normalizeWord(word);
  if (vocabulary.hasTerm(term)) return isLastWord ? createPrefixQuery(term) : term;
  if (vocabulary.hasPrefix(word)) return createPrefixQuery(word);
  return { queries: vocabulary.findClosestTerms(term), combineWith: 'OR' };
}

function removeStopWords(words: string[]): string[] {
  const isHalfTypedStopWord = (word: string) =>
    word.length <= MIN_FULL_PREFIX_LENGTH && isStopWordPrefix(word);
  const contentWords = words.filter((word) => !isStopWord(word) && !isHalfTypedStopWord(word));
  // With nothing else to match, the last word is taken as a prefix: "an" of "ankle".
  return contentWords.length > 0 ? contentWords : words.slice(-1);
}

/** Returns one subquery for each word of `text` that is not a stop word. */
export function parseQuery(text: string, vocabulary: Vocabulary): Query[] {
  const words = removeStopWords(uniq(tokenizeText(text.slice(0, MAX_QUERY_LENGTH))));
  return words.map((word, index) => createWordQuery(word, index === words.length - 1, vocabulary));
}
