import { windowed } from 'es-toolkit/array';
import type { Library } from '../pack/library';
import { extractTerms } from '../search/terms';
import type { ItemLink } from './case-chat';

const MAX_NAME_TERM_COUNT = 6;

export interface NamedEntry extends ItemLink {
  description: string;
}

function listEntries({ glossary, anatomy, scale, test, pathology }: Library) {
  return [
    ...glossary.map(
      (entry) =>
        ({ entry, type: 'glossary', title: entry.term, description: entry.definition }) as const,
    ),
    ...anatomy.map(
      (entry) =>
        ({ entry, type: 'anatomy', title: entry.name, description: entry.description }) as const,
    ),
    ...scale.map(
      (entry) => ({ entry, type: 'scale', title: entry.name, description: entry.summary }) as const,
    ),
    ...test.map(
      (entry) => ({ entry, type: 'test', title: entry.name, description: entry.summary }) as const,
    ),
    ...pathology.map(
      (entry) =>
        ({ entry, type: 'pathology', title: entry.name, description: entry.summary }) as const,
    ),
  ];
}

/** Returns a function that finds the Library entry with the longest name in a text. */
export function createEntryFinder(library: Library) {
  const entriesByName = new Map<string, NamedEntry>();
  // A later entry replaces an earlier one of the same name, so pathologies take precedence.
  for (const { entry, ...fields } of listEntries(library)) {
    for (const name of [fields.title, ...entry.otherNames]) {
      entriesByName.set(extractTerms(name).join(' '), { ...fields, id: entry.id });
    }
  }

  return function findEntry(text: string): NamedEntry | undefined {
    const terms = extractTerms(text);
    for (let termCount = MAX_NAME_TERM_COUNT; termCount > 0; termCount -= 1) {
      for (const nameTerms of windowed(terms, termCount)) {
        const entry = entriesByName.get(nameTerms.join(' '));
        if (entry) return entry;
      }
    }
    return undefined;
  };
}
