import { takeWhile } from 'es-toolkit/array';
import { createWordSet, type Token } from './tokenize';

const RELATIVES = createWordSet(`mother mum mom father dad parent parents sister brother sibling
  aunt uncle cousin grandmother grandma gran nan grandfather grandad grandpa wife husband partner
  son daughter friend neighbour colleague`);
const HISTORY_VERBS = createWordSet('had has have died diagnosed suffers suffered');
/** A relative who does one of these is an informant: "mum has noticed a limp". */
const INFORMANT_VERBS = createWordSet(`noticed found brought seen said reported called worried
  concerned to been heard told carried given taken`);
const PATIENT_WORDS = createWordSet(
  'patient i ive im he hes she shes complains presents reports now today',
);
const THIRD_PERSON_PRONOUNS = createWordSet('he hes his him she shes her');
const ADVICE_WORDS = createWordSet('advised warned counselled educated netted netting instructed');
const SUBJECT_PREPOSITIONS = createWordSet('about regarding re for on');

/** True for "My dad has chest pain and he is sweating", where the relative is the patient. */
export function isAboutRelative(tokens: Token[]): boolean {
  const words = tokens.map(({ word }) => word);
  const [firstWord = '', ...otherWords] = words;
  const isPossessive = firstWord === 'my' || firstWord === 'our';
  const openingWords = words.slice(0, isPossessive ? 5 : 1);
  if (!openingWords.some((word) => RELATIVES.has(word))) return false;
  if (otherWords.some((word) => THIRD_PERSON_PRONOUNS.has(word))) return true;
  // "My mum has osteoporosis and my back aches" and "Mother had cancer" are family history.
  return isPossessive ? !otherWords.includes('my') : !['had', 'died'].includes(otherWords[0] ?? '');
}

function startsRelativeHistory(word: string, nextWords: string[]): boolean {
  if (word === 'family') return nextWords[0] === 'history';
  return (
    RELATIVES.has(word) &&
    nextWords.slice(0, 2).some((nextWord) => HISTORY_VERBS.has(nextWord)) &&
    !nextWords.some((nextWord) => INFORMANT_VERBS.has(nextWord)) &&
    nextWords[0] !== ','
  );
}

/** Returns the tokens of one sentence that describe a relative: "her mother had breast cancer". */
export function findRelativeTokens(tokens: Token[]): Set<Token> {
  const scopes = tokens.map(({ word }, index) => {
    const nextWords = tokens.slice(index + 1, index + 4).map((token) => token.word);
    if (!startsRelativeHistory(word, nextWords)) return [];
    return takeWhile(
      tokens.slice(index),
      (token) => ![',', ';', 'but'].includes(token.word) && !PATIENT_WORDS.has(token.word),
    );
  });
  return new Set(scopes.flat());
}

/** Returns the tokens of one sentence that are advice: "advised to return if numbness develops". */
export function findHypotheticalTokens(tokens: Token[]): Set<Token> {
  const adviceIndex = tokens.findIndex(({ word }) => ADVICE_WORDS.has(word));
  const conditionIndex = tokens.findIndex(
    ({ word }, index) =>
      (index > adviceIndex && word === 'if') ||
      (index === adviceIndex + 1 && SUBJECT_PREPOSITIONS.has(word)),
  );
  if (adviceIndex < 0 || conditionIndex < 0) return new Set();
  return new Set(
    takeWhile(
      tokens.slice(conditionIndex),
      ({ word }) => ![';', 'but', 'now', 'today'].includes(word),
    ),
  );
}
