import type { Subject } from '@plinth/domain/content/curriculum';
import type { TopicSummary } from '@plinth/domain/pack/catalogue';
import { getQuizPath, getTopicPath } from '@plinth/domain/pack/paths';
import type { QuizItem } from '@plinth/domain/pack/quiz';
import {
  countWords,
  estimateMinutes,
  listExamPoints,
  listSections,
  type TopicDocument,
} from '@plinth/domain/reader/document';
import type { Content, TopicSource } from '../content/load-content';
import { splitBlocks, type ImageResolver } from '../content/split-blocks';
import { computeSha256, createJsonFile, type OutputFile } from './output-file';

export function buildTopicDocument(
  topic: Pick<TopicSource, 'id' | 'title' | 'isSample' | 'body'>,
  subject: Pick<Subject, 'id' | 'name'>,
  resolveImage: ImageResolver,
): TopicDocument {
  const blocks = splitBlocks(topic.title, topic.body, resolveImage);
  return {
    id: topic.id,
    title: topic.title,
    subjectId: subject.id,
    subjectName: subject.name,
    isSample: topic.isSample,
    // Hashes the displayed text only, so that adding a link leaves stored anchors exact.
    contentHash: computeSha256(JSON.stringify(blocks.map((block) => block.text))).slice(0, 16),
    blocks,
  };
}

function buildQuizItems(topic: TopicSource, document: TopicDocument): QuizItem[] {
  const sections = listSections(document.blocks);
  return topic.quiz.map(({ entry: { section, ...item } }) => ({
    options: item.type === 'tf' ? ['True', 'False'] : [],
    answerIndex: 0,
    ...item,
    id: `${topic.id}/${item.id}`,
    topicId: topic.id,
    category: topic.subjectId,
    headingId: sections.find(({ title }) => title === section)?.headingId ?? '',
  }));
}

function buildTopicSummary(topic: TopicSource, { blocks }: TopicDocument): TopicSummary {
  const { id, subjectId, title, isSample, summary, regions } = topic;
  const minutes = estimateMinutes(countWords(blocks));
  const examPointCount = listExamPoints(blocks).length;
  return { id, subjectId, title, isSample, summary, regions, minutes, examPointCount };
}

export function buildCurriculum(content: Content, resolveImage: ImageResolver) {
  const subjects = content.subjects.map(({ entry }) => entry).sort((a, b) => a.order - b.order);
  const topicsById = new Map(content.topics.map(({ entry }) => [entry.id, entry]));
  const files: OutputFile[] = [];
  const topics: TopicSummary[] = [];

  for (const subject of subjects) {
    const quizItems: QuizItem[] = [];
    for (const topic of subject.topicIds.flatMap((id) => topicsById.get(id) ?? [])) {
      const document = buildTopicDocument(topic, subject, resolveImage);
      files.push(
        createJsonFile(getTopicPath(topic.id), document, topic.isSample ? 'free' : 'paid'),
      );
      topics.push(buildTopicSummary(topic, document));
      quizItems.push(...buildQuizItems(topic, document));
    }
    files.push(createJsonFile(getQuizPath(subject.id), quizItems, 'free'));
  }
  return { files, subjects, topics };
}
