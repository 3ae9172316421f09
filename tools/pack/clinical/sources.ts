import type { Catalogue } from '@plinth/domain/pack/catalogue';
import type { Library } from '@plinth/domain/pack/library';
import type { Content } from '../../content/load-content';
import { listEntries } from '../../content/source-reader';

/** Everything that the clinical files are built from. Cases and scenarios are never indexed. */
export function selectClinicalSources(content: Content, library: Library, catalogue: Catalogue) {
  return {
    library,
    catalogue,
    topics: content.topics.map(({ entry: { id, body, isSample } }) => ({ id, body, isSample })),
    shorthand: listEntries(content.shorthand),
    concepts: listEntries(content.concepts),
    layTerms: listEntries(content.layTerms),
    layDescriptions: listEntries(content.layDescriptions),
    presentations: listEntries(content.presentations),
    benignPresentations: listEntries(content.benignPresentations),
    redFlagRules: listEntries(content.redFlagRules),
  };
}

export type ClinicalSources = ReturnType<typeof selectClinicalSources>;
