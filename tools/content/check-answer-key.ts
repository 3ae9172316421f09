import type { ContentError } from './source-reader';

export interface KeyedQuestion {
  options: string[];
  answerIndex: number;
}

/** A smaller sample is too noisy to show bias. */
const MIN_QUESTION_COUNT = 20;
/** How far above chance a strategy that ignores the question may score. */
const MAX_ADVANTAGE = 0.15;

function isAnswerLongest({ options, answerIndex }: KeyedQuestion): boolean {
  const answerLength = options[answerIndex]?.length ?? 0;
  return options.every((option, index) => index === answerIndex || option.length < answerLength);
}

function isAnswerShortest({ options, answerIndex }: KeyedQuestion): boolean {
  const answerLength = options[answerIndex]?.length ?? 0;
  return options.every((option, index) => index === answerIndex || option.length > answerLength);
}

/** Rejects `questions` when picking by option length or by one index beats chance clearly. */
export function checkAnswerKey(
  file: string,
  field: string,
  questions: KeyedQuestion[],
): ContentError[] {
  if (questions.length < MIN_QUESTION_COUNT) return [];
  const optionCount = Math.min(...questions.map(({ options }) => options.length));
  const maxHitCount = Math.floor(questions.length * (1 / optionCount + MAX_ADVANTAGE));

  const strategies: Record<string, (question: KeyedQuestion) => boolean> = {
    'the longest option': isAnswerLongest,
    'the shortest option': isAnswerShortest,
  };
  for (let index = 0; index < optionCount; index += 1) {
    strategies[`index ${index}`] = ({ answerIndex }) => answerIndex === index;
  }

  return Object.entries(strategies).flatMap(([strategy, isHit]) => {
    const hitCount = questions.filter(isHit).length;
    const message = `The answer is ${strategy} in ${hitCount} of ${questions.length} questions; the limit is ${maxHitCount}`;
    return hitCount > maxHitCount ? [{ file, field, message }] : [];
  });
}
