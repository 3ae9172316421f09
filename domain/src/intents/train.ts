import { compact, unzip } from 'es-toolkit/array';
import { round } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';
import type { AnalyzeText } from '../clinical-text/analyzer';
import { stemWord } from '../clinical-text/stem';
import type { QuestionSet } from '../content/question-set';
import { addScaledVector, computeProbabilities, type IntentModel } from './classifier';
import { extractFeatures, isKeywordFeature, listWords, type Features } from './features';

const EPOCH_COUNT = 8;
const LEARNING_RATE = 0.15;
const WEIGHT_DECIMALS = 2;

interface Sample {
  intentIndex: number;
  features: Features;
}

function applyGradientStep(model: IntentModel<string>, { intentIndex, features }: Sample): void {
  const errors = computeProbabilities(model, features).map(
    (probability, index) => Number(index === intentIndex) - probability,
  );
  for (const [name, value] of features) {
    const weights = (model.weights[name] ??= model.intents.map(() => 0));
    addScaledVector(weights, errors, LEARNING_RATE * value);
  }
}

/** Training on this copy too teaches the other words, for questions that have no keyword. */
function removeKeywordFeatures({ intentIndex, features }: Sample): Sample {
  return {
    intentIndex,
    features: new Map([...features].filter(([name]) => !isKeywordFeature(name))),
  };
}

/** Trains by stochastic gradient descent. The same `questionSets` always give the same model. */
export function trainIntentModel<Intent extends string>(
  questionSets: QuestionSet<Intent>[],
  analyzeText: AnalyzeText,
): IntentModel<Intent> {
  const keywords = questionSets.flatMap(({ id, keywords: phrases }) =>
    phrases.map((phrase) => ({ intent: id, stems: listWords(analyzeText(phrase)).map(stemWord) })),
  );
  const samplesByIntent = questionSets.map((questionSet, intentIndex) =>
    [...questionSet.keywords, ...questionSet.examples].map((text) => ({
      intentIndex,
      features: extractFeatures(text, keywords, analyzeText),
    })),
  );
  // Interleaving the intents replaces a random shuffle.
  const samples = compact(unzip(samplesByIntent).flat()).flatMap((sample) => [
    sample,
    removeKeywordFeatures(sample),
  ]);

  const model: IntentModel<Intent> = {
    intents: questionSets.map(({ id }) => id),
    keywords,
    weights: {},
  };
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    for (const sample of samples) applyGradientStep(model, sample);
  }
  const roundWeights = (weights: number[]) =>
    weights.map((weight) => round(weight, WEIGHT_DECIMALS));
  return { ...model, weights: mapValues(model.weights, roundWeights) };
}
