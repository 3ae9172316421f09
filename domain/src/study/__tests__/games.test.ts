import { expect, test } from 'vitest';
import { GAME_ROUND_SIZE, selectGameItems } from '../games';
import { advanceRound, listFirstAttempts } from '../round';

const createItem = (id: string, fields = {}) => ({
  id,
  prompt: id,
  type: 'card',
  category: 'anatomy',
  difficulty: 1,
  ...fields,
});

test('a game selects only the items that match its mode and filters', () => {
  const items = [
    createItem('match'),
    createItem('other-type', { type: 'tf' }),
    createItem('other-category', { category: 'physiology' }),
    createItem('other-difficulty', { difficulty: 3 }),
  ];

  const selectedItems = selectGameItems(items, {
    mode: 'flashcards',
    category: 'anatomy',
    difficulty: 1,
  });

  expect(selectedItems).toEqual([createItem('match')]);
});

test('a round has GAME_ROUND_SIZE distinct items', () => {
  const items = Array.from({ length: 50 }, (_, index) => createItem(String(index)));

  expect(new Set(selectGameItems(items, { mode: 'flashcards' })).size).toBe(GAME_ROUND_SIZE);
});

test('a round does not repeat a prompt', () => {
  const items = ['first', 'second'].map((id) => createItem(id, { prompt: 'Same prompt' }));

  expect(selectGameItems(items, { mode: 'flashcards' })).toHaveLength(1);
});

test.each([
  { type: 'card', isCorrect: false, expectedIds: ['second', 'first'] },
  { type: 'card', isCorrect: true, expectedIds: ['second'] },
  { type: 'mcq', isCorrect: false, expectedIds: ['second'] },
])(
  'the queue after a $type with isCorrect $isCorrect is $expectedIds',
  ({ type, isCorrect, expectedIds }) => {
    const item = createItem('first', { type });

    const { queue } = advanceRound(
      { queue: [item, createItem('second')], answers: [] },
      { item, isCorrect },
    );

    expect(queue.map(({ id }) => id)).toEqual(expectedIds);
  },
);

test('the score uses the first attempt at a re-queued card', () => {
  const item = createItem('card');
  const answers = [false, true].map((isCorrect) => ({ item, isCorrect }));

  const round = answers.reduce(advanceRound, { queue: [item], answers: [] });

  expect(listFirstAttempts(round)).toEqual([{ item, isCorrect: false }]);
});
