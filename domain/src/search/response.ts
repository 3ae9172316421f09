import type { SearchResult } from './documents';

export interface SearchResponse {
  /** `text` when the server's search index is unavailable. */
  mode: 'meaning' | 'text';
  results: SearchResult[];
}
