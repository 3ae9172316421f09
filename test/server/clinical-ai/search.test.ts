import { mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { SEARCH_INDEX_PATH } from '../../../server/src/search/search-index';
import { CONTENT_OUTPUT_DIRECTORY } from '../../../tools/directories';
import { startFileServer } from '../../support/file-server';

const server = await startFileServer();
const freeUser = await server.createUser();
const proUser = await server.createUser({ isPro: true });
const TOPIC_QUESTION = 'how long does a broken bone take to mend';

const sendSearch = (user, query: string) =>
  user.request('GET', `/search?q=${encodeURIComponent(query)}`);
const getHealth = async (instance) =>
  (await instance.request('GET', '/health')).body.searchByMeaning;

async function listPaidTopicResults(user) {
  const { topics } = (await user.request('GET', '/pack/files/catalogue.json')).body;
  const { results } = (await sendSearch(user, TOPIC_QUESTION)).body;
  return results
    .filter(({ type }) => type === 'topic')
    .map((result) => ({ result, topic: topics.find(({ id }) => id === result.id) }))
    .filter(({ topic }) => !topic.isSample);
}

test('/health reports that search by meaning is ready', async () => {
  await expect.poll(() => getHealth(server), { timeout: 30_000 }).toBe('ready');
});

test.each([
  ['lay words', 'why does my heel hurt when I get out of bed', 'plantar-heel-pain'],
  ['a description of a test', 'squeezing the calf to see whether the foot moves', 'thompson'],
  ['a named region', 'how do i check if the knee ligament is torn', 'knee-valgus-stress'],
  ['a misspelt name', 'lachmann', 'lachman'],
  ['a half-typed name', 'finkels', 'finkelstein'],
])('finds an entry from %s', async (_title, query, expectedId) => {
  const { body } = await sendSearch(freeUser, query);
  expect(body.results.slice(0, 3).map(({ id }) => id)).toContain(expectedId);
});

test('returns nothing for unknown words', async () => {
  expect((await sendSearch(freeUser, 'zzqx vvkj')).body).toEqual({ mode: 'meaning', results: [] });
});

test('gives a free user only the catalogue text of a paid topic', async () => {
  const paidResults = await listPaidTopicResults(freeUser);

  expect(paidResults).not.toEqual([]);
  for (const { result, topic } of paidResults) {
    expect(result).toEqual({
      type: 'topic',
      id: topic.id,
      title: topic.title,
      snippet: topic.summary,
    });
  }
});

test('gives a Pro user the passage and its heading', async () => {
  const [{ result }] = await listPaidTopicResults(proUser);

  const { blocks } = (await proUser.request('GET', `/pack/files/topics/${result.id}.json`)).body;
  const headingIndex = blocks.findIndex(({ headingId }) => headingId === result.headingId);
  expect(headingIndex).toBeGreaterThan(0);
  expect(
    blocks
      .slice(headingIndex)
      .map(({ text }) => text)
      .join(),
  ).toContain(result.snippet);
});

test('refuses a query over the length limit', async () => {
  const { status, body } = await sendSearch(freeUser, 'a'.repeat(201));
  expect([status, body.message]).toEqual([400, expect.stringContaining('200 characters')]);
});

test('refuses a signed-out request', async () => {
  expect((await sendSearch(server, 'knee')).status).toBe(401);
});

describe('without the search index file', async () => {
  const contentDirectory = mkdtempSync(path.join(tmpdir(), 'plinth-content-'));
  afterAll(() => rmSync(contentDirectory, { recursive: true }));
  symlinkSync(path.join(CONTENT_OUTPUT_DIRECTORY, 'pack'), path.join(contentDirectory, 'pack'));
  await cp(path.join(CONTENT_OUTPUT_DIRECTORY, 'server'), path.join(contentDirectory, 'server'), {
    recursive: true,
    filter: (source) => !source.endsWith(SEARCH_INDEX_PATH),
  });
  const degradedServer = await startFileServer({ contentDirectory, logLevel: 'silent' });

  test('/health reports that search by meaning is unavailable', async () => {
    await expect.poll(() => getHealth(degradedServer), { timeout: 30_000 }).toBe('unavailable');
  });

  test('answers from the text match and says so', async () => {
    const { body } = await sendSearch(await degradedServer.createUser(), 'Lachman test');
    expect([body.mode, body.results[0].id]).toEqual(['text', 'lachman']);
  });
});
