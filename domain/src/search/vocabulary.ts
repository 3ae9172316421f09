import SearchableMap from 'minisearch/SearchableMap';

/** A shorter term is usually an abbreviation, where one letter changes the meaning: ACL, PCL. */
const MIN_CORRECTED_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;

function listTranspositions(term: string): string[] {
  return Array.from(
    { length: term.length - 1 },
    (_, index) => term.slice(0, index) + term[index + 1] + term[index] + term.slice(index + 2),
  );
}

/** The terms of an index. It tells a misspelt query term from a known or half-typed one. */
export function createVocabulary(terms: Iterable<string>) {
  const tree = new SearchableMap<true>();
  for (const term of terms) tree.set(term, true);

  /**
   * Returns the known terms at the least edit distance from `term`, or none if all are too far.
   * A known term returns only itself, so "abduction" never matches "adduction".
   */
  function findClosestTerms(term: string): string[] {
    if (tree.has(term)) return [term];
    if (term.length < MIN_CORRECTED_LENGTH) return [];
    const transpositions = listTranspositions(term).filter((candidate) => tree.has(candidate));
    const maxDistance = term.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
    const oneEditTerms = [...transpositions, ...tree.fuzzyGet(term, 1).keys()];
    return oneEditTerms.length > 0 ? oneEditTerms : [...tree.fuzzyGet(term, maxDistance).keys()];
  }

  return {
    findClosestTerms,
    hasTerm: (term: string) => tree.has(term),
    hasPrefix: (prefix: string) => !tree.atPrefix(prefix).keys().next().done,
  };
}

export type Vocabulary = ReturnType<typeof createVocabulary>;
