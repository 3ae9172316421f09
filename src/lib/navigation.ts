import type { ItemReference } from '@plinth/domain/content/vocabulary';
import { router, type Href } from 'expo-router';

/** Where the Reader opens, when not at the saved position. */
export type TopicTarget = {
  heading?: string;
  /** A block index. */
  block?: string;
  /** A highlight id. */
  highlight?: string;
  /** The id of the topic whose link opened this one. */
  from?: string;
};

/** The topic route shows the Paywall for a locked topic, so callers need no access check. */
export function getTopicHref(topicId: string, target: TopicTarget = {}): Href {
  return { pathname: '/topic/[id]', params: { id: topicId, ...target } };
}

export function getItemHref({ type, id }: ItemReference): Href {
  return type === 'topic' ? getTopicHref(id) : `/library/${type}/${id}`;
}

/** A screen opened by a deep link has no history, so it returns to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
