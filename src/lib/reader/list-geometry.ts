import type { Position } from '@plinth/domain/reader/anchor';
import type { FlashListRef } from '@shopify/flash-list';
import { clamp } from 'es-toolkit/math';

const END_ROW_VISIBLE_PX = 100;

export type ListGeometry = Pick<
  FlashListRef<unknown>,
  'getLayout' | 'getWindowSize' | 'getChildContainerDimensions' | 'getFirstVisibleIndex'
>;

function getMaxScrollOffset(list: ListGeometry): number {
  return Math.max(0, list.getChildContainerDimensions().height - list.getWindowSize().height);
}

/** A position on the last screen of the list cannot reach the top, so the result is clamped. */
export function getOffsetAtPosition(list: ListGeometry, position: Position): number {
  const layout = list.getLayout(position.blockIndex);
  if (!layout) return 0;
  return Math.min(layout.y + layout.height * position.blockFraction, getMaxScrollOffset(list));
}

export function getPositionAtOffset(
  list: ListGeometry,
  scrollOffset: number,
  blockCount: number,
): Position {
  const lastIndex = blockCount - 1;
  // The first visible index can be a block that ends exactly at the top, so check the next ones.
  let blockIndex = clamp(list.getFirstVisibleIndex(), 0, lastIndex);
  while (
    blockIndex < lastIndex &&
    (list.getLayout(blockIndex + 1)?.y ?? Infinity) <= scrollOffset
  ) {
    blockIndex += 1;
  }
  const { y = 0, height = 0 } = list.getLayout(blockIndex) ?? {};
  return { blockIndex, blockFraction: height > 0 ? clamp((scrollOffset - y) / height, 0, 1) : 0 };
}

/** Returns whether the row after the last block is far enough on screen to show its first action. */
export function isEndVisible(
  list: ListGeometry,
  scrollOffset: number,
  blockCount: number,
): boolean {
  const endRowY = list.getLayout(blockCount)?.y ?? Infinity;
  return scrollOffset + list.getWindowSize().height >= endRowY + END_ROW_VISIBLE_PX;
}
