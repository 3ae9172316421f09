import type { TopicSummary } from './catalogue';

export function canOpenTopic(topic: Pick<TopicSummary, 'isSample'>, isPro: boolean): boolean {
  return topic.isSample || isPro;
}
