import {
  hasEmergency,
  type Consultation,
  type Hypothesis,
  type SuggestedTest,
} from '@plinth/domain/ai/consultation';
import { AI_NOTICE } from '@plinth/domain/ai/notice';
import type { TextAnalysis } from '@plinth/domain/clinical-text/analyzer';
import type { Library } from '@plinth/domain/pack/library';
import { sortBy, uniq } from 'es-toolkit/array';
import { rankHypotheses } from './hypotheses';
import type { Knowledge } from './knowledge';
import { findRedFlags } from './red-flags';
import { findResemblanceFlags } from './resemblance';
import { measureSimilarity } from './similarity';

const MAX_TESTS_PER_HYPOTHESIS = 3;
const MAX_TEST_COUNT = 7;

function suggestTests(library: Library, hypotheses: Hypothesis[]): SuggestedTest[] {
  const tests = hypotheses.flatMap(({ pathologyId }) =>
    // A test lists the pathology that it is chiefly for first.
    sortBy(
      library.test.filter(({ pathologyIds }) => pathologyIds.includes(pathologyId)),
      [({ pathologyIds }) => pathologyIds.indexOf(pathologyId)],
    ).slice(0, MAX_TESTS_PER_HYPOTHESIS),
  );
  return uniq(tests)
    .slice(0, MAX_TEST_COUNT)
    .map((test) => ({
      testId: test.id,
      name: test.name,
      hypothesisNames: hypotheses
        .filter(({ pathologyId }) => test.pathologyIds.includes(pathologyId))
        .map(({ name }) => name),
    }));
}

/** Answers from the rules and the Library alone. */
export function consultLibrary(knowledge: Knowledge, analysis: TextAnalysis): Consultation {
  const similarity = measureSimilarity(knowledge, analysis);
  const ruleFlags = findRedFlags(knowledge.redFlagRules, analysis, similarity);
  const redFlags =
    ruleFlags.length > 0 ? ruleFlags : findResemblanceFlags(knowledge, analysis, similarity);
  const hypotheses = rankHypotheses(knowledge, similarity, redFlags);
  // In an emergency, provocation tests delay the referral and some can do harm.
  const tests = hasEmergency(redFlags) ? [] : suggestTests(knowledge.library, hypotheses);
  return { redFlags, hypotheses, tests, reasoning: null, source: 'library', notice: AI_NOTICE };
}
