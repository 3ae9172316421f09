import { foldText } from '@plinth/domain/text/normalize';
import { memoize } from 'es-toolkit/function';

export interface NameMatch<Value> {
  start: number;
  end: number;
  value: Value;
}

interface TrieNode<Value> {
  children: Map<string, TrieNode<Value>>;
  value?: Value;
}

/** A word, or one punctuation mark. Spaces and hyphens only separate tokens. */
const TOKEN_PATTERN = /[\p{L}\p{N}]+(?:['’]\p{L}+)*|[^\s\p{L}\p{N}–-]|\n/gu;

/** A token with two or more capitals is an abbreviation, and keeps its case. */
const getTokenKey = memoize((token: string) =>
  /\p{Lu}.*\p{Lu}/u.test(token) ? token.normalize('NFKD') : foldText(token),
);

function isJoinedByHyphen(text: string, start: number, end: number): boolean {
  return /[-–]/.test(text.charAt(start - 1) + text.charAt(end));
}

/**
 * Returns a function that finds `names` in a text as whole words, singular or plural. The longest
 * name at a position wins, matches do not overlap, and the first of two equal names is kept.
 */
export function createNameMatcher<Value>(names: [name: string, value: Value][]) {
  const root: TrieNode<Value> = { children: new Map() };

  function insertName(name: string, value: Value): void {
    let node = root;
    for (const key of (name.match(TOKEN_PATTERN) ?? []).map((token) => getTokenKey(token))) {
      const child = node.children.get(key) ?? { children: new Map() };
      node.children.set(key, child);
      node = child;
    }
    if (!('value' in node)) node.value = value;
  }

  for (const [name, value] of names) insertName(name, value);
  for (const [name, value] of names) insertName(`${name}s`, value);

  function findLongestMatch(tokens: RegExpExecArray[], firstIndex: number) {
    let match: Omit<NameMatch<Value>, 'start'> | undefined;
    let node: TrieNode<Value> | undefined = root;
    for (let index = firstIndex; node; index += 1) {
      const token = tokens[index];
      if (!token) break;
      node = node.children.get(getTokenKey(token[0]));
      if (node?.value !== undefined)
        match = { end: token.index + token[0].length, value: node.value };
    }
    return match;
  }

  return function findNames(text: string): NameMatch<Value>[] {
    const tokens = [...text.matchAll(TOKEN_PATTERN)];
    const matches: NameMatch<Value>[] = [];
    tokens.forEach(({ index: start }, tokenIndex) => {
      if (start < (matches.at(-1)?.end ?? 0)) return;
      const match = findLongestMatch(tokens, tokenIndex);
      if (match) matches.push({ start, ...match });
    });
    return matches.filter(({ start, end }) => !isJoinedByHyphen(text, start, end));
  };
}
