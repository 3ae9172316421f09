import { uniq } from 'es-toolkit/array';
import type { ClassifyText } from '../intents/classifier';
import { isClinicalIntent, type AnswerableIntent, type SimulatorIntent } from './intents';
import { splitListItems, splitQuestions, type Question } from './split-questions';

const MIN_PROBABILITY = 0.2;
/** An additional answer needs more certainty, since a wrong one reveals what was not asked. */
const MIN_ADDITIONAL_PROBABILITY = 0.5;

/** In these a list holds examples of one question: "Any cancer or diabetes in the family?" */
const SINGLE_QUESTION_INTENTS = new Set<SimulatorIntent>([
  'onset',
  'mechanism',
  'location',
  'radiation',
  'character',
  'severity',
  'daily-pattern',
  'aggravating',
  'relieving',
  'modifying-factors',
  'progression',
  'family-history',
  'daily-function',
  'home',
  'concerns',
  'goals',
]);

/** General intents that a specific one absorbs: "Any numbness or tingling between your legs?" */
const ABSORBED_INTENTS: Partial<Record<SimulatorIntent, SimulatorIntent[]>> = {
  'saddle-numbness': ['numbness-weakness'],
  'calf-swelling': ['associated-symptoms', 'hot-joint'],
};

function classifyQuestion(classifyText: ClassifyText<SimulatorIntent>, question: Question) {
  const prediction = classifyText(question.text, question.context);
  const items = splitListItems(question.text);
  if (items.length === 1 || SINGLE_QUESTION_INTENTS.has(prediction.intent)) return [prediction];

  const itemPredictions = items
    .map((item) => classifyText(item))
    .filter(({ intent, hasKeyword }) => hasKeyword && isClinicalIntent(intent));
  const predictions = [...itemPredictions, prediction];
  const absorbedIntents = predictions.flatMap(({ intent }) => ABSORBED_INTENTS[intent] ?? []);
  return predictions.filter(({ intent }) => !absorbedIntents.includes(intent));
}

function expandIntent(intent: SimulatorIntent): AnswerableIntent[] {
  if (intent === 'unknown') return [];
  return intent === 'modifying-factors' ? ['aggravating', 'relieving'] : [intent];
}

/** Returns what `message` asks, in order. The list is empty when it is not understood. */
export function detectIntents(
  classifyText: ClassifyText<SimulatorIntent>,
  message: string,
): AnswerableIntent[] {
  const predictions = splitQuestions(message)
    .flatMap((question) => classifyQuestion(classifyText, question))
    .filter(({ probability }) => probability >= MIN_PROBABILITY)
    .flatMap(({ intent, probability }) =>
      expandIntent(intent).map((expandedIntent) => ({ intent: expandedIntent, probability })),
    );

  const clinicalPredictions = predictions.filter(({ intent }) => isClinicalIntent(intent));
  // "Hello. What brings you in?" gets one reply, to its last part.
  if (clinicalPredictions.length === 0) return predictions.slice(-1).map(({ intent }) => intent);

  const maxProbability = Math.max(...clinicalPredictions.map(({ probability }) => probability));
  const threshold = Math.min(maxProbability, MIN_ADDITIONAL_PROBABILITY);
  return uniq(
    clinicalPredictions
      .filter(({ probability }) => probability >= threshold)
      .map(({ intent }) => intent),
  );
}
