import {
  countWords,
  findHeadingAt,
  findHeadingIndex,
  type Block,
  type TopicDocument,
} from './document';

const QUOTE_LENGTH = 60;

export interface Position {
  blockIndex: number;
  /** The share of the block's height above the top of the viewport, from 0 to 1. */
  blockFraction: number;
}

/** A position with enough context to find it again after the text has changed. */
export interface Anchor extends Position {
  contentHash: string;
  quote: string;
  headingId: string | null;
  /** The share of the topic's words before the position, from 0 to 1. */
  offset: number;
}

export function getBlockStart(blockIndex: number): Position {
  return { blockIndex, blockFraction: 0 };
}

export function computeOffset(blocks: Block[], { blockIndex, blockFraction }: Position): number {
  const blockWordCount = blocks[blockIndex]?.wordCount ?? 0;
  const precedingWordCount =
    countWords(blocks.slice(0, blockIndex)) + blockWordCount * blockFraction;
  return precedingWordCount / Math.max(1, countWords(blocks));
}

function findBlockAtOffset(blocks: Block[], offset: number): number {
  let remainingWordCount = offset * countWords(blocks);
  const blockIndex = blocks.findIndex((block) => (remainingWordCount -= block.wordCount) <= 0);
  return blockIndex === -1 ? blocks.length - 1 : blockIndex;
}

function getQuote(block: Block | undefined): string {
  return block?.text.slice(0, QUOTE_LENGTH) ?? '';
}

export function createAnchor({ blocks, contentHash }: TopicDocument, position: Position): Anchor {
  return {
    ...position,
    contentHash,
    quote: getQuote(blocks[position.blockIndex]),
    headingId: findHeadingAt(blocks, position.blockIndex)?.headingId ?? null,
    offset: computeOffset(blocks, position),
  };
}

/** Returns the index of the anchor's own block, or -1 when that block no longer exists. */
export function findAnchoredBlock({ blocks, contentHash }: TopicDocument, anchor: Anchor): number {
  if (anchor.contentHash === contentHash) return anchor.blockIndex;

  const getDistance = (index: number) => Math.abs(index - anchor.blockIndex);
  const candidates = blocks
    .flatMap((block, index) => (getQuote(block) === anchor.quote ? [index] : []))
    .sort((a, b) => getDistance(a) - getDistance(b));
  const candidateInSection = candidates.find(
    (index) => findHeadingAt(blocks, index)?.headingId === anchor.headingId,
  );
  return candidateInSection ?? candidates[0] ?? -1;
}

/** Resolves by block when the text is unchanged; otherwise by quote, then heading, then offset. */
export function resolveAnchor(document: TopicDocument, anchor: Anchor): Position {
  const blockIndex = findAnchoredBlock(document, anchor);
  if (blockIndex !== -1) return { blockIndex, blockFraction: anchor.blockFraction };

  const headingIndex = findHeadingIndex(document.blocks, anchor.headingId);
  return getBlockStart(
    headingIndex !== -1 ? headingIndex : findBlockAtOffset(document.blocks, anchor.offset),
  );
}
