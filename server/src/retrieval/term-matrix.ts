import { mean, sum } from 'es-toolkit/math';

// The BM25 parameters: term frequency saturation and document length normalisation.
const K1 = 1.6;
const B = 0.6;

/** Term keys with their weights: a weighted count in a document, or an importance in a query. */
export type TermWeights = Map<string, number>;

/** One term's non-zero entries. */
export type MatrixRow = [documentIndexes: number[], weights: number[]];

/** A sparse term-by-document matrix of BM25 weights, as stored in JSON. */
export interface TermMatrix {
  documentCount: number;
  rows: [termKey: string, row: MatrixRow][];
}

export function buildTermMatrix(documents: TermWeights[]): TermMatrix {
  const lengths = documents.map((document) => sum([...document.values()]));
  const meanLength = mean(lengths);
  const rowByKey = new Map<string, MatrixRow>();

  documents.forEach((document, documentIndex) => {
    const saturation = K1 * (1 - B + (B * lengths[documentIndex]!) / meanLength);
    for (const [key, frequency] of document) {
      const [documentIndexes, weights] = rowByKey.get(key) ?? [[], []];
      documentIndexes.push(documentIndex);
      weights.push((frequency * (K1 + 1)) / (frequency + saturation));
      rowByKey.set(key, [documentIndexes, weights]);
    }
  });

  const rows: TermMatrix['rows'] = [...rowByKey].map(([key, [documentIndexes, weights]]) => {
    const idf = Math.log((documents.length + 1) / (documentIndexes.length + 0.5));
    return [key, [documentIndexes, weights.map((weight) => Number((weight * idf).toFixed(2)))]];
  });
  return { documentCount: documents.length, rows };
}

export function createScorer({ documentCount, rows }: TermMatrix) {
  const rowByKey = new Map(rows);
  const getRow = (key: string): MatrixRow => rowByKey.get(key) ?? [[], []];

  return {
    /** Returns the BM25 score of every document. */
    scoreDocuments(query: TermWeights): number[] {
      const scores = new Array<number>(documentCount).fill(0);
      for (const [key, queryWeight] of query) {
        const [documentIndexes, weights] = getRow(key);
        documentIndexes.forEach((documentIndex, index) => {
          scores[documentIndex]! += queryWeight * weights[index]!;
        });
      }
      return scores;
    },
    getWeight(key: string, documentIndex: number): number {
      const [documentIndexes, weights] = getRow(key);
      return weights[documentIndexes.indexOf(documentIndex)] ?? 0;
    },
  };
}
