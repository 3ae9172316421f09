import { mkdtempSync, readdirSync, rmSync, mkdirSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CASES_PATH } from '@plinth/domain/pack/paths';
import { expect, onTestFinished, test } from 'vitest';
import { buildDevServer } from '../../dev/server/build-dev-server';
import { findAnsweredCase } from '../../server/src/daily-case/queries';
import { CONTENT_OUTPUT_DIRECTORY } from '../../tools/directories';
import { buildCases } from '../../tools/pack/build-cases';
import { getDate, ROTATION } from '../support/daily-case';
import { startFileServer } from '../support/file-server';

const server = await startFileServer();

const getCase = (user, dayOffset = 0) =>
  user.request('GET', `/case/today?date=${getDate(dayOffset)}`);
const postAnswer = (user, dayOffset = 0, fields = {}) =>
  user.request('POST', '/case/answer', { date: getDate(dayOffset), chosenIndex: 0, ...fields });

/** Starts a second instance with `cases` on the same database, and returns `user` bound to it. */
async function connectToNewRelease(user, cases) {
  const contentDirectory = mkdtempSync(path.join(tmpdir(), 'plinth-cases-'));
  const serverFiles = readdirSync(path.join(CONTENT_OUTPUT_DIRECTORY, 'server'))
    .filter((name) => name !== CASES_PATH)
    .map((name) => `server/${name}`);
  mkdirSync(path.join(contentDirectory, 'server'));
  for (const name of ['pack', ...serverFiles]) {
    symlinkSync(path.join(CONTENT_OUTPUT_DIRECTORY, name), path.join(contentDirectory, name));
  }
  writeFileSync(path.join(contentDirectory, 'server', CASES_PATH), buildCases(cases)[0].body);

  const instance = await buildDevServer(server.databaseUrl, () => {}, { contentDirectory });
  onTestFinished(async () => {
    await instance.close();
    rmSync(contentDirectory, { recursive: true });
  });
  const headers = { authorization: `Bearer ${user.token}` };
  return {
    async request(method, url, payload) {
      return { body: (await instance.inject({ method, url, payload, headers })).json() };
    },
  };
}

async function findUnscheduledCase(user) {
  const { body: scheduledCase } = await getCase(user);
  return ROTATION.find(({ id, options }) => id !== scheduledCase.id && options.length === 4);
}

test('withholds the answer until the user has answered', async () => {
  const { body } = await getCase(await server.createUser());

  expect(Object.keys(body).sort().join(' ')).toBe(
    'area bestStreak chosenIndex date history id lastCaseDate options patient question streak title versionId',
  );
});

test('an answer returns the grade, the reasoning and the streak', async () => {
  const user = await server.createUser();
  const { body: question } = await getCase(user);
  const { correctIndex, reasoning } = ROTATION.find(({ id }) => id === question.id);

  const { body } = await postAnswer(user, 0, { chosenIndex: correctIndex });

  expect(body).toMatchObject({ correct: true, correctIndex, reasoning, streak: 1 });
});

test('the case includes the answer once the user has answered', async () => {
  const user = await server.createUser();
  const { body: answer } = await postAnswer(user);

  expect((await getCase(user)).body).toEqual(answer);
});

test('findAnsweredCase returns a case only to the user who answered it', async () => {
  const [user, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
  const { body: answer } = await postAnswer(user);

  expect((await findAnsweredCase(server.database, user.id, getDate())).id).toBe(answer.id);
  expect(await findAnsweredCase(server.database, otherUser.id, getDate())).toBeUndefined();
});

test('the pack file with the answers is refused to a free user', async () => {
  const user = await server.createUser();

  expect((await user.request('GET', `/pack/files/${CASES_PATH}`)).status).toBe(403);
});

test('every seven consecutive cases cover at least three areas', () => {
  const areas = [...ROTATION, ...ROTATION].map(({ area }) => area);
  const areaCounts = ROTATION.map((_, index) => new Set(areas.slice(index, index + 7)).size);

  expect(Math.min(...areaCounts)).toBeGreaterThanOrEqual(3);
});

test('all users get the same case on a date', async () => {
  const users = await Promise.all([server.createUser(), server.createUser({ isPro: true })]);

  const [first, second] = await Promise.all(users.map((user) => getCase(user, 2)));

  expect(second).toEqual({ status: 200, body: first.body });
});

test('adding cases does not change a day already served', async () => {
  const user = await server.createUser();
  const { body: servedCase } = await getCase(user);
  const addedCases = ROTATION.slice(0, 25).map((entry) => ({ ...entry, id: `added-${entry.id}` }));

  const upgradedUser = await connectToNewRelease(user, [...addedCases, ...ROTATION]);

  expect((await getCase(upgradedUser)).body).toEqual(servedCase);
});

test('answers on consecutive dates extend the streak', async () => {
  const user = await server.createUser();
  await postAnswer(user, -1);
  await postAnswer(user, 0);

  expect((await postAnswer(user, 1)).body.streak).toBe(3);
});

test('an answer after a missed day resets the streak to 1', async () => {
  const user = await server.createUser();
  await postAnswer(user, -1);
  await postAnswer(user, 0);

  expect((await postAnswer(user, 2)).body).toMatchObject({ streak: 1, bestStreak: 2 });
});

test('twenty simultaneous answers count once', async () => {
  const user = await server.createUser();

  const responses = await Promise.all(
    Array.from({ length: 20 }, (_, index) => postAnswer(user, 0, { chosenIndex: index % 4 })),
  );

  const { body: storedAnswer } = await getCase(user);
  expect(storedAnswer.streak).toBe(1);
  expect(responses.map(({ body }) => body)).toEqual(Array(20).fill(storedAnswer));
});

test('a date before the last answered date leaves the streak unchanged', async () => {
  const user = await server.createUser();
  await postAnswer(user, 1);

  expect((await postAnswer(user, 0)).body).toMatchObject({ streak: 1, lastCaseDate: getDate(1) });
});

test.each(['/profile', '/case/today'])('%s reports a lapsed streak as 0', async (url) => {
  const user = await server.createUser({ isPro: true });
  await postAnswer(user, -2);

  expect((await user.request('GET', url)).body).toMatchObject({ streak: 0, bestStreak: 1 });
});

test.each([
  { isPro: false, dayOffset: -1 },
  { isPro: false, dayOffset: 2 },
  { isPro: true, dayOffset: -30 },
])(
  'accepts an answer at day offset $dayOffset when isPro is $isPro',
  async ({ isPro, dayOffset }) => {
    const user = await server.createUser({ isPro });

    expect((await postAnswer(user, dayOffset)).status).toBe(200);
  },
);

test.each([
  { isPro: false, dayOffset: -2 },
  { isPro: false, dayOffset: 3 },
  { isPro: true, dayOffset: -31 },
  { isPro: true, dayOffset: 3 },
])(
  'refuses an answer at day offset $dayOffset when isPro is $isPro',
  async ({ isPro, dayOffset }) => {
    const user = await server.createUser({ isPro });

    expect((await postAnswer(user, dayOffset)).body.message).toMatch(/date looks wrong/);
  },
);

test.each([-2, 3])('refuses to serve the case at day offset %i', async (dayOffset) => {
  const { body } = await getCase(await server.createUser(), dayOffset);

  expect(body.code).toBe('invalid_device_date');
});

test.each([
  { chosenIndex: 5 },
  { chosenIndex: -1 },
  { chosenIndex: 1.5 },
  { date: '2027-02-30' },
  { versionId: 'unknown' },
  { utcOffsetMinutes: 100_000 },
])('refuses an answer with %j', async (fields) => {
  const user = await server.createUser({ isPro: true });

  expect((await postAnswer(user, 0, fields)).status).toBe(400);
});

test('a free user cannot answer a case other than the scheduled one', async () => {
  const user = await server.createUser();
  const { versionId } = await findUnscheduledCase(user);

  expect((await postAnswer(user, 0, { versionId })).body.code).toBe('invalid_case');
});

test('an offline answer is graded against the version shown, after the case was edited', async () => {
  const user = await server.createUser({ isPro: true });
  const shownCase = await findUnscheduledCase(user);
  const { versionId, options, correctIndex } = shownCase;
  const editedCase = {
    ...shownCase,
    options: options.toReversed(),
    correctIndex: 3 - correctIndex,
  };
  const upgradedUser = await connectToNewRelease(user, [editedCase]);

  const { body } = await postAnswer(upgradedUser, 0, { versionId, chosenIndex: correctIndex });

  expect(body).toMatchObject({ correct: true, options });
});
