import { windowed } from 'es-toolkit/array';
import type { AnalyzeText, TextAnalysis } from '../clinical-text/analyzer';
import { isFillerWord, stemWord } from '../clinical-text/stem';
import { createWordSet } from '../clinical-text/tokenize';
import { isStopWord } from '../search/terms';

/** Feature values by feature name. */
export type Features = Map<string, number>;

export interface Keyword {
  intent: string;
  stems: string[];
}

const FEATURE_VALUES = { keyword: 2, word: 1, pair: 0.6, concept: 0.5, functionWord: 0.3 };

const IGNORED_WORDS = createWordSet(`a an the um uh erm er ah oh hmm ok okay alright so just please
  actually really maybe also`);

/** A question to a parent or carer equals the same question to the patient. */
const CANONICAL_WORDS = new Map(
  Object.entries({
    he: 'you',
    she: 'you',
    u: 'you',
    his: 'your',
    her: 'your',
    ur: 'your',
    does: 'do',
    has: 'have',
    whats: 'what is',
    wheres: 'where is',
    hows: 'how is',
    whos: 'who is',
    youre: 'you are',
    youve: 'you have',
  }),
);

export function listWords({ sentences }: TextAnalysis): string[] {
  const words = sentences
    .flatMap(({ tokens }) => tokens)
    .flatMap(({ word }) => (CANONICAL_WORDS.get(word) ?? word).split(' '))
    .filter((word) => /^[a-z0-9]/.test(word));
  const significantWords = words.filter((word) => !IGNORED_WORDS.has(word));
  // "OK" alone is a message.
  return significantWords.length > 0 ? significantWords : words;
}

/** A keyword inside a longer one is ignored, so "bear weight" does not count as "weight". */
function listKeywordIntents(stems: string[], keywords: Keyword[]): string[] {
  const stemSet = new Set(stems);
  const candidates = keywords.filter((keyword) => stemSet.has(keyword.stems[0]!));
  const matches = stems.flatMap((_stem, start) =>
    candidates
      .filter((keyword) => keyword.stems.every((stem, offset) => stem === stems[start + offset]))
      .map((keyword) => ({ intent: keyword.intent, start, end: start + keyword.stems.length })),
  );
  const isNested = ({ start, end }: (typeof matches)[number]) =>
    matches.some(
      (other) => other.start <= start && other.end >= end && other.end - other.start > end - start,
    );
  return matches.filter((match) => !isNested(match)).map(({ intent }) => intent);
}

export const getKeywordFeature = (intent: string) => `keyword:${intent}`;

export const isKeywordFeature = (name: string) => name.startsWith('keyword:');

export function extractFeatures(
  text: string,
  keywords: Keyword[],
  analyzeText: AnalyzeText,
): Features {
  const analysis = analyzeText(text);
  const words = listWords(analysis);
  const stems = words.map(stemWord);
  const features: Features = new Map();

  for (const [index, word] of words.entries()) {
    const kind = isFillerWord(word) || isStopWord(word) ? 'functionWord' : 'word';
    features.set(`word:${stems[index]}`, FEATURE_VALUES[kind]);
  }
  for (const pair of windowed(stems, 2)) {
    features.set(`pair:${pair.join(' ')}`, FEATURE_VALUES.pair);
  }
  for (const { conceptId } of analysis.mentions) {
    features.set(`concept:${conceptId}`, FEATURE_VALUES.concept);
  }
  for (const intent of listKeywordIntents(stems, keywords)) {
    features.set(getKeywordFeature(intent), FEATURE_VALUES.keyword);
  }
  return features;
}
