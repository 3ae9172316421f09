import type { SearchResponse } from '@plinth/domain/search/response';
import { useQuery } from '@tanstack/react-query';
import { delay } from 'es-toolkit/promise';
import { useAccount, useProfile } from '../account/context';
import { useIsOnline } from '../hooks/use-is-online';

const DEBOUNCE_MS = 300;
const MIN_QUERY_LENGTH = 3;

/** Asks the server once typing pauses. A newer `text` aborts the delay or the request. */
export function useMeaningSearch(text: string) {
  const { api } = useAccount();
  const { isPro } = useProfile();
  const isOnline = useIsOnline();
  const query = text.trim();
  return useQuery({
    // Snippets depend on the tier.
    queryKey: ['search', query, isPro],
    async queryFn({ signal }) {
      await delay(DEBOUNCE_MS, { signal });
      return api.request<SearchResponse>({ url: '/search', params: { q: query }, signal });
    },
    enabled: isOnline && query.length >= MIN_QUERY_LENGTH,
    staleTime: Infinity,
  });
}
