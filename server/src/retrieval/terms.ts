import type { Sentence, TextAnalysis } from '@plinth/domain/clinical-text/analyzer';
import { isFillerWord, stemWord } from '@plinth/domain/clinical-text/stem';
import { createWordSet, type Span } from '@plinth/domain/clinical-text/tokenize';
import { isStopWord } from '@plinth/domain/search/terms';

export interface Term extends Span {
  kind: 'word' | 'bigram' | 'concept';
  /** A stem, two stems and a space, or `#` and a concept id. */
  key: string;
  isAffirmed: boolean;
}

const FUNCTION_WORDS =
  createWordSet(`but if then than there these those can could would will get gets
  got getting no not nil complains reports denies ago old year years since whats thing things someone
  something called name mean means way kind`);

function isContentWord(word: string): boolean {
  return (
    /^[a-z0-9]/.test(word) && !isStopWord(word) && !isFillerWord(word) && !FUNCTION_WORDS.has(word)
  );
}

function listWordTerms({ tokens }: Sentence): Term[] {
  return tokens
    .filter(({ word }) => isContentWord(word))
    .map(({ word, start, end, assertion }) => ({
      kind: 'word',
      key: stemWord(word),
      start,
      end,
      isAffirmed: assertion === 'affirmed',
    }));
}

function listBigramTerms(words: Term[]): Term[] {
  return words.slice(1).map((second, index) => {
    const first = words[index]!;
    return {
      kind: 'bigram',
      // Sorted, so that "knee pain" equals "pain in the knee".
      key: [first.key, second.key].sort().join(' '),
      start: first.start,
      end: second.end,
      isAffirmed: first.isAffirmed && second.isAffirmed,
    };
  });
}

/** Returns the index terms of a document or a query. */
export function listTerms({ sentences, mentions }: TextAnalysis): Term[] {
  const wordsBySentence = sentences.map(listWordTerms);
  return [
    ...wordsBySentence.flat(),
    ...wordsBySentence.flatMap(listBigramTerms),
    ...mentions.map(({ conceptId, start, end, assertion }): Term => ({
      kind: 'concept',
      key: `#${conceptId}`,
      start,
      end,
      isAffirmed: assertion === 'affirmed',
    })),
  ];
}
