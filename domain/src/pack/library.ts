import type { AnatomyItem } from '../content/anatomy';
import type { Exercise } from '../content/exercise';
import type { ClinicalTest, GlossaryTerm, Pathology, Symptom } from '../content/library';
import type { Scale } from '../content/scale';
import type { Difficulty, ItemReference, ItemType, Region } from '../content/vocabulary';

export type LibraryType = Exclude<ItemType, 'topic'>;

/** Width over height of every exercise and anatomy picture. */
export const PICTURE_ASPECT_RATIO = 4 / 3;

/** A Library entry as the catalogue lists it. */
export interface LibrarySummary {
  type: LibraryType;
  id: string;
  title: string;
  otherNames: string[];
  /** One line. For an exercise it is the indication. */
  summary: string;
  regions: Region[];
  /** A test's `kind`, a scale's or pathology's `area`, an anatomy `type` or an exercise `category`. */
  category?: string;
  /** A pack path. */
  thumbnail?: string;
  referral?: Pathology['referral'];
  difficulty?: Difficulty;
  proprioceptive?: boolean;
  isStretch?: boolean;
  holdSec?: number;
  reps?: number;
}

export interface SymptomEntry extends Symptom {
  pathologyIds: string[];
}

interface CrossLinks {
  /** Symmetric between Library entries. Links declared in the source come before mentions. */
  related: ItemReference[];
}

/** `pathologyIds` includes the pathologies that list the test. */
export type TestEntry = ClinicalTest & CrossLinks;
export type ScaleEntry = Scale & CrossLinks;
export type GlossaryEntry = GlossaryTerm & CrossLinks;
/** `imageUrls` holds pack paths. */
export type AnatomyEntry = AnatomyItem & CrossLinks & { imageUrls: string[] };

/** `testIds` includes the tests that list the pathology. */
export interface PathologyEntry extends Pathology, CrossLinks {
  /** For each of `differentials`, the id of the pathology that it names, or null. */
  differentialIds: (string | null)[];
}

export interface ExerciseEntry extends Omit<Exercise, 'pose'>, CrossLinks {
  /** The pack paths of the start and end pictures. */
  photos: string[];
  /** The pathologies whose `exerciseIds` list the exercise. */
  pathologyIds: string[];
}

export interface LibraryEntryByType {
  test: TestEntry;
  scale: ScaleEntry;
  pathology: PathologyEntry;
  anatomy: AnatomyEntry;
  exercise: ExerciseEntry;
  glossary: GlossaryEntry;
}

/** The pack stores each list at `getLibraryPath(type)`. */
export type LibraryEntries = { [Type in LibraryType]: LibraryEntryByType[Type][] };

/** The server file at `SERVER_LIBRARY_PATH`. */
export interface Library extends LibraryEntries {
  symptom: SymptomEntry[];
}
