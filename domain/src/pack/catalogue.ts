import type { Subject, TopicFrontMatter } from '../content/curriculum';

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
}
