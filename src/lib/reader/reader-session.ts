import type { Position } from '@plinth/domain/reader/anchor';
import type { TopicDocument } from '@plinth/domain/reader/document';
import {
  createProgress,
  listCompletedHeadingIds,
  type ReadingProgress,
  type ReadingState,
} from '@plinth/domain/reader/progress';
import { union } from 'es-toolkit/array';
import { createStore } from 'zustand';
import { createRequiredContext } from '../create-required-context';
import { createFindStore } from './find-store';
import { ScrollController } from './scroll-controller';

export interface ReaderState extends ReadingState {
  /** The position before the latest run of jumps. */
  returnPosition: Position | null;
}

/** The state of one open topic. It lives outside React, so scrolling re-renders no text. */
export function createReaderSession(
  document: TopicDocument,
  initialState: ReaderState,
  onProgress: (progress: ReadingProgress) => void,
) {
  const { blocks } = document;
  const store = createStore(() => initialState);
  /** The top block when the current run of the user's scrolling began. */
  let scrollStartIndex = initialState.position.blockIndex;
  let hasUnsavedScroll = false;
  let hasScrolledSinceJump = false;

  function saveProgress(): void {
    onProgress(createProgress(document, store.getState(), new Date()));
  }

  /** Marks the sections scrolled through as read and saves. Does nothing without new scrolling. */
  function flushScroll(): void {
    if (!hasUnsavedScroll) return;
    const { position, isAtEnd, readHeadingIds } = store.getState();
    const endIndex = isAtEnd ? blocks.length : position.blockIndex;
    store.setState({
      readHeadingIds: union(
        readHeadingIds,
        listCompletedHeadingIds(blocks, scrollStartIndex, endIndex),
      ),
    });
    scrollStartIndex = position.blockIndex;
    hasUnsavedScroll = false;
    saveProgress();
  }

  const scrollController = new ScrollController(initialState.position, blocks.length, {
    onPositionChange(position, isAtEnd) {
      hasUnsavedScroll = true;
      hasScrolledSinceJump = true;
      store.setState({ position, isAtEnd });
    },
    onScrollIdle: flushScroll,
  });

  function moveToPosition(position: Position, returnPosition: Position | null): void {
    flushScroll();
    scrollStartIndex = position.blockIndex;
    hasScrolledSinceJump = false;
    store.setState({ position, returnPosition, isAtEnd: false });
    scrollController.scrollToPosition(position);
    saveProgress();
  }

  /** Consecutive jumps, such as stepping through matches, share one return position. */
  function jumpToPosition(target: Position): void {
    const { position, returnPosition } = store.getState();
    moveToPosition(target, hasScrolledSinceJump ? position : (returnPosition ?? position));
  }

  return {
    document,
    store,
    scrollController,
    initialBlockIndex: initialState.position.blockIndex,
    find: createFindStore(blocks, () => store.getState().position, jumpToPosition),
    saveProgress,
    flushScroll,
    jumpToPosition,
    undoJump() {
      const { returnPosition } = store.getState();
      if (returnPosition) moveToPosition(returnPosition, null);
    },
    clearReturnPosition: () => store.setState({ returnPosition: null }),
  };
}

export type ReaderSession = ReturnType<typeof createReaderSession>;

export const [ReaderContext, useReader] = createRequiredContext<ReaderSession>('ReaderContext');
