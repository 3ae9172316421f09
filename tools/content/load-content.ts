import { readFileSync } from 'node:fs';
import path from 'node:path';
import { CASE_CHAT_INTENTS } from '@plinth/domain/case-chat/case-chat';
import { anatomyItemSchema } from '@plinth/domain/content/anatomy';
import { clinicalCaseSchema } from '@plinth/domain/content/clinical-case';
import {
  quizSourceItemSchema,
  subjectSchema,
  topicFrontMatterSchema,
  type QuizSourceItem,
  type TopicFrontMatter,
} from '@plinth/domain/content/curriculum';
import { exerciseSchema } from '@plinth/domain/content/exercise';
import {
  benignPresentationSchema,
  presentationSchema,
  redFlagRuleSchema,
} from '@plinth/domain/content/clinical-rules';
import {
  conceptSchema,
  layDescriptionsSchema,
  layTermSchema,
  shorthandSchema,
} from '@plinth/domain/content/lexicon';
import {
  clinicalTestSchema,
  glossaryTermSchema,
  pathologySchema,
  symptomSchema,
} from '@plinth/domain/content/library';
import { createQuestionSetSchema } from '@plinth/domain/content/question-set';
import { scaleSchema } from '@plinth/domain/content/scale';
import { scenarioSchema } from '@plinth/domain/content/scenario';
import { SIMULATOR_INTENTS } from '@plinth/domain/simulator/intents';
import matter from 'gray-matter';
import { SourceReader, type Sourced } from './source-reader';

export interface TopicSource extends TopicFrontMatter {
  id: string;
  subjectId: string;
  body: string;
  quiz: Sourced<QuizSourceItem>[];
}

export function getQuizFile(topicFile: string): string {
  return topicFile.replace(/\.md$/, '.quiz.yaml');
}

function readTopic(reader: SourceReader, file: string): Sourced<TopicSource>[] {
  const { data, content: body } = matter(readFileSync(file, 'utf8'), {
    engines: { yaml: (source) => reader.parseYaml(file, source) ?? {} },
  });
  const frontMatter = reader.validate(file, 'front matter', topicFrontMatterSchema, data);
  if (!frontMatter) return [];
  const id = path.basename(file, '.md');
  const subjectId = path.basename(path.dirname(file));
  const quiz = reader.readFile(getQuizFile(file), quizSourceItemSchema);
  return [{ file, entry: { ...frontMatter, id, subjectId, body, quiz } }];
}

/** Loads every entry below `directory` that matches its schema, and an error for each other. */
export function loadContent(directory: string) {
  const reader = new SourceReader(directory);
  const content = {
    directory,
    subjects: reader.readFile(path.join(directory, 'subjects.yaml'), subjectSchema),
    topics: reader.listFiles('topics', '.md').flatMap((file) => readTopic(reader, file)),
    tests: reader.readDirectory('tests', clinicalTestSchema),
    scales: reader.readDirectory('scales', scaleSchema),
    shorthand: reader.readFile(path.join(directory, 'clinical/shorthand.yaml'), shorthandSchema),
    concepts: reader.readDirectory('clinical/concepts', conceptSchema),
    layTerms: reader.readFile(path.join(directory, 'clinical/lay-terms.yaml'), layTermSchema),
    layDescriptions: reader.readDirectory('clinical/lay-descriptions', layDescriptionsSchema),
    redFlagRules: reader.readDirectory('clinical/red-flags', redFlagRuleSchema),
    presentations: reader.readDirectory('clinical/presentations', presentationSchema),
    benignPresentations: reader.readFile(
      path.join(directory, 'clinical/benign-presentations.yaml'),
      benignPresentationSchema,
    ),
    symptoms: reader.readFile(path.join(directory, 'symptoms.yaml'), symptomSchema),
    pathologies: reader.readDirectory('pathologies', pathologySchema),
    anatomy: reader.readDirectory('anatomy', anatomyItemSchema),
    exercises: reader.readDirectory('exercises', exerciseSchema),
    glossary: reader.readDirectory('glossary', glossaryTermSchema),
    cases: reader.readDirectory('cases', clinicalCaseSchema),
    scenarios: reader.readDirectory('scenarios', scenarioSchema),
    simulatorQuestions: reader.readDirectory(
      'questions/simulator',
      createQuestionSetSchema(SIMULATOR_INTENTS),
    ),
    caseChatQuestions: reader.readDirectory(
      'questions/case-chat',
      createQuestionSetSchema(CASE_CHAT_INTENTS),
    ),
  };
  return { content, errors: reader.errors };
}

export type Content = ReturnType<typeof loadContent>['content'];
