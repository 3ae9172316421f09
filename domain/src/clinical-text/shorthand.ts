import type { Shorthand } from '../content/lexicon';
import { splitTokens, type Token } from './tokenize';

const MAX_FORM_TOKEN_COUNT = 4;

const listWords = (text: string) => splitTokens(text).map(({ word }) => word);

/** Returns a function that expands shorthand. Each new token keeps the span of what was typed. */
export function createShorthandExpander(entries: Shorthand[]) {
  const wordsByForm = new Map(
    entries.flatMap(({ expansion, forms }) =>
      forms.map((form) => [listWords(form).join(' '), listWords(expansion)] as const),
    ),
  );

  function findLongestForm(tokens: Token[], index: number) {
    for (let length = MAX_FORM_TOKEN_COUNT; length > 0; length -= 1) {
      const formTokens = tokens.slice(index, index + length);
      const words = wordsByForm.get(formTokens.map(({ word }) => word).join(' '));
      if (words) return { words, tokenCount: formTokens.length, end: formTokens.at(-1)!.end };
    }
    return null;
  }

  return function expandShorthand(tokens: Token[]): Token[] {
    const expandedTokens: Token[] = [];
    for (let index = 0; index < tokens.length;) {
      const token = tokens[index]!;
      const form = findLongestForm(tokens, index);
      expandedTokens.push(
        ...(form
          ? form.words.map((word) => ({ word, start: token.start, end: form.end }))
          : [token]),
      );
      index += form?.tokenCount ?? 1;
    }
    return expandedTokens;
  };
}
