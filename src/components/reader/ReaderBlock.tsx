import type { Block } from '@plinth/domain/reader/document';
import { memo, useLayoutEffect, useMemo } from 'react';
import { Text, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useReader } from '@/lib/reader/reader-session';
import { Callout } from './Callout';
import { Figure } from './Figure';
import { Highlightable } from './Highlightable';
import { MarkdownContent } from './markdown/MarkdownContent';
import { createTextMarker, type BlockMatches } from './markdown/text-marker';
import { useTypography } from './markdown/typography';
import { TitleBlock } from './TitleBlock';

function useBlockMatches(blockIndex: number): BlockMatches {
  const { find } = useReader();
  const ranges = useStore(
    find,
    useShallow(({ matches }) => matches.filter((match) => match.blockIndex === blockIndex)),
  );
  const activeRange = useStore(find, ({ matches, activeIndex }) =>
    matches[activeIndex]?.blockIndex === blockIndex ? matches[activeIndex] : undefined,
  );
  return useMemo(() => ({ ranges, activeRange }), [ranges, activeRange]);
}

interface ReaderBlockProps {
  block: Block;
  blockIndex: number;
  onAnnotate(blockIndex: number): void;
}

function BlockContent({ block, blockIndex, onAnnotate }: ReaderBlockProps) {
  const typography = useTypography();
  const matches = useBlockMatches(blockIndex);
  const markText = () => createTextMarker(block.text, matches, typography).markRun(block.text);

  switch (block.kind) {
    case 'title':
      return <TitleBlock>{markText()}</TitleBlock>;
    case 'heading':
      return (
        <Text
          role="heading"
          aria-level={block.level}
          style={typography.getHeadingStyle(`heading${block.level}`, block.text)}
        >
          {markText()}
        </Text>
      );
    case 'figure':
      return <Figure block={block} caption={markText()} />;
    case 'table':
      return <MarkdownContent block={block} matches={matches} />;
    default:
      return (
        <Highlightable blockIndex={blockIndex} onAnnotate={onAnnotate}>
          {block.kind === 'prose' ? (
            <MarkdownContent block={block} matches={matches} />
          ) : (
            <Callout block={block} matches={matches} />
          )}
        </Highlightable>
      );
  }
}

export const ReaderBlock = memo(function ReaderBlock(props: ReaderBlockProps) {
  const { blockIndex } = props;
  const { scrollController } = useReader();
  const { styles } = useTypography();
  useLayoutEffect(() => scrollController.registerBlock(blockIndex), [scrollController, blockIndex]);
  return (
    <View testID={`reader-block-${blockIndex}`} style={styles.block}>
      <BlockContent {...props} />
    </View>
  );
});
