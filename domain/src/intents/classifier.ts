import { sum } from 'es-toolkit/math';
import type { AnalyzeText } from '../clinical-text/analyzer';
import { extractFeatures, getKeywordFeature, type Features, type Keyword } from './features';

/** Scales the features of `context` relative to those of the text itself. */
const CONTEXT_WEIGHT = 0.45;

/** A multinomial logistic regression. */
export interface IntentModel<Intent extends string> {
  intents: Intent[];
  keywords: Keyword[];
  /** For each feature name, one weight per entry of `intents`. */
  weights: Record<string, number[]>;
}

export interface Prediction<Intent extends string> {
  intent: Intent;
  probability: number;
  /** True when the text contains a keyword of `intent`. */
  hasKeyword: boolean;
}

export type ClassifyText<Intent extends string> = (
  text: string,
  context?: string,
) => Prediction<Intent>;

/** Adds `vector` multiplied by `factor` to `target`. */
export function addScaledVector(target: number[], vector: number[], factor: number): void {
  for (let index = 0; index < target.length; index += 1) target[index]! += vector[index]! * factor;
}

/** Returns one probability per entry of `intents`. */
export function computeProbabilities(
  { intents, weights }: IntentModel<string>,
  features: Features,
): number[] {
  const logits = intents.map(() => 0);
  for (const [name, value] of features) {
    const featureWeights = weights[name];
    if (featureWeights) addScaledVector(logits, featureWeights, value);
  }
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maxLogit));
  const total = sum(exponentials);
  return exponentials.map((exponential) => exponential / total);
}

export function createClassifier<Intent extends string>(
  model: IntentModel<Intent>,
  analyzeText: AnalyzeText,
): ClassifyText<Intent> {
  return function classifyText(text, context = '') {
    const textFeatures = extractFeatures(text, model.keywords, analyzeText);
    const contextFeatures = [...extractFeatures(context, model.keywords, analyzeText)].map(
      ([name, value]) => [name, value * CONTEXT_WEIGHT] as const,
    );
    const probabilities = computeProbabilities(
      model,
      new Map([...contextFeatures, ...textFeatures]),
    );
    const probability = Math.max(...probabilities);
    const intent = model.intents[probabilities.indexOf(probability)]!;
    return { intent, probability, hasKeyword: textFeatures.has(getKeywordFeature(intent)) };
  };
}
