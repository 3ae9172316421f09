import type { AnalyzeText } from '@plinth/domain/clinical-text/analyzer';
import type { Presentation } from '@plinth/domain/content/clinical-rules';
import { REGION_LABELS } from '@plinth/domain/content/vocabulary';
import type { Library, PathologyEntry } from '@plinth/domain/pack/library';
import type { ConsultationIndex } from '../../../server/src/consultation/knowledge';
import { buildTermMatrix } from '../../../server/src/retrieval/term-matrix';
import { listTerms } from '../../../server/src/retrieval/terms';
import { countTerms, type Field } from './count-terms';
import type { ClinicalSources } from './sources';

/** Treatment and differentials are left out: they name findings of other conditions. */
function listFields(
  pathology: PathologyEntry,
  library: Library,
  presentation?: Presentation,
): Field[] {
  const symptoms = library.symptom.filter(({ id }) => pathology.symptomIds.includes(id));
  const tests = library.test.filter(({ id }) => pathology.testIds.includes(id));
  return [
    { weight: 2, texts: [pathology.name, ...(presentation?.findings ?? [])] },
    { weight: 1, texts: [...pathology.otherNames, pathology.summary, pathology.presentation] },
    { weight: 1, texts: [...pathology.signs, ...pathology.symptoms] },
    { weight: 1, texts: pathology.regions.map((region) => REGION_LABELS[region]) },
    { weight: 0.7, texts: [...pathology.causes, ...pathology.riskFactors] },
    { weight: 0.7, texts: tests.map(({ name }) => name.replace(/ (test|sign)\b/, '')) },
    { weight: 0.3, texts: symptoms.flatMap(({ name, otherNames }) => [name, ...otherNames]) },
  ];
}

export function buildConsultationIndex(
  sources: ClinicalSources,
  analyzeText: AnalyzeText,
): ConsultationIndex {
  const { library, presentations, benignPresentations, redFlagRules, concepts } = sources;
  const documents = [
    ...library.pathology.map((pathology) => ({
      key: `pathology/${pathology.id}`,
      fields: listFields(
        pathology,
        library,
        presentations.find(({ id }) => id === pathology.id),
      ),
    })),
    ...redFlagRules.map(({ id, name, warningSigns }) => ({
      key: `red-flag/${id}`,
      fields: [{ weight: 2, texts: [name, ...warningSigns] }],
    })),
    ...benignPresentations.map(({ id, findings }) => ({
      key: `benign/${id}`,
      fields: [{ weight: 2, texts: findings }],
    })),
  ];
  const extractTerms = (text: string) =>
    listTerms(analyzeText(text)).filter(({ isAffirmed }) => isAffirmed);
  return {
    redFlagRules,
    findingIds: concepts.filter(({ isQualifier }) => !isQualifier).map(({ id }) => id),
    alarmingIds: concepts.filter(({ concern }) => concern === 'alarming').map(({ id }) => id),
    reassuringIds: concepts.filter(({ concern }) => concern === 'reassuring').map(({ id }) => id),
    ageRangeByKey: Object.fromEntries(
      presentations.map(({ id, ageRange }) => [`pathology/${id}`, ageRange]),
    ),
    documentKeys: documents.map(({ key }) => key),
    matrix: buildTermMatrix(documents.map(({ fields }) => countTerms(fields, extractTerms))),
  };
}
