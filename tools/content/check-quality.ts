import path from 'node:path';
import { listExamPoints, listSections } from '@plinth/domain/reader/document';
import { foldText } from '@plinth/domain/text/normalize';
import { checkAnswerKey } from './check-answer-key';
import { checkProse } from './check-prose';
import { checkSimulator } from './check-simulator';
import { getQuizFile, type Content, type TopicSource } from './load-content';
import type { ContentError, Sourced } from './source-reader';
import { splitBlocks } from './split-blocks';

function checkCount(file: string, field: string, count: number, min: number, max = Infinity) {
  if (count >= min && count <= max) return [];
  const expected = max === Infinity ? `${min} or more` : `${min} to ${max}`;
  return [{ file, field, message: `Expected ${expected}, found ${count}` }];
}

function checkTopicStructure({ file, entry: topic }: Sourced<TopicSource>): ContentError[] {
  const blocks = splitBlocks(topic.title, topic.body, () => null);
  const sectionCount = listSections(blocks).filter(({ level }) => level === 2).length;
  const items = topic.quiz.map(({ entry }) => entry);
  const countItems = (type: string) => items.filter((item) => item.type === type).length;
  const quizFile = getQuizFile(file);
  return [
    ...checkCount(file, '## sections', sectionCount, 5),
    ...checkCount(file, 'exam callouts', listExamPoints(blocks).length, 3, 6),
    ...checkCount(quizFile, 'mcq items', countItems('mcq'), 5),
    ...checkCount(quizFile, 'tf items', countItems('tf'), 4),
    ...checkCount(quizFile, 'card items', countItems('card'), 3),
    ...checkCount(quizFile, 'difficulties', new Set(items.map((item) => item.difficulty)).size, 3),
  ];
}

function checkSubjectAnswerKey(content: Content, subjectId: string): ContentError[] {
  const directory = path.join(content.directory, 'topics', subjectId);
  const items = content.topics
    .filter(({ entry }) => entry.subjectId === subjectId)
    .flatMap(({ entry }) => entry.quiz.map((item) => item.entry));
  const multipleChoice = items.filter((item) => item.type === 'mcq');
  const trueOrFalse = items
    .filter((item) => item.type === 'tf')
    .map(({ answerIndex }) => ({ answerIndex, options: ['T', 'F'] }));
  return [
    ...checkAnswerKey(directory, 'mcq answer key', multipleChoice),
    ...checkAnswerKey(directory, 'tf answer key', trueOrFalse),
  ];
}

/** Games mix the items of all topics, so a prompt must be unique across them. */
function findDuplicatePrompts(content: Content): ContentError[] {
  const locationByPrompt = new Map<string, string>();
  const items = content.topics.flatMap(({ entry }) => entry.quiz);
  return items.flatMap(({ file, entry: { id, prompt } }) => {
    const normalizedPrompt = foldText(prompt).replace(/\s+/g, ' ').trim();
    const previousLocation = locationByPrompt.get(normalizedPrompt);
    locationByPrompt.set(normalizedPrompt, `"${id}" in ${path.relative(content.directory, file)}`);
    return previousLocation
      ? [{ file, field: `${id}.prompt`, message: `Duplicates the prompt of ${previousLocation}` }]
      : [];
  });
}

function checkFields<Entry extends { id: string }>(
  collection: Sourced<Entry>[],
  fields: (keyof Entry & string)[],
  minWordCount: number,
): ContentError[] {
  const samples = collection.map(({ file, entry }) => ({
    file,
    field: `${entry.id}.${fields.join('+')}`,
    text: fields.flatMap((field) => entry[field]).join('\n'),
    minWordCount,
  }));
  // Short entries legitimately share set-up phrases, so their limit is above that of topics.
  return checkProse(samples, 0.4);
}

/** Returns an error for thin or repeated text, an incomplete topic and a biased answer key. */
export function checkQuality(content: Content): ContentError[] {
  const topicSamples = content.topics.map(({ file, entry }) => ({
    file,
    field: 'body',
    text: entry.body,
    minWordCount: entry.isSample ? 1500 : 900,
  }));
  const caseQuestions = content.cases.map(({ entry }) => ({
    options: entry.options,
    answerIndex: entry.correctIndex,
  }));
  return [
    ...checkProse(topicSamples, 0.05),
    ...content.topics.flatMap(checkTopicStructure),
    ...findDuplicatePrompts(content),
    ...content.subjects.flatMap(({ entry }) => checkSubjectAnswerKey(content, entry.id)),
    ...checkFields(content.tests, ['steps', 'positiveCriteria', 'interpretation'], 55),
    ...checkFields(
      content.pathologies,
      ['signs', 'symptoms', 'causes', 'riskFactors', 'treatment'],
      90,
    ),
    ...checkFields(content.glossary, ['definition'], 10),
    ...checkFields(content.anatomy, ['description'], 25),
    ...checkFields(content.exercises, ['technique'], 30),
    ...checkFields(
      content.cases,
      ['patient', 'history', 'reasoning', 'rebuttals', 'management'],
      160,
    ),
    ...checkAnswerKey(path.join(content.directory, 'cases'), 'answer key', caseQuestions),
    ...checkSimulator(content),
  ];
}
