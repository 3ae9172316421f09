import { ITEM_TYPE_LABELS, REGION_LABELS, type ItemReference } from '../content/vocabulary';
import { getCategoryLabel, getTypeLabel } from '../library/labels';
import type { Catalogue } from '../pack/catalogue';
import type { LibrarySummary } from '../pack/library';

export interface SearchResult extends ItemReference {
  title: string;
  snippet: string;
  /** The section of a topic that matched. Only the server finds it. */
  headingId?: string;
}

export interface SearchDocument extends SearchResult {
  otherNames: string[];
  /** Matched but not shown: type, category, regions and symptoms. */
  keywords: string[];
}

function indexSymptomNames({ symptoms }: Catalogue): Map<string, string[]> {
  const namesByPathologyId = new Map<string, string[]>();
  for (const { name, otherNames, pathologyIds } of symptoms) {
    for (const id of pathologyIds) {
      namesByPathologyId.set(id, [...(namesByPathologyId.get(id) ?? []), name, ...otherNames]);
    }
  }
  return namesByPathologyId;
}

export function listSearchDocuments(catalogue: Catalogue): SearchDocument[] {
  const subjectNameById = new Map(catalogue.subjects.map(({ id, name }) => [id, name]));
  const symptomNamesByPathologyId = indexSymptomNames(catalogue);

  function listKeywords(entry: LibrarySummary): string[] {
    return [
      getTypeLabel(entry),
      getCategoryLabel(entry) ?? '',
      entry.proprioceptive ? 'Proprioceptive' : '',
      ...entry.regions.map((region) => REGION_LABELS[region]),
      ...(entry.type === 'pathology' ? (symptomNamesByPathologyId.get(entry.id) ?? []) : []),
    ];
  }

  return [
    ...catalogue.library.map((entry): SearchDocument => {
      const { type, id, title, otherNames, summary } = entry;
      return { type, id, title, otherNames, snippet: summary, keywords: listKeywords(entry) };
    }),
    ...catalogue.topics.map(({ id, title, summary, subjectId, regions }): SearchDocument => {
      const keywords = [
        ITEM_TYPE_LABELS.topic,
        subjectNameById.get(subjectId) ?? '',
        ...regions.map((region) => REGION_LABELS[region]),
      ];
      return { type: 'topic', id, title, otherNames: [], snippet: summary, keywords };
    }),
  ];
}
