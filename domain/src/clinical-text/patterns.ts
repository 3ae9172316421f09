import { minBy, partition, uniq } from 'es-toolkit/array';
import { isFillerWord, stemWord } from './stem';
import { isClauseSeparator, type Token } from './tokenize';

/** The words that may lie between two parts of a pattern. */
const MAX_GAP = 5;
/** A comma counts as this many words. */
const SEPARATOR_WIDTH = 3;
const NUMBER_KEY = '<number>';

/** A token that patterns can match. Adjacent terms differ by 1 in `position`. */
interface Term {
  token: Token;
  stem: string;
  lookupKey: string;
  position: number;
}

export type Match = Term[];

type Slot = { stems: string[] } | { min: number; max: number };

/** The alternatives for one part of a pattern. */
interface Part {
  conceptIds: string[];
  /** Keyed by each stem that can begin the phrase, or by NUMBER_KEY. */
  phrasesByFirstStem: Map<string, Slot[][]>;
  hasEmptyPhrase: boolean;
}

/** Every part must match. */
export type Pattern = Part[];

function parseSlot(source: string): Slot {
  const [, min, max] = /^([\d.]+?)\.\.([\d.]+)$/.exec(source) ?? [];
  return max ? { min: Number(min), max: Number(max) } : { stems: source.split('/').map(stemWord) };
}

function parsePhrase(source: string): Slot[] {
  return source
    .split(' ')
    .filter((word) => !isFillerWord(word))
    .map(parseSlot);
}

const getLookupKey = (stem: string) => (/^\d/.test(stem) ? NUMBER_KEY : stem);

function parsePart(source: string): Part {
  const [references, phraseSources] = partition(source.split(', '), (item) => item.startsWith('$'));
  const phrases = phraseSources.map(parsePhrase).filter((phrase) => phrase.length > 0);
  const phrasesByFirstStem = new Map<string, Slot[][]>();
  for (const phrase of phrases) {
    const firstSlot = phrase[0]!;
    for (const key of 'stems' in firstSlot
      ? uniq(firstSlot.stems.map(getLookupKey))
      : [NUMBER_KEY]) {
      phrasesByFirstStem.set(key, [...(phrasesByFirstStem.get(key) ?? []), phrase]);
    }
  }
  return {
    conceptIds: references.map((reference) => reference.slice(1)),
    phrasesByFirstStem,
    hasEmptyPhrase: phrases.length < phraseSources.length,
  };
}

/** `source` has the syntax of `conceptSchema.patterns`. */
export function parsePattern(source: string): Pattern {
  return source.split(' + ').map(parsePart);
}

function listTerms(tokens: Token[]): Term[] {
  const terms: Term[] = [];
  let position = 0;
  for (const token of tokens) {
    // A colon joins a label to its value, as in "Temp: 39".
    if (isFillerWord(token.word) || token.word === ':') continue;
    if (isClauseSeparator(token.word)) {
      position += SEPARATOR_WIDTH;
    } else {
      position += 1;
      const stem = stemWord(token.word);
      terms.push({ token, stem, lookupKey: getLookupKey(stem), position });
    }
  }
  return terms;
}

function matchesSlot(slot: Slot, { stem }: Term): boolean {
  if ('stems' in slot) return slot.stems.includes(stem);
  return Number(stem) >= slot.min && Number(stem) <= slot.max;
}

/** Returns the fewest words between the two matches, or -1 when they share a term. */
export function measureGap(first: Match, second: Match): number {
  let minDistance = Infinity;
  for (const a of first) {
    for (const b of second) minDistance = Math.min(minDistance, Math.abs(a.position - b.position));
  }
  return minDistance - 1;
}

function extendMatch(match: Match, candidates: Match[]): Match[] {
  const nearest = minBy(
    candidates.filter((candidate) => measureGap(match, candidate) >= 0),
    (candidate) => measureGap(match, candidate),
  );
  return nearest && measureGap(match, nearest) <= MAX_GAP ? [[...match, ...nearest]] : [];
}

/** Returns a function that finds a pattern in one sentence. `$id` is read from `matchesById`. */
export function createPatternMatcher(tokens: Token[], matchesById: Map<string, Match[]>) {
  const terms = listTerms(tokens);

  function matchesPhrase(phrase: Slot[], startIndex: number): boolean {
    return phrase.every((slot, offset) => {
      const term = terms[startIndex + offset];
      return term?.position === terms[startIndex]!.position + offset && matchesSlot(slot, term);
    });
  }

  function matchPart({ conceptIds, phrasesByFirstStem }: Part): Match[] {
    const matches = conceptIds.flatMap((id) => matchesById.get(id) ?? []);
    terms.forEach(({ lookupKey }, index) => {
      phrasesByFirstStem.get(lookupKey)?.forEach((phrase) => {
        if (matchesPhrase(phrase, index)) matches.push(terms.slice(index, index + phrase.length));
      });
    });
    return matches;
  }

  return function matchPattern([firstPart, ...otherParts]: Pattern): Match[] {
    let matches = firstPart ? matchPart(firstPart) : [];
    for (const part of otherParts) {
      if (matches.length === 0) break;
      const candidates = matchPart(part);
      matches = matches.flatMap((match) => extendMatch(match, candidates));
    }
    return matches;
  };
}
