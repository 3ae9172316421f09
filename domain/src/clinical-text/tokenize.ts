import { foldText } from '../text/normalize';

/** Offsets into the analysed text. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export interface Token extends Span {
  /** Lower case, without accents or apostrophes. A number and a punctuation mark are tokens too. */
  word: string;
}

// A full stop does not end a sentence inside a number or after a title or dotted abbreviation.
// The length is capped because matching is quadratic in it.
const SENTENCE =
  /(?:\d\.\d|\b(?:dr|mrs?|ms|approx|vs|e\.g|i\.e|y\.o)\.|[^.!?\n]){1,800}\w{0,30}[.!?]*/gi;
// A word's length is capped because `foldText` is quadratic in a run of combining marks.
const TOKEN = /[+-]ve\b|\d+(?:\.\d+)?|[\p{L}\p{M}]{1,100}(?:['’]\p{L}+)*|\s-\s|[,;:()/&+#°–—]/giu;
const CLAUSE_SEPARATORS = new Set([',', ';', ':', '(', ')', '-']);

export function splitSentences(text: string): Span[] {
  return [...text.matchAll(SENTENCE)]
    .filter(([sentence]) => /[\p{L}\p{N}]/u.test(sentence))
    .map(({ 0: sentence, index }) => ({
      start: index + sentence.length - sentence.trimStart().length,
      end: index + sentence.trimEnd().length,
    }));
}

export function splitTokens(text: string, span: Span = { start: 0, end: text.length }): Token[] {
  return [...text.slice(span.start, span.end).matchAll(TOKEN)].map(({ 0: source, index }) => ({
    word: foldText(source).replace(/['\s]/g, ''),
    start: span.start + index,
    end: span.start + index + source.length,
  }));
}

export function isClauseSeparator(word: string): boolean {
  return CLAUSE_SEPARATORS.has(word);
}

export function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}
