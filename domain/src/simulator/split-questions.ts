import { splitSentences } from '../clinical-text/tokenize';
import { foldText } from '../text/normalize';

export interface Question {
  text: string;
  /** The statements that lead up to the question: "You mentioned your bladder." */
  context: string;
}

const AUXILIARY = '(?:do|does|did|is|are|was|were|have|has|had|can|could|would|will)';
const SUBJECT = '(?:you|u|your|it|he|she|they|i|we|there|this|that|the|his|her|any\\w*)';
// "when you walk" and "where it hurts" are subordinate clauses.
const QUESTION_WORD =
  '(?:what|how|who|why|which|where|when)(?! (?:you|your|it|he|she|the|this)\\b)';
const OPENER = `(?:${AUXILIARY} ${SUBJECT}|${QUESTION_WORD}s?|any|anything|ever|tell me|describe)\\b`;

const QUESTION_MARKER = new RegExp(`\\b${OPENER}|\\?`);
const QUESTION_BOUNDARY = new RegExp(`(?:[,;:&]| - |\\b(?:and|or|also|plus)\\b) ?(?=${OPENER})`);
const LIST_SEPARATOR = /[,;/&]|\b(?:and|or)\b/;
/** "Allergic to latex or medication" does not ask about medication. */
const ALLERGEN_LIST = /\ballerg\w+ to\b/;

/** Splits `message` into its questions. Statements that no question follows count as questions. */
export function splitQuestions(message: string): Question[] {
  const text = foldText(message).replace(/[^\S\n]+/g, ' ');
  const questions: Question[] = [];
  let statements: string[] = [];

  for (const { start, end } of splitSentences(text)) {
    for (const clause of text.slice(start, end).split(QUESTION_BOUNDARY)) {
      if (QUESTION_MARKER.test(clause)) {
        questions.push({ text: clause.trim(), context: statements.join(' ') });
        statements = [];
      } else {
        statements.push(clause.trim());
      }
    }
  }
  return [...questions, ...statements.map((statement) => ({ text: statement, context: '' }))];
}

/** Splits "any fever, weight loss or night pain" into its three items. */
export function splitListItems(question: string): string[] {
  return ALLERGEN_LIST.test(question) ? [question] : question.split(LIST_SEPARATOR);
}
