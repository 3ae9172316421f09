import { parsePattern } from '@plinth/domain/clinical-text/patterns';
import type { Content } from './load-content';
import type { ContentError } from './source-reader';

/** Returns an error for each pattern alternative that can never match. */
function checkPatterns(content: Content): ContentError[] {
  const errors: ContentError[] = [];
  const conceptIds = new Set<string>();

  for (const { file, entry } of content.concepts) {
    const field = `${entry.id}.patterns`;
    for (const part of entry.patterns.flatMap(parsePattern)) {
      if (part.hasEmptyPhrase)
        errors.push({ file, field, message: 'A phrase has only filler words' });
      for (const id of part.conceptIds.filter((reference) => !conceptIds.has(reference))) {
        errors.push({ file, field, message: `No earlier concept has id "${id}"` });
      }
    }
    conceptIds.add(entry.id);
  }
  return errors;
}

function checkRedFlagRules({ concepts, redFlagRules }: Content): ContentError[] {
  const conceptIds = new Set(concepts.map(({ entry }) => entry.id));
  return redFlagRules.flatMap(({ file, entry }) =>
    entry.criteria
      .flatMap(({ allOf, twoOf = [], noneOf }) => [...allOf.flat(), ...twoOf, ...noneOf])
      .filter((id) => !conceptIds.has(id))
      .map((id) => ({ file, field: `${entry.id}.criteria`, message: `No concept has id "${id}"` })),
  );
}

/** Presentations and lay descriptions are keyed by the id of the entry that they describe. */
function checkDescribedIds(content: Content, idsByType: Map<string, Set<string>>): ContentError[] {
  const references = [
    ...content.presentations.map(({ file, entry }) => ({ file, type: 'pathology', id: entry.id })),
    ...content.layDescriptions.flatMap(({ file, entry }) =>
      Object.keys(entry.descriptionById).map((id) => ({ file, type: entry.type, id })),
    ),
  ];
  return references
    .filter(({ type, id }) => !idsByType.get(type)?.has(id))
    .map(({ file, type, id }) => ({ file, field: id, message: `No ${type} has id "${id}"` }));
}

export function checkClinicalContent(
  content: Content,
  idsByType: Map<string, Set<string>>,
): ContentError[] {
  return [
    ...checkPatterns(content),
    ...checkRedFlagRules(content),
    ...checkDescribedIds(content, idsByType),
  ];
}
