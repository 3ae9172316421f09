import type { Subject, TopicFrontMatter } from '../content/curriculum';
import type { ItemReference } from '../content/vocabulary';
import type { LibrarySummary, SymptomEntry } from './library';

export interface TopicSummary extends TopicFrontMatter {
  id: string;
  subjectId: string;
  minutes: number;
  examPointCount: number;
}

/** Drives lists and offline search. It is a free file, so it must hold no paid text. */
export interface Catalogue {
  subjects: Subject[];
  /** In teaching order, subject by subject. */
  topics: TopicSummary[];
  /** Every Library entry, sorted by title. */
  library: LibrarySummary[];
  symptoms: SymptomEntry[];
  /** The entries that a topic is about: those that its title names, and those that list it. */
  entriesByTopicId: Record<string, ItemReference[]>;
}
