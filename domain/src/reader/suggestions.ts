import type { Profile } from '../account/profile';
import { canOpenTopic } from '../pack/access';
import type { TopicSummary } from '../pack/catalogue';

export function findNextTopic(topics: TopicSummary[], topicId: string): TopicSummary | undefined {
  const index = topics.findIndex((topic) => topic.id === topicId);
  return index === -1 ? undefined : topics[index + 1];
}

/** Returns the topics that the user can open: best match to their interests first, then in order. */
export function rankTopicsByInterest(
  topics: TopicSummary[],
  { interests, isPro }: Pick<Profile, 'interests' | 'isPro'>,
): TopicSummary[] {
  function scoreTopic({ subjectId, regions }: TopicSummary): number {
    const subjectScore = interests.includes(subjectId) ? 2 : 0;
    const regionScore = regions.some((region) => interests.includes(region)) ? 1 : 0;
    return subjectScore + regionScore;
  }
  return topics
    .filter((topic) => canOpenTopic(topic, isPro))
    .sort((a, b) => scoreTopic(b) - scoreTopic(a));
}
