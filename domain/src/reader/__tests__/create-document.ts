import type { TopicDocument } from '../document';

/** Builds a document from one string per block. A string that starts with "#" is a heading. */
export function createDocument(lines: string[]): TopicDocument {
  const blocks = lines.map((text) => {
    const fields = { text, wordCount: text.split(' ').length };
    return text.startsWith('#')
      ? { kind: 'heading', headingId: text.slice(1), level: 2, ...fields }
      : { kind: 'prose', markdown: text, ...fields };
  });
  return {
    id: 'topic',
    title: 'Topic',
    subjectId: 'subject',
    subjectName: 'Subject',
    isSample: true,
    contentHash: lines.join('\n'),
    blocks: [{ kind: 'title', text: 'Topic', wordCount: 0 }, ...blocks],
  };
}
