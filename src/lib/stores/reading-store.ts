import type { ReadingProgress } from '@plinth/domain/reader/progress';
import { openPersistedStore } from './persisted-store';

interface ReadingState {
  /** Stored explicitly, because `updatedAt` is out of order after the device clock changes. */
  lastTopicId: string | null;
  progressByTopicId: Record<string, ReadingProgress>;
}

export async function openReadingStore(prefix: string) {
  const store = await openPersistedStore<ReadingState>(
    { name: `${prefix}/reading`, version: 1 },
    { lastTopicId: null, progressByTopicId: {} },
  );

  function saveProgress(progress: ReadingProgress): void {
    store.setState(({ progressByTopicId }) => ({
      progressByTopicId: { ...progressByTopicId, [progress.topicId]: progress },
    }));
  }

  return { ...store, saveProgress };
}
