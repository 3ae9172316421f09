import type { Position } from '@plinth/domain/reader/anchor';
import type { Block } from '@plinth/domain/reader/document';
import { findMatches, type Match } from '@plinth/domain/reader/find';
import { createStore } from 'zustand';

/** Characters kept visible above a match that is deep inside a long block. */
const CONTEXT_LENGTH = 140;

interface FindState {
  query: string;
  matches: Match[];
  activeIndex: number;
}

export function createFindStore(
  blocks: Block[],
  getPosition: () => Position,
  jumpToPosition: (position: Position) => void,
) {
  const store = createStore<FindState>(() => ({ query: '', matches: [], activeIndex: 0 }));
  /** The top block when typing began. Each keystroke searches onwards from it. */
  let originIndex = 0;

  function showMatch(match: Match | undefined): void {
    if (!match) return;
    const { blockIndex, start } = match;
    const textLength = blocks[blockIndex]?.text.length ?? 1;
    jumpToPosition({ blockIndex, blockFraction: Math.max(0, start - CONTEXT_LENGTH) / textLength });
  }

  function setQuery(query: string): void {
    if (store.getState().query === '') originIndex = getPosition().blockIndex;
    const matches = findMatches(blocks, query);
    const activeIndex = Math.max(
      0,
      matches.findIndex((match) => match.blockIndex >= originIndex),
    );
    store.setState({ query, matches, activeIndex });
    showMatch(matches[activeIndex]);
  }

  function stepMatch(step: 1 | -1): void {
    const { matches, activeIndex } = store.getState();
    if (matches.length === 0) return;
    const nextIndex = (activeIndex + step + matches.length) % matches.length;
    store.setState({ activeIndex: nextIndex });
    showMatch(matches[nextIndex]);
  }

  return { ...store, setQuery, stepMatch };
}
