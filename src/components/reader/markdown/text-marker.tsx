import type { TextRange } from '@plinth/domain/reader/find';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';
import type { Typography } from './typography';

/** The find matches of one block, as ranges of `Block.text`. */
export interface BlockMatches {
  ranges: TextRange[];
  activeRange?: TextRange;
}

/**
 * Marks matches in the runs of text of one block. Runs must be passed in document order, so that
 * a match that spans formatting, such as "the **long** head", is marked in each of its runs.
 */
export function createTextMarker(
  blockText: string,
  matches: BlockMatches | undefined,
  { styles }: Typography,
) {
  let searchOffset = 0;
  let activeParents: ASTNode[] = [];

  function markRun(run: string, parents: ASTNode[] = []): ReactNode {
    if (!matches?.ranges.length) return run;
    const runStart = blockText.indexOf(run, searchOffset);
    if (runStart === -1) return run;
    const runEnd = runStart + run.length;
    searchOffset = runEnd;

    const parts: ReactNode[] = [];
    let offset = runStart;
    for (const range of matches.ranges.filter(
      ({ start, end }) => start < runEnd && end > runStart,
    )) {
      const start = Math.max(range.start, runStart);
      const end = Math.min(range.end, runEnd);
      const isActive = range === matches.activeRange;
      if (isActive) activeParents = parents;
      parts.push(
        blockText.slice(offset, start),
        <Text
          key={start}
          testID={isActive ? 'active-match' : 'match'}
          style={isActive ? styles.activeMatch : styles.match}
        >
          {blockText.slice(start, end)}
        </Text>,
      );
      offset = end;
    }
    return [...parts, blockText.slice(offset, runEnd)];
  }

  return { markRun, getActiveParents: () => activeParents };
}

export type TextMarker = ReturnType<typeof createTextMarker>;
