import type { AnatomyItem } from '../content/anatomy';
import { EXERCISE_CATEGORY_LABELS } from '../content/exercise';
import type { ClinicalTest } from '../content/library';
import { SCALE_AREA_LABELS } from '../content/scale';
import { CLINICAL_AREA_LABELS, ITEM_TYPE_LABELS } from '../content/vocabulary';
import type { LibrarySummary, LibraryType } from '../pack/library';

const TEST_KIND_LABELS: Record<ClinicalTest['kind'], string> = {
  ortho: 'Orthopaedic',
  neuro: 'Neurological',
};

const ANATOMY_TYPE_LABELS: Record<AnatomyItem['type'], string> = {
  muscle: 'Muscle',
  bone: 'Bone',
  ligament: 'Ligament',
  tendon: 'Tendon',
  joint: 'Joint',
  system: 'Body system',
};

export const CATEGORY_LABELS: Record<LibraryType, Record<string, string>> = {
  test: TEST_KIND_LABELS,
  scale: SCALE_AREA_LABELS,
  pathology: CLINICAL_AREA_LABELS,
  anatomy: ANATOMY_TYPE_LABELS,
  exercise: EXERCISE_CATEGORY_LABELS,
  glossary: {},
};

export function getCategoryLabel({ type, category }: LibrarySummary): string | undefined {
  return category && CATEGORY_LABELS[type][category];
}

export function getTypeLabel({ type, isStretch }: LibrarySummary): string {
  return isStretch ? 'Stretch' : ITEM_TYPE_LABELS[type];
}

export function formatHoldTime(seconds: number): string {
  return seconds >= 120 && seconds % 60 === 0 ? `${seconds / 60} min` : `${seconds} s`;
}
