import { expect, it } from 'vitest';
import type { LibrarySummary } from '../../pack/library';
import { filterEntries, insertSectionTitles, listFacetOptions } from '../filters';
import { listTabEntries } from '../tabs';

function createExercise(title: string, fields: Partial<LibrarySummary>): LibrarySummary {
  return {
    type: 'exercise',
    id: title,
    title,
    otherNames: [],
    summary: '',
    regions: [],
    ...fields,
  };
}

const squat = createExercise('Squat', { regions: ['knee', 'hip'], difficulty: 2 });
const bridge = createExercise('Bridge', { regions: ['hip'], difficulty: 1 });
const stretch = createExercise('Neck stretch', {
  regions: ['neck'],
  difficulty: 1,
  isStretch: true,
});
const entries = [squat, bridge, stretch];

it('matches any region of an entry', () => {
  expect(filterEntries(entries, { region: 'hip' })).toEqual([squat, bridge]);
});

it('requires every selected facet to match', () => {
  expect(filterEntries(entries, { region: 'hip', difficulty: '1' })).toEqual([bridge]);
});

it('ignores a cleared facet', () => {
  expect(filterEntries(entries, { region: undefined })).toEqual(entries);
});

it('offers only the values that occur', () => {
  expect(listFacetOptions(entries, 'difficulty').map(({ label }) => label)).toEqual([
    'Easy',
    'Medium',
  ]);
});

it('lists an entry once, below its first region', () => {
  expect(insertSectionTitles([squat, stretch], 'region')).toEqual(['Neck', stretch, 'Knee', squat]);
});

it('keeps stretches out of the Exercises tab', () => {
  expect(listTabEntries(entries, 'exercises')).toEqual([squat, bridge]);
});
