import type { Block } from '@plinth/domain/reader/document';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useCallback, useMemo } from 'react';
import { useReader } from '@/lib/reader/reader-session';
import { EndCard } from './EndCard';
import { useTypography } from './markdown/typography';
import { ReaderBlock } from './ReaderBlock';

type Row = Block | { kind: 'end' };

const getRowKey = (_row: Row, index: number) => String(index);
const getRowKind = (row: Row) => row.kind;

export const ReaderList = memo(function ReaderList({
  onAnnotate,
}: {
  onAnnotate(blockIndex: number): void;
}) {
  const { document, scrollController, initialBlockIndex } = useReader();
  const { attachList, handleLoad, handleScroll, handleDragStart } = scrollController;
  const typography = useTypography();
  const rows = useMemo<Row[]>(() => [...document.blocks, { kind: 'end' }], [document]);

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
      getItemType={getRowKind}
      initialScrollIndex={initialBlockIndex}
      initialScrollIndexParams={{
        // A getter, because the offset depends on the block's height, which is measured after this
        // render and before the first paint.
        get viewOffset() {
          return scrollController.getViewOffset(initialBlockIndex);
        },
      }}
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
