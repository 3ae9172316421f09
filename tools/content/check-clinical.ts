import { parsePattern } from '@plinth/domain/clinical-text/patterns';
import type { Content } from './load-content';
import type { ContentError } from './source-reader';

/** Returns an error for each pattern alternative that can never match. */
export function checkClinicalContent(content: Content): ContentError[] {
  const errors: ContentError[] = [];
  const conceptIds = new Set<string>();

  for (const { file, entry } of content.concepts) {
    const field = `${entry.id}.patterns`;
    for (const alternative of entry.patterns.flatMap(parsePattern).flat()) {
      if ('slots' in alternative && alternative.slots.length === 0) {
        errors.push({ file, field, message: 'A phrase has only filler words' });
      }
      if ('conceptId' in alternative && !conceptIds.has(alternative.conceptId)) {
        errors.push({ file, field, message: `No earlier concept has id "${alternative.conceptId}"` });
      }
    }
    conceptIds.add(entry.id);
  }
  return errors;
}
