import { uniqBy } from 'es-toolkit/array';
import { getItemKey } from '../content/vocabulary';
import type { SearchResult } from './documents';
import { tokenizeText } from './terms';

/** A query this short is usually a name. */
const MAX_NAME_WORD_COUNT = 2;

export function isNameQuery(query: string): boolean {
  return tokenizeText(query).length <= MAX_NAME_WORD_COUNT;
}

/** For a name, the text matches are already on screen and stay first. For a question, meaning leads. */
export function mergeResults(
  query: string,
  textResults: SearchResult[],
  meaningResults: SearchResult[],
): SearchResult[] {
  return uniqBy(
    isNameQuery(query) ? [...textResults, ...meaningResults] : [...meaningResults, ...textResults],
    getItemKey,
  );
}
