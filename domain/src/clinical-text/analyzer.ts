import type { Lexicon } from '../content/lexicon';
import { findAge, isAgeInRange, type Age } from './age';
import { findHypotheticalTokens, findRelativeTokens, isAboutRelative } from './context';
import { findNegatedTokens } from './negation';
import { createPatternMatcher, measureGap, parsePattern, type Match } from './patterns';
import { createShorthandExpander } from './shorthand';
import { createSpellingCorrector } from './spelling';
import { splitSentences, splitTokens, type Span, type Token } from './tokenize';

/** Only `affirmed` text describes what the patient has. */
export type Assertion = 'affirmed' | 'negated' | 'relative' | 'hypothetical';

export interface AssertedToken extends Token {
  assertion: Assertion;
}

export interface Mention extends Span {
  conceptId: string;
  assertion: Assertion;
}

export interface Sentence extends Span {
  /** As typed. */
  text: string;
  /** With spelling corrected and shorthand expanded. */
  tokens: AssertedToken[];
  mentions: Mention[];
}

export interface TextAnalysis {
  text: string;
  age: Age | null;
  sentences: Sentence[];
  /** Those of every sentence, then those that follow from `age`. */
  mentions: Mention[];
}

export type AnalyzeText = (text: string) => TextAnalysis;
export type AnalyzeTextAsync = (text: string) => Promise<TextAnalysis>;

/** Compiles `lexicon` once, and returns the functions that analyse clinical free text. */
export function createTextAnalyzer(lexicon: Lexicon) {
  const expandShorthand = createShorthandExpander(lexicon.shorthand);
  const correctSpelling = createSpellingCorrector(lexicon);
  const concepts = lexicon.concepts.map(({ id, patterns, except }) => ({
    id,
    patterns: patterns.map(parsePattern),
    exception: except ? parsePattern(except) : [],
  }));

  function matchConcepts(tokens: Token[]) {
    const matchesById = new Map<string, Match[]>();
    const matchPattern = createPatternMatcher(tokens, matchesById);
    for (const { id, patterns, exception } of concepts) {
      const matches = patterns.flatMap(matchPattern);
      if (matches.length === 0) continue;
      const exceptions = matchPattern(exception);
      matchesById.set(
        id,
        matches.filter((match) => exceptions.every((other) => measureGap(match, other) >= 0)),
      );
    }
    return [...matchesById].flatMap(([conceptId, matches]) =>
      matches.map((match) => ({ conceptId, tokens: match.map(({ token }) => token) })),
    );
  }

  function analyzeSentence(tokens: Token[], isRelativeThePatient: boolean) {
    const matches = matchConcepts(tokens);
    const phrases = matches.filter((match) => match.tokens.length > 1);
    const scopes: [Assertion, Set<Token>][] = [
      ['negated', findNegatedTokens(tokens, new Set(phrases.flatMap((match) => match.tokens)))],
      ['relative', isRelativeThePatient ? new Set() : findRelativeTokens(tokens)],
      ['hypothetical', findHypotheticalTokens(tokens)],
    ];
    const getAssertion = (subject: Token[]) =>
      scopes.find(([, scope]) => subject.some((token) => scope.has(token)))?.[0] ?? 'affirmed';
    return {
      tokens: tokens.map((token) => ({ ...token, assertion: getAssertion([token]) })),
      mentions: matches.map((match) => ({
        conceptId: match.conceptId,
        assertion: getAssertion(match.tokens),
        start: Math.min(...match.tokens.map(({ start }) => start)),
        end: Math.max(...match.tokens.map(({ end }) => end)),
      })),
    };
  }

  function listAgeMentions(age: Age): Mention[] {
    return lexicon.concepts
      .filter(({ ageRange }) => ageRange && isAgeInRange(age, ageRange))
      .map(({ id }) => ({ conceptId: id, assertion: 'affirmed', start: age.start, end: age.end }));
  }

  function* iterateSentences(text: string): Generator<Sentence> {
    const isRelativeThePatient = isAboutRelative(splitTokens(text));
    for (const span of splitSentences(text)) {
      const tokens = expandShorthand(splitTokens(text, span)).map((token) => ({
        ...token,
        word: correctSpelling(token.word),
      }));
      yield {
        ...span,
        text: text.slice(span.start, span.end),
        ...analyzeSentence(tokens, isRelativeThePatient),
      };
    }
  }

  function buildAnalysis(text: string, sentences: Sentence[]): TextAnalysis {
    const age = findAge(text);
    const mentions = [
      ...sentences.flatMap((sentence) => sentence.mentions),
      ...(age ? listAgeMentions(age) : []),
    ];
    return { text, age, sentences, mentions };
  }

  return {
    analyzeText: (text: string) => buildAnalysis(text, [...iterateSentences(text)]),

    /** Returns the same result as `analyzeText`, awaiting `yieldControl` after each sentence. */
    async analyzeTextAsync(text: string, yieldControl: () => Promise<void>) {
      const sentences: Sentence[] = [];
      for (const sentence of iterateSentences(text)) {
        sentences.push(sentence);
        await yieldControl();
      }
      return buildAnalysis(text, sentences);
    },
  };
}
