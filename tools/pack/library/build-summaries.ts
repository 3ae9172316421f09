import type { LibraryEntries, LibrarySummary, LibraryType } from '@plinth/domain/pack/library';
import { pick } from 'es-toolkit/object';

function getFirstSentence(text: string): string {
  return text.split(/(?<=[.?!])\s+(?=[A-Z])/)[0] ?? text;
}

function getNameFields(
  type: LibraryType,
  entry: { id: string; name: string; otherNames: string[] },
) {
  return { type, id: entry.id, title: entry.name, otherNames: entry.otherNames };
}

/** Returns the catalogue's row for every entry, sorted by title. */
export function buildSummaries(entries: LibraryEntries): LibrarySummary[] {
  const summaries: LibrarySummary[] = [
    ...entries.test.map((test) => ({
      ...getNameFields('test', test),
      summary: test.summary,
      regions: [test.region],
      category: test.kind,
    })),
    ...entries.scale.map((scale) => ({
      ...getNameFields('scale', scale),
      ...pick(scale, ['summary', 'regions']),
      category: scale.area,
    })),
    ...entries.pathology.map((pathology) => ({
      ...getNameFields('pathology', pathology),
      ...pick(pathology, ['summary', 'regions', 'referral']),
      category: pathology.area,
    })),
    ...entries.anatomy.map((item) => ({
      ...getNameFields('anatomy', item),
      summary: item.type === 'muscle' ? `${item.action}.` : getFirstSentence(item.description),
      regions: item.regions,
      category: item.type,
      thumbnail: item.imageUrls[0],
    })),
    ...entries.exercise.map((exercise) => ({
      ...getNameFields('exercise', exercise),
      ...pick(exercise, ['regions', 'category', 'difficulty', 'proprioceptive']),
      ...pick(exercise, ['isStretch', 'holdSec', 'reps']),
      summary: exercise.indication,
      // The end picture carries the movement arrow.
      thumbnail: exercise.photos.at(-1),
    })),
    ...entries.glossary.map((term) => ({
      ...getNameFields('glossary', { ...term, name: term.term }),
      summary: getFirstSentence(term.definition),
      regions: [],
    })),
  ];
  const collator = new Intl.Collator('en-GB', { numeric: true });
  return summaries.sort((a, b) => collator.compare(a.title, b.title));
}
