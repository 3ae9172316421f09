import { splitSentences } from '../clinical-text/tokenize';
import { listRebuttals, type AnsweredCase } from '../daily-case/daily-case';
import type { ClassifyText } from '../intents/classifier';
import type { Library } from '../pack/library';
import type { CaseChatIntent, LibraryAnswer } from './case-chat';
import { createEntryFinder, type NamedEntry } from './find-entry';
import { findNamedOptions, removeOptionWords } from './find-options';
import {
  describeAssessment,
  describeExercises,
  describeTest,
  joinParagraphs,
  PATHOLOGY_DESCRIBERS,
  selectEntries,
  toLink,
} from './library-answers';

const MIN_PROBABILITY = 0.4;
const REFERS_TO_CASE = /\b(?:it|this|that|condition|disease|pathology)\W*$/i;
const REFERS_TO_ALL_OPTIONS = /\b(?:others?|options|answers|alternatives|rest)\b/i;
const INVESTIGATION = /\b(?:tests?|scans?|imaging|radiographs?|MRI|CT|ultrasound)\b/;

const SCOPE =
  'I can explain the answer or any option, and tell you about the tests, treatment, signs, causes and differentials.';
export const CANNOT_ANSWER_TEXT = `I can't answer that from this case or the library. ${SCOPE}`;

const toAnswer = (text: string): LibraryAnswer => ({ text, links: [] });

function explainOptions(answeredCase: AnsweredCase, options: string[]): LibraryAnswer {
  const paragraphs = options.map((option) => {
    const { rebuttal } = listRebuttals(answeredCase).find((item) => item.option === option) ?? {};
    return rebuttal
      ? `Why not “${option}”: ${rebuttal}`
      : `“${option}” is the correct answer. ${answeredCase.reasoning}`;
  });
  return toAnswer(joinParagraphs(...paragraphs));
}

/** A "why not" that names no option is about the user's own wrong answer, or else about all. */
function listImpliedOptions(answeredCase: AnsweredCase, question: string): string[] {
  const { options, chosenIndex, correct } = answeredCase;
  if (!correct && !REFERS_TO_ALL_OPTIONS.test(question)) return [options[chosenIndex]!];
  return listRebuttals(answeredCase).map(({ option }) => option);
}

function quoteInvestigations({ management }: AnsweredCase): string {
  const sentences = splitSentences(management)
    .map(({ start, end }) => management.slice(start, end))
    .filter((sentence) => INVESTIGATION.test(sentence));
  return sentences.length === 0 ? '' : `For this patient: ${sentences.join(' ')}`;
}

/** Answers about the pathology that the question names, or else about the case's main one. */
function answerFromLibrary(
  library: Library,
  answeredCase: AnsweredCase,
  intent: 'tests' | 'exercises' | keyof typeof PATHOLOGY_DESCRIBERS,
  namedEntry: NamedEntry | undefined,
): LibraryAnswer {
  const pathologyIds =
    namedEntry?.type === 'pathology' ? [namedEntry.id] : answeredCase.pathologyIds;
  const [pathology] = selectEntries(library.pathology, pathologyIds);
  const isOtherPathology = pathology && !answeredCase.pathologyIds.includes(pathology.id);

  if (intent === 'tests') {
    const [namedTest] = selectEntries(
      library.test,
      namedEntry?.type === 'test' ? [namedEntry.id] : [],
    );
    if (namedTest) return describeTest(namedTest);
    if (isOtherPathology) return describeAssessment(library, pathology.testIds, pathology);
    const { text, links } = describeAssessment(library, answeredCase.testIds, pathology);
    return { text: joinParagraphs(quoteInvestigations(answeredCase), text), links };
  }

  // General advice can be unsafe for this patient, so the case's own management comes first.
  const isAboutCare = ['treatment', 'exercises', 'referral'].includes(intent);
  const caseText =
    isAboutCare && !isOtherPathology && `For this patient: ${answeredCase.management}`;
  if (!pathology) return toAnswer(caseText || CANNOT_ANSWER_TEXT);

  const { text, links } =
    intent === 'exercises'
      ? describeExercises(library, pathology)
      : { text: PATHOLOGY_DESCRIBERS[intent](pathology), links: [toLink('pathology', pathology)] };
  return { text: joinParagraphs(caseText, text), links };
}

/** Returns the function that answers a question with text from the case and `library` alone. */
export function createCaseAnswerer(library: Library, classifyText: ClassifyText<CaseChatIntent>) {
  const findEntry = createEntryFinder(library);

  function isAboutOptions(question: string, namedOptions: string[]): boolean {
    if (namedOptions.length === 0) return false;
    const remainder = removeOptionWords(question, namedOptions);
    const { intent, hasKeyword } = classifyText(remainder);
    const isExplicit = hasKeyword || /\b(?:why|not)\b/.test(remainder);
    return isExplicit && (intent === 'why-not' || intent === 'reasoning');
  }

  return function answerQuestion(answeredCase: AnsweredCase, question: string): LibraryAnswer {
    const { options, correctIndex } = answeredCase;
    const namedOptions = findNamedOptions(options, question);
    if (isAboutOptions(question, namedOptions)) return explainOptions(answeredCase, namedOptions);

    const { intent, probability } = classifyText(question);
    if (intent === 'unknown' || probability < MIN_PROBABILITY) return toAnswer(CANNOT_ANSWER_TEXT);
    if (intent === 'thanks') return toAnswer(`Glad to help. ${SCOPE}`);
    if (intent === 'reasoning') return explainOptions(answeredCase, [options[correctIndex]!]);

    if (intent === 'why-not' && namedOptions.length > 0)
      return explainOptions(answeredCase, namedOptions);

    const namedEntry = findEntry(question);
    if (namedEntry && (intent === 'why-not' || intent === 'definition')) {
      const { description, ...link } = namedEntry;
      const caveat =
        intent === 'why-not' && 'That is not one of the options, so the case does not weigh it up.';
      return { text: joinParagraphs(caveat, `${link.title}: ${description}`), links: [link] };
    }
    if (intent === 'why-not')
      return explainOptions(answeredCase, listImpliedOptions(answeredCase, question));
    if (intent === 'definition' && !REFERS_TO_CASE.test(question))
      return toAnswer(CANNOT_ANSWER_TEXT);
    return answerFromLibrary(library, answeredCase, intent, namedEntry);
  };
}
