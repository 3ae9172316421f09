import type { MarkdownBlock } from '@plinth/domain/reader/document';
import { markdownParser } from '@plinth/domain/reader/markdown';
import { memo } from 'react';
import { View } from 'react-native';
import { AstRenderer, parser } from 'react-native-markdown-display';
import { createRequiredContext } from '@/lib/create-required-context';
import { createTableRules } from './table-rules';
import { createTextMarker, type BlockMatches } from './text-marker';
import { createTextRules } from './text-rules';
import { useTypography } from './typography';

export const [LinkHandlerContext, useLinkHandler] =
  createRequiredContext<(href: string) => void>('LinkHandlerContext');

interface MarkdownContentProps {
  block: MarkdownBlock;
  matches?: BlockMatches;
  /** Horizontal space that the parent takes from the text column. */
  inset?: number;
}

/** Memoised, because the library assigns new keys on every render and so remounts the text. */
export const MarkdownContent = memo(function MarkdownContent({
  block,
  matches,
  inset = 0,
}: MarkdownContentProps) {
  const typography = useTypography();
  const handleLinkPress = useLinkHandler();
  const marker = createTextMarker(block.text, matches, typography);
  const rules = {
    ...createTextRules(typography, marker, handleLinkPress),
    ...createTableRules(typography, typography.columnWidth - inset, marker),
  };
  const renderer = new AstRenderer(rules, {});
  // `parser` passes the list of top-level nodes, although its typings declare a single node.
  const content = parser(
    block.markdown,
    (nodes) => renderer.render([nodes].flat()),
    markdownParser,
  );
  return <View style={typography.styles.stack}>{content}</View>;
});
