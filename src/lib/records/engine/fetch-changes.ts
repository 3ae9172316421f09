import type { Operation, SyncResponse } from '@plinth/domain/records/operations';
import { unionBy } from 'es-toolkit/array';
import type { RecordApi } from './audio-transfer';

const MAX_BUFFERED_PAGES = 12;

/**
 * Sends `operations` and returns the changes after `cursor`. Consecutive pages are combined, so
 * that a first sync rewrites each patient's file a few times instead of once for every note.
 */
export async function fetchChanges(
  api: RecordApi,
  cursor: number,
  operations: Operation[],
): Promise<SyncResponse> {
  const requestPage = (data: object) =>
    api.request<SyncResponse>({ method: 'POST', url: '/patients/sync', data });

  let response = await requestPage({ cursor, operations });
  for (let pageCount = 1; response.hasMore && pageCount < MAX_BUFFERED_PAGES; pageCount += 1) {
    // After a failure the caller stores the pages so far, and then requests the rest again.
    const page = await requestPage({ cursor: response.cursor, operations: [] }).catch(() => null);
    if (!page) break;
    // `unionBy` keeps the first occurrence, which is the newer state of a record on both pages.
    response = { ...page, changes: unionBy(page.changes, response.changes, (change) => change.id) };
  }
  return response;
}
