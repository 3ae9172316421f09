import { deburr } from 'es-toolkit/string';
import { createWordSet } from '../clinical-text/tokenize';
import { foldText } from '../text/normalize';

export const NAME_MASK = '[patient]';

const WORD = /[\p{L}\p{M}]+(?:['’](?!s\b)[\p{L}\p{M}]+)*/gu;
const REPEATED_MASK = /\[patient\](?:[ -]+\[patient\])+/g;
const TITLES = createWordSet('mr mrs ms miss mx dr');
/** Masking every "back" in the notes of a Mr Back would change their clinical meaning. */
const AMBIGUOUS_WORDS = createWordSet(`a i an the of do no so to in on he her his will may can back
  hand foot head chin hip low long short young day fall burns pain cramp walker white black grey blue
  sharp strong small little child`);

const normalizeName = (word: string) => deburr(foldText(word)).replace(/'/g, '');

/**
 * Replaces each part of `name` in `text` with NAME_MASK, ignoring case, accents and apostrophes.
 * A part that is also a common word is masked only beside a title or another part of the name,
 * or when it is capitalised within a sentence.
 */
export function maskName(text: string, name: string): string {
  const nameParts = new Set((name.match(WORD) ?? []).map(normalizeName));
  const words = (text.match(WORD) ?? []).map(normalizeName);
  let wordIndex = -1;

  const maskedText = text.replace(WORD, (source, offset: number) => {
    wordIndex += 1;
    const word = normalizeName(source);
    // "Marias knee" is a possessive without its apostrophe.
    const namePart = nameParts.has(word) ? word : word.replace(/^(.{4,})s$/, '$1');
    if (!nameParts.has(namePart)) return source;
    if (word.length > 1 && !AMBIGUOUS_WORDS.has(namePart)) return NAME_MASK;

    const [previousWord = '', nextWord = ''] = [words[wordIndex - 1], words[wordIndex + 1]];
    const isBesideName =
      TITLES.has(previousWord) ||
      [previousWord, nextWord].some((other) => other !== word && nameParts.has(other));
    const isProperNoun =
      /^\p{Lu}\p{Ll}/u.test(source) && /[\p{L},] $/u.test(text.slice(offset - 2, offset));
    return isBesideName || isProperNoun ? NAME_MASK : source;
  });
  return maskedText.replace(REPEATED_MASK, NAME_MASK);
}
