import type { Block } from '@plinth/domain/reader/document';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useState } from 'react';
import { useReader } from '@/lib/reader/reader-session';
import { EndCard } from './EndCard';
import { useTypography } from './markdown/typography';
import { ReaderBlock } from './ReaderBlock';

type Row = Block | { kind: 'end' };

const DRAW_DISTANCE_PX = 600;

const getRowKey = (_row: Row, index: number) => String(index);

export const ReaderList = memo(function ReaderList({
  onAnnotate,
}: {
  onAnnotate(blockIndex: number): void;
}) {
  const { document, scrollController, initialBlockIndex } = useReader();
  const { attachList, handleScroll, handleDragStart } = scrollController;
  const typography = useTypography();
  const rows = useMemo<Row[]>(() => [...document.blocks, { kind: 'end' }], [document]);

  // Starts at 0, so the first frame renders only visible rows and no row above them moves the target.
  const [drawDistance, setDrawDistance] = useState(0);

  async function handleLoad(): Promise<void> {
    await scrollController.finishInitialScroll();
    setDrawDistance(DRAW_DISTANCE_PX);
  }

  const renderRow = useCallback(
    ({ item, index }: ListRenderItemInfo<Row>) =>
      item.kind === 'end' ? (
        <EndCard />
      ) : (
        <ReaderBlock block={item} blockIndex={index} onAnnotate={onAnnotate} />
      ),
    [onAnnotate],
  );

  return (
    <FlashList
      ref={attachList}
      testID="reader-list"
      tabIndex={0}
      data={rows}
      extraData={typography}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      // FlashList estimates unmeasured rows from a running average per type, so with shared types
      // each measurement moves every later row. A type per row keeps the estimates constant. It
      // also disables recycling, which saves nothing because a block's text remounts anyway.
      getItemType={getRowKey}
      maxItemsInRecyclePool={0}
      initialScrollIndex={initialBlockIndex}
      initialScrollIndexParams={{
        // A getter, because the offset depends on the block's height, which is measured after this
        // render and before the first paint.
        get viewOffset() {
          return scrollController.getViewOffset(initialBlockIndex);
        },
      }}
      drawDistance={drawDistance}
      onLoad={handleLoad}
      onCommitLayoutEffect={() => scrollController.handleLayout(typography.textSize)}
      onScroll={handleScroll}
      onScrollBeginDrag={handleDragStart}
      // A stray tap on the iOS status bar would lose the position.
      scrollsToTop={false}
      keyboardDismissMode="interactive"
    />
  );
});
