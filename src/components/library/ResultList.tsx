import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { GUTTER } from '@/constants/theme';

const CONTENT_STYLE = { paddingBottom: GUTTER };
/** About one row. Every mounted row renders again on a keystroke, so few are kept off screen. */
const DRAW_DISTANCE = 120;
const NO_SCROLL_ANCHORING = { disabled: true };

interface ResultListProps<Item> extends FlashListProps<Item> {
  /** Identifies the search text and filters. The list returns to its top when it changes. */
  criteriaKey: string;
}

/** A recycling list below a search field. */
export function ResultList<Item>({ criteriaKey, ...props }: ResultListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteriaKey]);

  return (
    <FlashList
      ref={listRef}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={CONTENT_STYLE}
      {...props}
    />
  );
}
