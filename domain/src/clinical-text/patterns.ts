import { groupBy, minBy } from 'es-toolkit/array';
import { isFillerWord, stemWord } from './stem';
import { isClauseSeparator, type Token } from './tokenize';

/** The words that may lie between two parts of a pattern. */
const MAX_GAP = 5;
/** A comma counts as this many words. */
const SEPARATOR_WIDTH = 3;

/** A token that patterns can match. Adjacent terms differ by 1 in `position`. */
interface Term {
  token: Token;
  stem: string;
  position: number;
}

export type Match = Term[];

type Slot = { stems: string[] } | { min: number; max: number };
type Alternative = { conceptId: string } | { slots: Slot[] };
/** Every part must match, through any one of its alternatives. */
export type Pattern = Alternative[][];

function parseSlot(source: string): Slot {
  const [, min, max] = /^([\d.]+?)\.\.([\d.]+)$/.exec(source) ?? [];
  return max ? { min: Number(min), max: Number(max) } : { stems: source.split('/').map(stemWord) };
}

function parseAlternative(source: string): Alternative {
  if (source.startsWith('$')) return { conceptId: source.slice(1) };
  return {
    slots: source
      .split(' ')
      .filter((word) => !isFillerWord(word))
      .map(parseSlot),
  };
}

/** `source` has the syntax of `conceptSchema.patterns`. */
export function parsePattern(source: string): Pattern {
  return source.split(' + ').map((part) => part.split(', ').map(parseAlternative));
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
      terms.push({ token, stem: stemWord(token.word), position });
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
  return (
    Math.min(...first.flatMap((a) => second.map((b) => Math.abs(a.position - b.position)))) - 1
  );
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
  const termsByStem = new Map(Object.entries(groupBy(terms, ({ stem }) => stem)));
  const termByPosition = new Map(terms.map((term) => [term.position, term]));

  function matchPhrase([firstSlot, ...otherSlots]: Slot[]): Match[] {
    if (!firstSlot) return [];
    const firstTerms =
      'stems' in firstSlot
        ? firstSlot.stems.flatMap((stem) => termsByStem.get(stem) ?? [])
        : terms.filter((term) => matchesSlot(firstSlot, term));
    return firstTerms.flatMap((firstTerm) => {
      const match = [firstTerm];
      for (const slot of otherSlots) {
        const term = termByPosition.get(firstTerm.position + match.length);
        if (!term || !matchesSlot(slot, term)) return [];
        match.push(term);
      }
      return [match];
    });
  }

  function matchPart(alternatives: Alternative[]): Match[] {
    return alternatives.flatMap((alternative) =>
      'slots' in alternative
        ? matchPhrase(alternative.slots)
        : (matchesById.get(alternative.conceptId) ?? []),
    );
  }

  return function matchPattern([firstPart = [], ...otherParts]: Pattern): Match[] {
    let matches = matchPart(firstPart);
    for (const part of otherParts) {
      if (matches.length === 0) break;
      const candidates = matchPart(part);
      matches = matches.flatMap((match) => extendMatch(match, candidates));
    }
    return matches;
  };
}
