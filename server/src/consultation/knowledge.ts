import type { RedFlagRule } from '@plinth/domain/content/clinical-rules';
import { memoize } from 'es-toolkit/function';
import { loadLibrary, loadTextAnalyzer, readServerFile } from '../pack/server-files';
import { createScorer, type TermMatrix } from '../retrieval/term-matrix';

export const CONSULTATION_INDEX_PATH = 'consultation.v1.json';

export interface ConsultationIndex {
  redFlagRules: RedFlagRule[];
  /** The concepts that name a body part, a finding or a history, without the qualifiers. */
  findingIds: string[];
  alarmingIds: string[];
  reassuringIds: string[];
  ageRangeByKey: Record<string, [number, number]>;
  /** For each document of `matrix`: `pathology/<id>`, `red-flag/<id>` or `benign/<id>`. */
  documentKeys: string[];
  matrix: TermMatrix;
}

export const loadKnowledge = memoize(async (contentDirectory: string) => {
  const [{ matrix, ...index }, library, { analyzeTextAsync }] = await Promise.all([
    readServerFile<ConsultationIndex>(contentDirectory, CONSULTATION_INDEX_PATH),
    loadLibrary(contentDirectory),
    loadTextAnalyzer(contentDirectory),
  ]);
  return { ...index, library, analyzeTextAsync, scorer: createScorer(matrix) };
});

export type Knowledge = Awaited<ReturnType<typeof loadKnowledge>>;
