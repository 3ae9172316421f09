import path from 'node:path';
import { CASE_CHAT_INTENTS } from '@plinth/domain/case-chat/case-chat';
import type { QuestionSet } from '@plinth/domain/content/question-set';
import { SIMULATOR_INTENTS } from '@plinth/domain/simulator/intents';
import { checkProse } from './check-prose';
import type { Content } from './load-content';
import type { ContentError, Sourced } from './source-reader';

function checkQuestionSets(
  directory: string,
  questionSets: Sourced<QuestionSet<string>>[],
  intents: readonly string[],
): ContentError[] {
  const errors = intents
    .filter((intent) => !questionSets.some(({ entry }) => entry.id === intent))
    .map((intent) => ({ file: directory, field: intent, message: 'No question set has this id' }));

  const intentByExample = new Map<string, string>();
  for (const { file, entry } of questionSets) {
    for (const example of entry.examples) {
      const otherIntent = intentByExample.get(example.toLowerCase());
      if (otherIntent) {
        const message = `"${example}" is also an example of "${otherIntent}"`;
        errors.push({ file, field: `${entry.id}.examples`, message });
      }
      intentByExample.set(example.toLowerCase(), entry.id);
    }
  }
  return errors;
}

/** Returns an error for a thin or repeated scenario, a missing intent and a duplicate example. */
export function checkSimulator(content: Content): ContentError[] {
  const scenarioSamples = content.scenarios.map(({ file, entry }) => ({
    file,
    field: `${entry.id}.answers`,
    text: Object.values({ ...entry.answers, ...entry.screeningAnswers }).join('\n'),
    minWordCount: 220,
  }));
  const getDirectory = (name: string) => path.join(content.directory, 'questions', name);
  return [
    ...checkProse(scenarioSamples, 0.1),
    ...checkQuestionSets(getDirectory('simulator'), content.simulatorQuestions, SIMULATOR_INTENTS),
    ...checkQuestionSets(getDirectory('case-chat'), content.caseChatQuestions, CASE_CHAT_INTENTS),
  ];
}
