import { expect, test } from 'vitest';
import { getScheduledCase } from '../../server/src/daily-case/schedule';
import { addRankingDate } from '../../server/src/ranking/scores';
import { computeBaselineRanking, getDate, ROTATION, seedRankedUsers } from '../support/daily-case';
import { startFileServer } from '../support/file-server';

const SEEDED_USER_COUNT = 300;

const server = await startFileServer();
await seedRankedUsers(server.database, SEEDED_USER_COUNT, 35);

async function getRanking(user, dayOffset = 0) {
  return (await user.request('GET', `/ranking?date=${getDate(dayOffset)}`)).body;
}

async function postAnswer(user, dayOffset: number, { isCorrect = true } = {}) {
  const date = getDate(dayOffset);
  const { correctIndex, options } = await getScheduledCase(server.database, ROTATION, date);
  const chosenIndex = isCorrect ? correctIndex : (correctIndex + 1) % options.length;
  const { status } = await user.request('POST', '/case/answer', { date, chosenIndex });
  expect(status).toBe(200);
}

async function expectBaselineRanking(user, dayOffset = 0) {
  const expectedRanking = await computeBaselineRanking(
    server.database,
    user.id,
    getDate(dayOffset),
  );
  expect(await getRanking(user, dayOffset)).toEqual(expectedRanking);
}

test('the score is streak × 10 plus correct answers', async () => {
  const user = await server.createUser();
  await postAnswer(user, -1, { isCorrect: false });
  await postAnswer(user, 0);

  expect((await getRanking(user)).me).toMatchObject({ streak: 2, score: 21 });
});

test('a second answer on a date does not change the score', async () => {
  const user = await server.createUser();
  await postAnswer(user, 0, { isCorrect: false });
  await postAnswer(user, 0);

  expect((await getRanking(user)).me.score).toBe(10);
});

test('an answer dated before the last one does not change the score', async () => {
  const user = await server.createUser();
  await postAnswer(user, 0, { isCorrect: false });
  await postAnswer(user, -1);
  await postAnswer(user, 1, { isCorrect: false });

  expect((await getRanking(user)).me.score).toBe(20);
});

test('a lapsed streak ranks as 0', async () => {
  const user = await server.createUser();
  await postAnswer(user, -1);

  expect((await getRanking(user, 1)).me).toMatchObject({ streak: 0, score: 1 });
});

test('a correct answer counts for 30 days', async () => {
  const user = await server.createUser({ isPro: true });
  await postAnswer(user, -30);
  await postAnswer(user, -29);

  expect((await getRanking(user)).me.score).toBe(1);
});

test('lists the top 100 and the position of a user below them', async () => {
  const user = await server.createUser();
  await postAnswer(user, 0);

  const { top, me } = await getRanking(user);

  expect(top).toHaveLength(100);
  expect(me.position).toBeGreaterThan(100);
});

test('an entry contains no email or user id', async () => {
  const { top } = await getRanking(await server.createUser());

  expect(Object.keys(top[0]).sort()).toEqual([
    'displayName',
    'isMe',
    'position',
    'score',
    'streak',
  ]);
});

test('equals the baseline after answers that race with the first request for a date', async () => {
  const users = await Promise.all(Array.from({ length: 12 }, () => server.createUser()));

  await Promise.all(
    users.map(async (user, index) => {
      await postAnswer(user, 1, { isCorrect: index % 2 === 0 });
      await Promise.all([postAnswer(user, 2), getRanking(user, 2)]);
    }),
  );

  for (const user of users) await expectBaselineRanking(user, 2);
});

test('equals the baseline after users are deleted', async () => {
  const user = await server.createUser();
  await getRanking(user);

  await server.database.query(`DELETE FROM users WHERE email LIKE 'seeded-%7@example.com'`);

  await expectBaselineRanking(user);
});

test('adding a date deletes the scores of expired dates', async () => {
  await addRankingDate(server.database, getDate(-5), getDate(-5));

  await getRanking(await server.createUser(), -1);

  const { rows } = await server.database.query(
    'SELECT min(date) AS date FROM ranking_scores UNION SELECT min(date) FROM ranking_score_counts',
  );
  expect(rows).toEqual([{ date: getDate(-1) }]);
});

test('refuses a date outside the accepted range', async () => {
  expect((await getRanking(await server.createUser(), 3)).code).toBe('invalid_device_date');
});
