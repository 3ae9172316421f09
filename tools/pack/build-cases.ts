import type { ClinicalCase } from '@plinth/domain/content/clinical-case';
import type { CaseVersion } from '@plinth/domain/daily-case/daily-case';
import { createRotation } from '@plinth/domain/daily-case/rotation';
import { CASES_PATH } from '@plinth/domain/pack/paths';
import { computeSha256, createJsonFile, type OutputFile } from './output-file';

/** The files contain the answers, so neither is `free`. */
export function buildCases(cases: ClinicalCase[]): OutputFile[] {
  const rotation: CaseVersion[] = createRotation(cases).map((clinicalCase) => ({
    ...clinicalCase,
    versionId: computeSha256(JSON.stringify(clinicalCase)).slice(0, 16),
  }));
  return [
    createJsonFile(CASES_PATH, rotation, 'paid'),
    createJsonFile(CASES_PATH, rotation, 'server'),
  ];
}
