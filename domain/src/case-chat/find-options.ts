import { intersection, maxBy, uniq } from 'es-toolkit/array';
import { stemWord } from '../clinical-text/stem';
import { createWordSet } from '../clinical-text/tokenize';
import { isStopWord, tokenizeText } from '../search/terms';

const QUESTION_WORDS = createWordSet('not no option answer one other wrong my');
const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth'];
const ORDINAL_REFERENCE = /\b(first|second|third|fourth|fifth|last) (?:one|option|answer|choice)\b/;
const LABEL_REFERENCE = /\b(?:option|choice) ([a-e1-5])\b|\bnot ([a-e])$/;

export function listContentStems(text: string): string[] {
  const words = tokenizeText(text).filter((word) => !isStopWord(word) && !QUESTION_WORDS.has(word));
  return uniq(words.map(stemWord));
}

const toPhrase = (text: string) => ` ${tokenizeText(text).join(' ')} `;

/** Resolves "the second one", "option 2" and "option B". */
function findOptionByPosition(options: string[], question: string): string | undefined {
  const phrase = toPhrase(question).trim();
  const [, ordinal] = ORDINAL_REFERENCE.exec(phrase) ?? [];
  if (ordinal) return ordinal === 'last' ? options.at(-1) : options[ORDINALS.indexOf(ordinal)];

  const [, optionLabel, bareLabel] = LABEL_REFERENCE.exec(phrase) ?? [];
  const label = optionLabel ?? bareLabel;
  return label && options[Math.max('abcde'.indexOf(label), '12345'.indexOf(label))];
}

/** Returns the options that `question` refers to: several when it fits them equally well. */
export function findNamedOptions(options: string[], question: string): string[] {
  const quotedOptions = options.filter((option) => toPhrase(question).includes(toPhrase(option)));
  const exactOption =
    maxBy(quotedOptions, ({ length }) => length) ?? findOptionByPosition(options, question);
  if (exactOption) return [exactOption];

  const stems = listContentStems(question);
  const countSharedStems = (option: string) => intersection(listContentStems(option), stems).length;
  const maxCount = Math.max(1, ...options.map(countSharedStems));
  return options.filter((option) => countSharedStems(option) === maxCount);
}

/** Reduces "why not an MRI scan" to "why not an", so an option's words do not decide the intent. */
export function removeOptionWords(question: string, options: string[]): string {
  const optionStems = options.flatMap(listContentStems);
  return tokenizeText(question)
    .filter((word) => !optionStems.includes(stemWord(word)))
    .join(' ');
}
