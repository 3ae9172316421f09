import type { TermWeights } from '../../../server/src/retrieval/term-matrix';
import type { Term } from '../../../server/src/retrieval/terms';

export interface Field {
  texts: string[];
  /** What one occurrence of a term in `texts` counts for. */
  weight: number;
  isLongText?: boolean;
}

export function countTerms(
  fields: Field[],
  extractTerms: (text: string, field: Field) => Term[],
): TermWeights {
  const counts: TermWeights = new Map();
  for (const field of fields) {
    for (const { key } of field.texts.flatMap((text) => extractTerms(text, field))) {
      counts.set(key, (counts.get(key) ?? 0) + field.weight);
    }
  }
  return counts;
}
