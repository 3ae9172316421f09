import { expect, test } from 'vitest';
import { loadLibrary } from '../../../server/src/pack/server-files';
import { CONTENT_OUTPUT_DIRECTORY } from '../../../tools/directories';
import { startFileServer } from '../../support/file-server';

const server = await startFileServer();
const user = await server.createUser();

const HISTORY = {
  chief: 'Left heel hurts on the first steps in the morning. No numbness.',
  onset: '',
  pain: 5,
  aggravating: 'standing all day',
  relieving: 'rest',
  redFlags: [],
};
const RECORD = {
  ageYears: 48,
  complaint: 'Pain under the heel',
  history: HISTORY,
  hypotheses: [],
  sessionCount: 0,
  latestPain: null,
  latestNotes: '',
  scaleResults: [],
};

async function getInsights(overrides = {}) {
  return (await user.request('POST', '/ai/insights', { ...RECORD, ...overrides })).body;
}

test('suggests exercises for the leading hypothesis', async () => {
  const { exercises } = await getInsights();
  expect(exercises[0].hypothesisName).toBe('Plantar heel pain');
});

test('prefers a hypothesis that is in the record, by any of its names', async () => {
  const { exercises } = await getInsights({ hypotheses: ['achilles tendinitis'] });
  expect(exercises[0].hypothesisName).toBe('Achilles tendinopathy');
});

test('suggests only easy exercises in severe pain', async () => {
  const { exercises } = await getInsights({ latestPain: 8 });

  const library = await loadLibrary(CONTENT_OUTPUT_DIRECTORY);
  const difficulties = exercises.map(
    ({ exerciseId }) => library.exercise.find(({ id }) => id === exerciseId).difficulty,
  );
  expect(new Set(difficulties)).toEqual(new Set([1]));
});

test.each([
  ['in the latest note', { latestNotes: 'Calf is hot and swollen' }, 'deep-vein-thrombosis'],
  [
    'that the user recorded',
    { history: { ...HISTORY, redFlags: ['Awaiting a biopsy'] } },
    'recorded-red-flags',
  ],
])('withholds exercises for a red flag %s', async (_title, overrides, expectedId) => {
  expect(await getInsights(overrides)).toMatchObject({
    redFlags: [{ id: expectedId }],
    exercises: [],
  });
});

test('keeps side and negation in the summary', async () => {
  expect((await getInsights()).summary).toContain(HISTORY.chief);
});

test('summarises a scale from its first total to its latest', async () => {
  const scaleResults = ['60', '50', '41'].map((total) => ({ name: 'LEFS', total }));
  expect((await getInsights({ scaleResults })).summary).toContain('LEFS: from 41 to 60');
});

test('refuses a request that carries a name', async () => {
  expect((await getInsights({ name: 'Test Patient' })).code).toBe('invalid_request');
});
