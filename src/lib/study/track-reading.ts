import type { openReadingStore } from '../stores/reading-store';
import type { openStudyPathStore } from '../stores/study-path-store';

/** Completes a topic's reading activity whenever the Reader saves a position at its end. */
export function trackReading(
  reading: Awaited<ReturnType<typeof openReadingStore>>,
  studyPath: Awaited<ReturnType<typeof openStudyPathStore>>,
): void {
  reading.subscribe((state, previousState) => {
    for (const [topicId, progress] of Object.entries(state.progressByTopicId)) {
      if (progress.isAtEnd && progress !== previousState.progressByTopicId[topicId]) {
        studyPath.completeActivity({ kind: 'reading', topicId });
      }
    }
  });
}
