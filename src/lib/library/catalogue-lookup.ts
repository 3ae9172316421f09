import { getItemKey, type ItemReference } from '@plinth/domain/content/vocabulary';
import type { Catalogue } from '@plinth/domain/pack/catalogue';
import type { LibrarySummary } from '@plinth/domain/pack/library';

const summaryMaps = new WeakMap<Catalogue, Map<string, LibrarySummary>>();

/** Returns undefined for a topic, and for an entry that `catalogue` does not list. */
export function findSummary(catalogue: Catalogue, item: ItemReference): LibrarySummary | undefined {
  let summaryByKey = summaryMaps.get(catalogue);
  if (!summaryByKey) {
    summaryByKey = new Map(catalogue.library.map((summary) => [getItemKey(summary), summary]));
    summaryMaps.set(catalogue, summaryByKey);
  }
  return summaryByKey.get(getItemKey(item));
}
