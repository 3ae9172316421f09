import type { Subject } from '@plinth/domain/content/curriculum';
import type { Catalogue, TopicSummary } from '@plinth/domain/pack/catalogue';

export type TreeRow = { key: string } & (
  | { kind: 'axis'; name: string }
  | { kind: 'subject'; subject: Subject; axisIndex: number; isExpanded: boolean }
  | { kind: 'topic'; topic: TopicSummary }
  | { kind: 'exam-points'; subjectId: string }
);

/** Flattens the axis, subject and topic tree into the rows that are visible. */
export function listTreeRows(
  { subjects, topics }: Pick<Catalogue, 'subjects' | 'topics'>,
  expandedSubjectIds: string[],
): TreeRow[] {
  const rows: TreeRow[] = [];
  const axes = [...new Set(subjects.map((subject) => subject.axis))];
  axes.forEach((name, axisIndex) => {
    rows.push({ key: `axis/${name}`, kind: 'axis', name });
    for (const subject of subjects.filter(({ axis }) => axis === name)) {
      const isExpanded = expandedSubjectIds.includes(subject.id);
      rows.push({ key: `subject/${subject.id}`, kind: 'subject', subject, axisIndex, isExpanded });
      if (!isExpanded) continue;
      for (const topic of topics.filter(({ subjectId }) => subjectId === subject.id)) {
        rows.push({ key: `topic/${topic.id}`, kind: 'topic', topic });
      }
      rows.push({ key: `exam-points/${subject.id}`, kind: 'exam-points', subjectId: subject.id });
    }
  });
  return rows;
}
