import { computeOffset, type Position } from '@plinth/domain/reader/anchor';
import { countWords, type TopicDocument } from '@plinth/domain/reader/document';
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

/** Scrolling this many words from a linked passage ends a preview. It exceeds a long section. */
const MAX_PREVIEW_WORD_COUNT = 400;

export interface ReaderState extends ReadingState {
  /** The position before the latest run of jumps. */
  returnPosition: Position | null;
  /** True while the user only views a linked passage, which leaves the saved position as it is. */
  isPreview: boolean;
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
  let wasAtEndBeforeJump = false;
  /** The initial position, or the target of the latest jump. */
  let jumpTarget = initialState.position;

  function saveProgress(): void {
    const state = store.getState();
    if (!state.isPreview) onProgress(createProgress(document, state, new Date()));
  }

  function isNearJumpTarget(position: Position): boolean {
    const distance = Math.abs(computeOffset(blocks, position) - computeOffset(blocks, jumpTarget));
    return distance * countWords(blocks) < MAX_PREVIEW_WORD_COUNT;
  }

  /** Marks the sections scrolled through as read and saves. Does nothing without new scrolling. */
  function flushScroll(): void {
    if (!hasUnsavedScroll) return;
    const { position, isAtEnd, readHeadingIds, isPreview } = store.getState();
    const endIndex = isAtEnd ? blocks.length : position.blockIndex;
    store.setState({
      readHeadingIds: union(
        readHeadingIds,
        listCompletedHeadingIds(blocks, scrollStartIndex, endIndex),
      ),
      isPreview: isPreview && isNearJumpTarget(position),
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

  function applyJump(jump: Pick<ReaderState, 'position' | 'returnPosition' | 'isAtEnd'>): void {
    flushScroll();
    jumpTarget = jump.position;
    scrollStartIndex = jump.position.blockIndex;
    hasScrolledSinceJump = false;
    store.setState(jump);
    scrollController.scrollToPosition(jump.position);
    saveProgress();
  }

  /** Consecutive jumps, such as stepping through matches, share one return position. */
  function jumpToPosition(target: Position): void {
    const { position, returnPosition, isAtEnd } = store.getState();
    const isFirstJump = hasScrolledSinceJump || !returnPosition;
    if (isFirstJump) wasAtEndBeforeJump = isAtEnd;
    applyJump({
      position: target,
      returnPosition: isFirstJump ? position : returnPosition,
      isAtEnd: false,
    });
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
      if (!returnPosition) return;
      applyJump({ position: returnPosition, returnPosition: null, isAtEnd: wasAtEndBeforeJump });
    },
    addReadHeadingIds(headingIds: string[]) {
      store.setState({ readHeadingIds: union(store.getState().readHeadingIds, headingIds) });
    },
    clearReturnPosition: () => store.setState({ returnPosition: null }),
  };
}

export type ReaderSession = ReturnType<typeof createReaderSession>;

export const [ReaderContext, useReader] = createRequiredContext<ReaderSession>('ReaderContext');
