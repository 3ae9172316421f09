import { existsSync } from 'node:fs';
import path from 'node:path';
import { listSections } from '@plinth/domain/reader/document';
import { parseItemLink } from '@plinth/domain/reader/markdown';
import { checkClinicalContent } from './check-clinical';
import type { Content, TopicSource } from './load-content';
import type { ContentError, Sourced } from './source-reader';
import { listAttributeValues, splitBlocks } from './split-blocks';

type Collection = Sourced<{ id: string }>[];
type IdsByType = Map<string, Set<string>>;

function findDuplicateIds(collection: Collection): ContentError[] {
  const fileById = new Map<string, string>();
  return collection.flatMap(({ file, entry: { id } }) => {
    const firstFile = fileById.get(id);
    fileById.set(id, file);
    return firstFile ? [{ file, field: `${id}.id`, message: `Also defined in ${firstFile}` }] : [];
  });
}

/** A field named `<type>Ids` must list existing ids of that type. */
function findUnknownIds({ file, entry }: Collection[number], idsByType: IdsByType): ContentError[] {
  return Object.entries(entry).flatMap(([field, value]: [string, unknown]) => {
    const type = field.replace(/Ids$/, '');
    const knownIds = idsByType.get(type);
    if (!knownIds || !Array.isArray(value)) return [];
    return value
      .filter((id) => !knownIds.has(id))
      .map((id) => ({ file, field: `${entry.id}.${field}`, message: `No ${type} has id "${id}"` }));
  });
}

function checkTopic(
  { file, entry: topic }: Sourced<TopicSource>,
  content: Content,
  idsByType: IdsByType,
): ContentError[] {
  const errors = findDuplicateIds(topic.quiz);

  const subject = content.subjects.find(({ entry }) => entry.id === topic.subjectId);
  if (!subject?.entry.topicIds.includes(topic.id)) {
    const message = `"${topic.id}" is not in the topicIds of subject "${topic.subjectId}"`;
    errors.push({ file, field: 'file name', message });
  }

  for (const href of listAttributeValues(topic.body, 'href')) {
    const target = parseItemLink(href);
    const isValid = target ? idsByType.get(target.type)?.has(target.id) : /^https:/.test(href);
    if (!isValid) errors.push({ file, field: 'link', message: `"${href}" has no target` });
  }

  for (const source of listAttributeValues(topic.body, 'src')) {
    if (!source.endsWith('.svg') || !existsSync(path.join(content.directory, source))) {
      errors.push({ file, field: 'figure', message: `"${source}" is not an existing SVG file` });
    }
  }

  const sections = listSections(splitBlocks(topic.title, topic.body, () => null));
  for (const { file: quizFile, entry: item } of topic.quiz) {
    const matchCount = sections.filter((section) => section.title === item.section).length;
    if (matchCount !== 1) {
      const message = `Expected 1 heading "${item.section}" in the topic, found ${matchCount}`;
      errors.push({ file: quizFile, field: `${item.id}.section`, message });
    }
  }
  return errors;
}

/** Returns an error for each duplicate id and each id, link, figure or section with no target. */
export function checkReferences(content: Content): ContentError[] {
  const collections: Record<string, Collection> = {
    subject: content.subjects,
    topic: content.topics,
    test: content.tests,
    scale: content.scales,
    concept: content.concepts,
    redFlagRule: content.redFlagRules,
    presentation: content.presentations,
    symptom: content.symptoms,
    pathology: content.pathologies,
    anatomy: content.anatomy,
    exercise: content.exercises,
    glossary: content.glossary,
    case: content.cases,
    scenario: content.scenarios,
    simulatorIntent: content.simulatorQuestions,
    caseChatIntent: content.caseChatQuestions,
  };
  const idsByType: IdsByType = new Map(
    Object.entries(collections).map(([type, collection]) => [
      type,
      new Set(collection.map(({ entry }) => entry.id)),
    ]),
  );
  // A listed topic with no file is reported once, on its subject, and not on each link to it.
  const missingTopicErrors = content.subjects.flatMap((entry) => findUnknownIds(entry, idsByType));
  idsByType.set('topic', new Set(content.subjects.flatMap(({ entry }) => entry.topicIds)));

  return [
    ...missingTopicErrors,
    ...checkClinicalContent(content, idsByType),
    ...Object.values(collections).flatMap(findDuplicateIds),
    ...Object.values(collections)
      .flat()
      .flatMap((entry) => findUnknownIds(entry, idsByType)),
    ...content.topics.flatMap((topic) => checkTopic(topic, content, idsByType)),
  ];
}
