import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { CONTENT_SOURCE_DIRECTORY } from '../../directories';
import { checkAnswerKey } from '../check-answer-key';
import { checkQuality } from '../check-quality';
import { checkReferences } from '../check-references';
import { loadContent } from '../load-content';

const TOPIC_FILE = 'topics/biomechanics/forces-torque-and-levers.md';
const QUIZ_FILE = 'topics/biomechanics/forces-torque-and-levers.quiz.yaml';

/** Copies one real topic, applies `editSource` to `file`, and returns the topic's errors. */
function listErrorsAfterEdit(file: string, editSource: (source: string) => string): string[] {
  const directory = mkdtempSync(path.join(tmpdir(), 'plinth-content-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const name of ['subjects.yaml', 'figures', TOPIC_FILE, QUIZ_FILE]) {
    cpSync(path.join(CONTENT_SOURCE_DIRECTORY, name), path.join(directory, name), {
      recursive: true,
    });
  }
  writeFileSync(
    path.join(directory, file),
    editSource(readFileSync(path.join(directory, file), 'utf8')),
  );

  const { content, errors } = loadContent(directory);
  return [...errors, ...checkReferences(content), ...checkQuality(content)]
    .filter((error) => error.file.includes('forces-torque-and-levers'))
    .map((error) => `${path.relative(directory, error.file)}: ${error.field}: ${error.message}`);
}

test('accepts the unedited topic', () => {
  expect(listErrorsAfterEdit(TOPIC_FILE, (source) => source)).toEqual([]);
});

test.each([
  [
    'invalid front matter',
    TOPIC_FILE,
    (source) => source.replace('isSample: true', 'isSample: maybe'),
    'front matter.isSample',
  ],
  [
    'a link with no target',
    TOPIC_FILE,
    (source) => `${source}\n[a](plinth:test/absent)`,
    'link: "plinth:test/absent"',
  ],
  [
    'a missing figure',
    TOPIC_FILE,
    (source) => source.replace('lever-classes.svg', 'absent.svg'),
    'figure: "figures/absent.svg"',
  ],
  ['thin text', TOPIC_FILE, (source) => source.slice(0, 3000), 'body: Expected 1500 words'],
  ['repeated text', TOPIC_FILE, (source) => source + source.slice(400, 1400), 'body: '],
  [
    'too few exam callouts',
    TOPIC_FILE,
    (source) => source.replaceAll('[!EXAM]', '[!CAUTION]'),
    'exam callouts',
  ],
  [
    'an unknown section',
    QUIZ_FILE,
    (source) => source.replace('section: ', 'section: Not '),
    'biceps-lever-class.section',
  ],
  [
    'an answer out of range',
    QUIZ_FILE,
    (source) => source.replace(/answerIndex: \d/, 'answerIndex: 4'),
    'biceps-lever-class.answerIndex',
  ],
  ['invalid YAML', QUIZ_FILE, (source) => source.replace('prompt: ', 'prompt: a: '), 'YAML syntax'],
])('names the file and field of %s', (_name, file, editSource, expectedError) => {
  expect(listErrorsAfterEdit(file, editSource)).toContainEqual(
    expect.stringContaining(`${file}: ${expectedError}`),
  );
});

test('rejects a quiz prompt that occurs twice, ignoring case', () => {
  const errors = listErrorsAfterEdit(QUIZ_FILE, (source) =>
    source.replace(
      'How does the patella increase knee extension torque?',
      'WHICH of these is a third-class lever?',
    ),
  );

  expect(errors).toEqual([
    expect.stringContaining('prompt: Duplicates the prompt of "biceps-lever-class"'),
  ]);
});

const createQuestions = (createQuestion) =>
  Array.from({ length: 20 }, (_, index) => createQuestion(index % 4));

test('rejects a key whose answers share one index', () => {
  const questions = createQuestions(() => ({ options: ['a', 'b', 'c', 'd'], answerIndex: 2 }));

  expect(checkAnswerKey('file', 'key', questions)).toMatchObject([
    { message: expect.stringContaining('index 2') },
  ]);
});

test('rejects a key whose answers are the longest options', () => {
  const questions = createQuestions((answerIndex) => ({
    options: ['a', 'b', 'c', 'd'].with(answerIndex, 'longer'),
    answerIndex,
  }));

  expect(checkAnswerKey('file', 'key', questions)).toMatchObject([
    { message: expect.stringContaining('longest') },
  ]);
});
