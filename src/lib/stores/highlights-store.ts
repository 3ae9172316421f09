import type { Anchor } from '@plinth/domain/reader/anchor';
import { showToast } from '../toast';
import { openPersistedStore } from './persisted-store';

export const MAX_NOTE_LENGTH = 2000;

export interface Highlight {
  id: string;
  topicId: string;
  topicTitle: string;
  anchor: Anchor;
  excerpt: string;
  /** Empty for a highlight without a note. */
  note: string;
  createdAt: string;
}

export async function openHighlightsStore(prefix: string) {
  const store = await openPersistedStore<{ highlights: Highlight[] }>(
    { name: `${prefix}/highlights`, version: 1 },
    { highlights: [] },
  );
  const listOthers = (id: string) => store.getState().highlights.filter((other) => other.id !== id);

  function saveHighlight(highlight: Highlight): void {
    store.setState({ highlights: [highlight, ...listOthers(highlight.id)] });
  }

  function removeHighlight(highlight: Highlight): void {
    store.setState({ highlights: listOthers(highlight.id) });
    showToast('Highlight removed', { label: 'Undo', onPress: () => saveHighlight(highlight) });
  }

  return { ...store, saveHighlight, removeHighlight };
}
