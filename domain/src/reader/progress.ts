import { createAnchor, type Anchor, type Position } from './anchor';
import {
  countWords,
  estimateMinutes,
  findHeadingAt,
  type Block,
  type TopicDocument,
} from './document';

const EXCERPT_LENGTH = 160;
const EXCERPT_KINDS: Block['kind'][] = ['prose', 'exam', 'caution'];

export interface ReadingProgress {
  topicId: string;
  updatedAt: string;
  anchor: Anchor;
  /** Sections scrolled through. Independent of `anchor`, so rereading does not lower progress. */
  readHeadingIds: string[];
  /** The share of sections in `readHeadingIds`, from 0 to 1. */
  readFraction: number;
  /** True while the position is the end of the topic, reached by scrolling. */
  isAtEnd: boolean;
  /** Everything the Home card shows, so that it loads no content. */
  preview: {
    title: string;
    subjectName: string;
    sectionTitle: string | null;
    excerpt: string;
    minutesLeft: number;
  };
}

export interface ReadingState extends Pick<ReadingProgress, 'readHeadingIds' | 'isAtEnd'> {
  position: Position;
}

export function createExcerpt(text: string): string {
  const line = text.replace(/\s+/g, ' ');
  return line.length <= EXCERPT_LENGTH
    ? line
    : line.slice(0, EXCERPT_LENGTH).replace(/[,.;:]?\s\S*$/, '…');
}

export function estimateMinutesLeft(blocks: Block[], offset: number): number {
  return estimateMinutes(countWords(blocks) * (1 - offset));
}

/** Returns the ids of the sections that end within the blocks `startIndex` to `endIndex` - 1. */
export function listCompletedHeadingIds(
  blocks: Block[],
  startIndex: number,
  endIndex: number,
): string[] {
  const headingIds: string[] = [];
  for (let index = startIndex; index < endIndex; index += 1) {
    const nextBlock = blocks[index + 1];
    const heading =
      !nextBlock || nextBlock.kind === 'heading' ? findHeadingAt(blocks, index) : undefined;
    if (heading) headingIds.push(heading.headingId);
  }
  return headingIds;
}

export function createProgress(
  document: TopicDocument,
  { position, readHeadingIds, isAtEnd }: ReadingState,
  now: Date,
): ReadingProgress {
  const { blocks } = document;
  const anchor = createAnchor(document, position);
  const headings = blocks.filter((block) => block.kind === 'heading');
  const readCount = headings.filter(({ headingId }) => readHeadingIds.includes(headingId)).length;
  const passage = blocks
    .slice(position.blockIndex)
    .find(({ kind }) => EXCERPT_KINDS.includes(kind));
  return {
    topicId: document.id,
    updatedAt: now.toISOString(),
    anchor,
    readHeadingIds,
    readFraction: readCount / Math.max(1, headings.length),
    isAtEnd,
    preview: {
      title: document.title,
      subjectName: document.subjectName,
      sectionTitle: findHeadingAt(blocks, position.blockIndex)?.text ?? null,
      excerpt: createExcerpt(passage?.text ?? ''),
      minutesLeft: estimateMinutesLeft(blocks, anchor.offset),
    },
  };
}
