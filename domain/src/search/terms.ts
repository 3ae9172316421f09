import { createWordSet } from '../clinical-text/tokenize';
import { foldText } from '../text/normalize';

const STOP_WORDS = createWordSet(
  `a about an and are as at be by do does for from how i in is it its me my of on or should that
  the this to what when where which who why with`,
);

/** Applied in order. A result need not be a word, only equal for all spellings of one. */
const SPELLING_RULES: [RegExp, string][] = [
  // Plurals: injuries, stretches, tests; but not abscess, talus or pelvis.
  [/(..)ies$/, '$1y'],
  [/(tch|nch|sh|x|ss)es$/, '$1'],
  [/(..[^siu])s$/, '$1'],
  // British to American: oedema, dyspnoea, haematoma, mobilise, tumour, fibre.
  [/oe(?=dem|soph|strog|ost|tal|tus|a$|ic$)/, 'e'],
  [/ae(?=[dmstc])/g, 'e'],
  [/(...[iy])s(e|ed|er|ing|ation)$/, '$1z$2'],
  [/(...)our(al|ed)?$/, '$1or$2'],
  [/(..[bt])re$/, '$1er'],
  [/^manoeuvre$/, 'maneuver'],
  [/^programme$/, 'program'],
  [/neurone$/, 'neuron'],
  [/^analogue$/, 'analog'],
  [/^ageing$/, 'aging'],
  [/^disk$/, 'disc'],
];

/** Returns the lower-case, unaccented words of `text`, without possessive endings. */
export function tokenizeText(text: string): string[] {
  return (
    foldText(text)
      .replace(/'s\b|'/g, '')
      .match(/[a-z0-9]+/g) ?? []
  );
}

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

export function isStopWordPrefix(prefix: string): boolean {
  return [...STOP_WORDS].some((stopWord) => stopWord.startsWith(prefix));
}

/** Maps the singular, plural, British and American forms of a tokenised `word` to one term. */
export function normalizeWord(word: string): string {
  return SPELLING_RULES.reduce(
    (term, [pattern, replacement]) => term.replace(pattern, replacement),
    word,
  );
}

/** Returns the normalised terms of `text`, without stop words. */
export function extractTerms(text: string): string[] {
  return tokenizeText(text)
    .filter((word) => !isStopWord(word))
    .map(normalizeWord);
}
