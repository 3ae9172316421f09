import { findAnchoredBlock } from '@plinth/domain/reader/anchor';
import { useStore } from 'zustand';
import { useAccount } from '../account/context';
import type { Highlight } from '../stores/highlights-store';
import { useReader } from './reader-session';

export function useBlockHighlight(blockIndex: number): Highlight | undefined {
  const { document } = useReader();
  return useStore(useAccount().highlights, ({ highlights }) =>
    highlights.find(
      ({ topicId, anchor }) =>
        topicId === document.id && findAnchoredBlock(document, anchor) === blockIndex,
    ),
  );
}
