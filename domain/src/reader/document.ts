interface BlockFields {
  /** The block without markup, as it is displayed. Anchors and find use it. */
  text: string;
  wordCount: number;
}

export interface TitleBlock extends BlockFields {
  kind: 'title';
}

export interface HeadingBlock extends BlockFields {
  kind: 'heading';
  /** Unique within the topic, also when two headings have the same text. */
  headingId: string;
  level: 2 | 3;
}

export interface MarkdownBlock extends BlockFields {
  kind: 'prose' | 'table' | 'exam' | 'caution';
  markdown: string;
}

export interface FigureBlock extends BlockFields {
  kind: 'figure';
  /** Null when the source names an image that is not in the pack. */
  image: FigureImage | null;
}

export interface FigureImage {
  path: string;
  aspectRatio: number;
}

export type Block = TitleBlock | HeadingBlock | MarkdownBlock | FigureBlock;

/** A topic as stored in the pack. `blocks[0]` is always the title block. */
export interface TopicDocument {
  id: string;
  title: string;
  subjectId: string;
  subjectName: string;
  isSample: boolean;
  contentHash: string;
  blocks: Block[];
}

export interface Section {
  headingId: string;
  title: string;
  level: 2 | 3;
  blockIndex: number;
  /** Up to the next heading of either level. */
  examPointCount: number;
}

export interface ExamPoint {
  blockIndex: number;
  block: MarkdownBlock;
}

const WORDS_PER_MINUTE = 180;

export function estimateMinutes(wordCount: number): number {
  return Math.max(1, Math.round(wordCount / WORDS_PER_MINUTE));
}

export function countWords(blocks: Block[]): number {
  return blocks.reduce((sum, block) => sum + block.wordCount, 0);
}

export function listExamPoints(blocks: Block[]): ExamPoint[] {
  return blocks.flatMap((block, blockIndex) =>
    block.kind === 'exam' ? [{ blockIndex, block }] : [],
  );
}

export function listSections(blocks: Block[]): Section[] {
  const sections: Section[] = [];
  blocks.forEach((block, blockIndex) => {
    const currentSection = sections.at(-1);
    if (block.kind === 'exam' && currentSection) currentSection.examPointCount += 1;
    if (block.kind === 'heading') {
      const { headingId, text: title, level } = block;
      sections.push({ headingId, title, level, blockIndex, examPointCount: 0 });
    }
  });
  return sections;
}

/** Returns the nearest heading at or before `blockIndex`. */
export function findHeadingAt(blocks: Block[], blockIndex: number): HeadingBlock | undefined {
  for (let index = blockIndex; index >= 0; index -= 1) {
    const block = blocks[index];
    if (block?.kind === 'heading') return block;
  }
  return undefined;
}

/** Returns the index of the heading block with `headingId`, or -1. */
export function findHeadingIndex(blocks: Block[], headingId: string | null): number {
  return blocks.findIndex((block) => block.kind === 'heading' && block.headingId === headingId);
}
