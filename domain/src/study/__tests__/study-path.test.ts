import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildStudyPath, getActivityKey } from '../study-path';

const TODAY = '2027-03-01';
const SUBJECT_IDS = ['anatomy', 'physiology'];
const TOPICS = SUBJECT_IDS.flatMap((subjectId) => [
  { id: `${subjectId}-paid`, subjectId, isSample: false, regions: ['knee'] },
  { id: `${subjectId}-sample`, subjectId, isSample: true, regions: [] },
]);

function buildActivityKeys(overrides = {}) {
  const steps = buildStudyPath({
    today: TODAY,
    catalogue: { subjects: SUBJECT_IDS.map((id) => ({ id, name: id })), topics: TOPICS },
    profile: { interests: ['physiology'], isPro: false },
    progressByTopicId: {},
    reviews: [],
    stats: [],
    ...overrides,
  });
  return steps.map(getActivityKey);
}

const createFinishedProgress = (updatedAt = TODAY) => ({ readFraction: 1, updatedAt });

test('the path of a new user follows their interests', () => {
  expect(buildActivityKeys()).toEqual([
    'reading/physiology-sample',
    'topic-quiz/physiology-sample',
    'game/physiology',
  ]);
});

test('a due review is the first step', () => {
  expect(buildActivityKeys({ reviews: [{ dueDate: TODAY }] })[0]).toBe('review');
});

test('the game is in the weakest category', () => {
  const stats = [{ date: TODAY, category: 'anatomy', answered: 5, correct: 1 }];

  expect(buildActivityKeys({ stats })).toContain('game/anatomy');
});

test('a finished topic is skipped', () => {
  const progressByTopicId = { 'physiology-sample': createFinishedProgress() };

  expect(buildActivityKeys({ progressByTopicId })).toContain('reading/anatomy-sample');
});

test('the least recently read topic is repeated when all are finished', () => {
  const progressByTopicId = {
    'physiology-sample': createFinishedProgress('2027-02-20'),
    'anatomy-sample': createFinishedProgress('2027-02-10'),
  };

  expect(buildActivityKeys({ progressByTopicId })).toContain('reading/anatomy-sample');
});

test('the path of a free user contains no paid topic', () => {
  fc.assert(
    fc.property(
      fc.subarray([...SUBJECT_IDS, 'knee']),
      fc.subarray(TOPICS),
      (interests, finishedTopics) => {
        const progressByTopicId = Object.fromEntries(
          finishedTopics.map(({ id }) => [id, createFinishedProgress()]),
        );

        const keys = buildActivityKeys({ profile: { interests, isPro: false }, progressByTopicId });

        expect(keys.filter((key) => key.endsWith('-paid'))).toEqual([]);
      },
    ),
  );
});
