import { splitWords } from '@plinth/domain/text/normalize';
import type { ContentError } from './source-reader';

export interface ProseSample {
  file: string;
  field: string;
  text: string;
  minWordCount: number;
}

const SHINGLE_LENGTH = 8;

function listShingles(words: string[]): string[] {
  return words
    .slice(SHINGLE_LENGTH - 1)
    .map((_, index) => words.slice(index, index + SHINGLE_LENGTH).join(' '));
}

/**
 * Rejects a sample below its `minWordCount`, or one in which more than `maxRepeatedFraction` of the
 * eight-word shingles occur again, in the sample itself or in another of `samples`.
 */
export function checkProse(samples: ProseSample[], maxRepeatedFraction: number): ContentError[] {
  const occurrenceCounts = new Map<string, number>();
  const measuredSamples = samples.map((sample) => {
    const words = splitWords(sample.text.replace(/\]\([^)]*\)/g, '').toLowerCase());
    const shingles = listShingles(words);
    for (const shingle of shingles) {
      occurrenceCounts.set(shingle, (occurrenceCounts.get(shingle) ?? 0) + 1);
    }
    return { ...sample, wordCount: words.length, shingles };
  });

  return measuredSamples.flatMap(({ file, field, wordCount, minWordCount, shingles }) => {
    if (wordCount < minWordCount) {
      return { file, field, message: `Expected ${minWordCount} words or more, found ${wordCount}` };
    }
    const repeated = shingles.filter((shingle) => (occurrenceCounts.get(shingle) ?? 0) > 1);
    if (repeated.length <= shingles.length * maxRepeatedFraction) return [];
    const percent = Math.round((100 * repeated.length) / shingles.length);
    return { file, field, message: `${percent}% of the text is repeated, e.g. "${repeated[0]}"` };
  });
}
