import { compact } from 'es-toolkit/array';
import type { ItemType } from '../content/vocabulary';
import type { Library, PathologyEntry, TestEntry } from '../pack/library';
import type { CaseChatIntent, ItemLink, LibraryAnswer } from './case-chat';

const MAX_LISTED_ENTRIES = 3;

const REFERRAL_ADVICE = {
  emergency: 'a suspected new case is an emergency.',
  urgent: 'a suspected new case needs an urgent medical opinion.',
  routine: 'a suspected new case needs a routine medical referral.',
  none: 'physiotherapy is first-line care, but screen every patient for red flags and refer if you find one.',
};

export function toLink(type: ItemType, { id, name }: { id: string; name: string }): ItemLink {
  return { type, id, title: name };
}

export function selectEntries<Entry extends { id: string }>(entries: Entry[], ids: string[]) {
  const selectedEntries = ids.map((id) => entries.find((entry) => entry.id === id));
  return compact(selectedEntries).slice(0, MAX_LISTED_ENTRIES);
}

export function joinParagraphs(...paragraphs: (string | false | undefined)[]): string {
  return compact(paragraphs).join('\n\n');
}

/** Returns an empty string when there are no `items`. */
function formatList(heading: string, items: string[]): string {
  return items.length === 0 ? '' : [`${heading}:`, ...items.map((item) => `• ${item}`)].join('\n');
}

export function describeTest(test: TestEntry): LibraryAnswer {
  return {
    text: joinParagraphs(
      formatList(test.name, test.steps),
      `Positive result: ${test.positiveCriteria}`,
      `Take care: ${test.cautions}`,
    ),
    links: [toLink('test', test)],
  };
}

export function describeAssessment(
  library: Library,
  testIds: string[],
  pathology?: PathologyEntry,
): LibraryAnswer {
  const tests = selectEntries(library.test, testIds);
  const scales = selectEntries(library.scale, pathology?.scaleIds ?? []);
  const text = joinParagraphs(
    formatList(
      'Clinical tests that bear on this',
      tests.map(({ name, summary }) => `${name}: ${summary}`),
    ),
    tests.length === 0 && 'The library links no hands-on special test to this.',
    tests.length === 0 &&
      pathology &&
      formatList(`${pathology.name}, signs to look for`, pathology.signs),
    formatList(
      'Scales',
      scales.map(({ name }) => name),
    ),
  );
  return {
    text,
    links: [
      ...tests.map((test) => toLink('test', test)),
      ...scales.map((scale) => toLink('scale', scale)),
    ],
  };
}

export function describeExercises(library: Library, pathology: PathologyEntry): LibraryAnswer {
  const { name, referral, exerciseIds } = pathology;
  const exercises = selectEntries(library.exercise, exerciseIds);
  const heading = referral
    ? `${name}, exercises for after medical assessment`
    : `${name}, exercises`;
  const items = exercises.map((exercise) => exercise.name);
  return {
    text: formatList(heading, items) || `${name}: the library lists no exercises for it.`,
    links: exercises.map((exercise) => toLink('exercise', exercise)),
  };
}

export const PATHOLOGY_DESCRIBERS = {
  treatment: ({ name, treatment }) => `${name}, treatment in general: ${treatment}`,
  signs: ({ name, symptoms, signs }) =>
    joinParagraphs(formatList(`${name}, symptoms`, symptoms), formatList('Signs', signs)),
  causes: ({ name, causes, riskFactors }) =>
    joinParagraphs(formatList(`${name}, causes`, causes), formatList('Risk factors', riskFactors)),
  differentials: ({ name, differentials }) => formatList(`${name}, differentials`, differentials),
  referral: ({ name, referral }) => `${name}, in general: ${REFERRAL_ADVICE[referral ?? 'none']}`,
  definition: ({ name, summary }) => `${name}: ${summary}`,
} satisfies Partial<Record<CaseChatIntent, (pathology: PathologyEntry) => string>>;
