import { sortBy } from 'es-toolkit/array';
import type { Profile } from '../account/profile';
import type { Catalogue, TopicSummary } from '../pack/catalogue';
import type { ReadingProgress } from '../reader/progress';
import { rankTopicsByInterest } from '../reader/suggestions';
import { listDueReviews, type Review } from './reviews';
import { findWeakestCategory, type StudyStat } from './statistics';

export type StudyActivity =
  | { kind: 'review' }
  | { kind: 'reading' | 'topic-quiz'; topicId: string }
  | { kind: 'game'; category: string };

/** A step includes its display text, so that Home renders a stored path without the catalogue. */
export type StudyStep =
  | { kind: 'review' }
  | { kind: 'reading' | 'topic-quiz'; topicId: string; title: string; isSample: boolean }
  | { kind: 'game'; category: string; title: string; isWeakest: boolean };

export interface StudyPathInput {
  today: string;
  catalogue: Pick<Catalogue, 'subjects' | 'topics'>;
  profile: Pick<Profile, 'interests' | 'isPro'>;
  progressByTopicId: Record<string, ReadingProgress>;
  reviews: Review[];
  stats: StudyStat[];
}

export function getActivityKey(activity: StudyActivity): string {
  if (activity.kind === 'review') return activity.kind;
  return `${activity.kind}/${activity.kind === 'game' ? activity.category : activity.topicId}`;
}

export function requiresPro(step: StudyStep): boolean {
  return 'isSample' in step && !step.isSample;
}

/** Returns the best unfinished match to the interests, or else the least recently read topic. */
function selectTopic({ catalogue, profile, progressByTopicId }: StudyPathInput) {
  const topics = rankTopicsByInterest(catalogue.topics, profile);
  const unfinishedTopic = topics.find(({ id }) => {
    const progress = progressByTopicId[id];
    return !progress || (!progress.isAtEnd && progress.readFraction < 1);
  });
  return unfinishedTopic ?? sortBy(topics, [({ id }) => progressByTopicId[id]?.updatedAt])[0];
}

function createTopicSteps({ id: topicId, title, isSample }: TopicSummary): StudyStep[] {
  return [
    { kind: 'reading', topicId, title, isSample },
    { kind: 'topic-quiz', topicId, title, isSample },
  ];
}

/** Due reviews, a topic with its quiz, and a game in the weakest subject or the topic's subject. */
export function buildStudyPath(input: StudyPathInput): StudyStep[] {
  const { today, catalogue, reviews, stats } = input;
  const topic = selectTopic(input);
  const weakestCategory = findWeakestCategory(stats, today);
  const subject = catalogue.subjects.find(({ id }) => id === (weakestCategory ?? topic?.subjectId));

  const steps: StudyStep[] = [];
  if (listDueReviews(reviews, today).length > 0) steps.push({ kind: 'review' });
  if (topic) steps.push(...createTopicSteps(topic));
  if (subject) {
    const isWeakest = subject.id === weakestCategory;
    steps.push({ kind: 'game', category: subject.id, title: subject.name, isWeakest });
  }
  return steps;
}
