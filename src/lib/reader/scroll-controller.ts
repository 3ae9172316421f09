import type { Position } from '@plinth/domain/reader/anchor';
import type { FlashListRef } from '@shopify/flash-list';
import { delay } from 'es-toolkit/promise';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import {
  getOffsetAtPosition,
  getPositionAtOffset,
  isEndVisible,
  type ListGeometry,
} from './list-geometry';

const TOLERANCE_PX = 2;
const MAX_RESTORE_ATTEMPTS = 5;
/** FlashList re-applies `initialScrollIndex` for 100 ms after its first layout. */
const INITIAL_SCROLL_MS = 150;
const SCROLL_IDLE_MS = 150;

type List = ListGeometry & Pick<FlashListRef<unknown>, 'scrollToIndex'>;

interface ScrollListener {
  /** The user scrolled to `position`. Never called for a restore. */
  onPositionChange(position: Position, isAtEnd: boolean): void;
  onScrollIdle(): void;
}

const isNear = (a: number, b: number) => Math.abs(a - b) <= TOLERANCE_PX;

/** Holds a FlashList at a `Position` through re-layouts, and reports the user's own scrolling. */
export class ScrollController {
  private list: List | null = null;
  private scrollOffset = 0;
  private layoutKey?: string;
  private readonly mountedBlockIndices = new Set<number>();
  private idleTimer?: ReturnType<typeof setTimeout>;
  /** Non-null while the list is being moved to `position`. */
  private restore: { requestedOffsets: number[]; reachedOffset?: number } | null = {
    requestedOffsets: [],
  };

  constructor(
    private position: Position,
    private readonly blockCount: number,
    private readonly listener: ScrollListener,
  ) {}

  attachList = (list: List | null): void => {
    this.list = list;
  };

  /** Call when the block `blockIndex` mounts. Returns the function to call when it unmounts. */
  registerBlock(blockIndex: number): () => void {
    this.mountedBlockIndices.add(blockIndex);
    return () => this.mountedBlockIndices.delete(blockIndex);
  }

  /** Returns the distance from the top of the block `blockIndex` to the current position. */
  getViewOffset(blockIndex: number): number {
    return this.getTargetOffset() - (this.list?.getLayout(blockIndex)?.y ?? 0);
  }

  scrollToPosition(position: Position): void {
    this.position = position;
    void this.restorePosition();
  }

  /** Call when the list has loaded. Resolves when the initial position is verified. */
  async finishInitialScroll(): Promise<void> {
    const initialRestore = this.restore;
    await delay(INITIAL_SCROLL_MS);
    if (!initialRestore || this.restore !== initialRestore) return;
    if (this.isAtTarget()) this.restore = null;
    else await this.restorePosition();
  }

  /** Call after each layout of the list. `textSize` is the effective font size. */
  handleLayout(textSize: number): void {
    const previousKey = this.layoutKey;
    this.layoutKey = `${textSize}:${this.list?.getWindowSize().width}`;
    const hasResized = previousKey !== undefined && previousKey !== this.layoutKey;
    if (hasResized || this.hasMissedOffsetCorrection()) void this.restorePosition();

    if (!this.restore) return;
    this.restore.requestedOffsets.push(this.getTargetOffset());
    if (this.isAtTarget()) this.restore.reachedOffset = this.getTargetOffset();
  }

  handleDragStart = (): void => {
    this.restore = null;
  };

  handleScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    this.scrollOffset = nativeEvent.contentOffset.y;
    if (this.isAtTarget()) {
      if (this.restore) this.restore.reachedOffset = this.getTargetOffset();
      return;
    }
    if (nativeEvent.layoutMeasurement.height === 0 || this.isRestoreScroll()) return;

    this.restore = null;
    this.reportPosition();
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => {
      // Blocks that had estimated heights during the scroll are measured by now.
      this.reportPosition();
      this.listener.onScrollIdle();
    }, SCROLL_IDLE_MS);
  };

  private getTargetOffset(): number {
    return this.list ? getOffsetAtPosition(this.list, this.position) : 0;
  }

  private isAtTarget(): boolean {
    return isNear(this.scrollOffset, this.getTargetOffset());
  }

  /**
   * FlashList corrects the offset when rows above the viewport replace their estimated heights, but
   * only while the top block stays mounted. Tall rows can push that block out of the render window.
   */
  private hasMissedOffsetCorrection(): boolean {
    return (
      !this.restore &&
      !this.mountedBlockIndices.has(this.position.blockIndex) &&
      this.getTargetOffset() > this.scrollOffset + TOLERANCE_PX
    );
  }

  /**
   * Screen readers, keyboards and wheels scroll without a drag event. During a restore, an event is
   * the user's only when the list had reached the current target and no restore asked for it.
   */
  private isRestoreScroll(): boolean {
    if (!this.restore) return false;
    const { reachedOffset, requestedOffsets } = this.restore;
    return (
      reachedOffset !== this.getTargetOffset() ||
      requestedOffsets.some((offset) => isNear(offset, this.scrollOffset))
    );
  }

  private reportPosition(): void {
    // A list on a hidden screen has no height, and its layouts are meaningless.
    if (!this.list?.getWindowSize().height) return;
    this.position = getPositionAtOffset(this.list, this.scrollOffset, this.blockCount);
    this.listener.onPositionChange(
      this.position,
      isEndVisible(this.list, this.scrollOffset, this.blockCount),
    );
  }

  private async restorePosition(): Promise<void> {
    const restore = { requestedOffsets: [] };
    this.restore = restore;
    clearTimeout(this.idleTimer);
    this.listener.onScrollIdle();

    for (let attempt = 0; attempt < MAX_RESTORE_ATTEMPTS && this.list; attempt += 1) {
      const { blockIndex, blockFraction } = this.position;
      // FlashList scrolls to y - (viewport - height) × viewPosition + viewOffset. These arguments
      // reduce that to y + height × blockFraction, with the height it measures on the way.
      await this.list.scrollToIndex({
        index: blockIndex,
        viewPosition: blockFraction,
        viewOffset: this.list.getWindowSize().height * blockFraction,
        animated: false,
      });
      if (this.restore !== restore) return;
      if (this.isAtTarget()) break;
    }
    this.restore = null;
  }
}
