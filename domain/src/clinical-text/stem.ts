import { stemmer } from 'stemmer';
import { normalizeWord } from '../search/terms';
import { createWordSet } from './tokenize';

/** The Porter stem of each is that of an unrelated word: "positive" and "position". */
const UNSTEMMED_WORDS = createWordSet(`positive evening severe several university universal
  generally useless tenderly numbers number organic patient operative effusion mobility passive
  relative active officer backing runner hardly lately spotting unlikely blinding headedness
  killing crushing tearing sided expecting shocked shunted cleared training productive progressive
  progressively extreme extremely intense severely unrelenting boring irritable systemically
  tightenings mechanical hesitancy recession winded`);

/** Patterns ignore these, so "lost control of her bladder" equals "lost control bladder". */
const FILLER_WORDS = createWordSet(`a an the my his her their our your its i ive im he hes she shes
  they we you it him me them is are was were be been being am has have had having do does did of to
  left right very really quite bit some any just also all so that which still now / + °`);

export function stemWord(word: string): string {
  return UNSTEMMED_WORDS.has(word) ? word : stemmer(normalizeWord(word));
}

export function isFillerWord(word: string): boolean {
  return FILLER_WORDS.has(word);
}
