import { expect, test } from 'vitest';
import { RECEIPT_RATE_LIMIT } from '../../server/src/billing/routes';
import { startFileServer } from '../support/file-server';
import { exhaustRateLimit } from '../support/rate-limits';
import { createReceipt } from '../support/test-server';

const server = await startFileServer();
const serverWithoutReceipts = await startFileServer({ receipts: undefined });

const submitReceipt = (user, receipt: string) =>
  user.request('POST', '/billing/receipt', { receipt });

test('every paid file is refused to a free user', async () => {
  const user = await server.createUser();
  const { body: manifest } = await user.request('GET', '/pack/manifest');
  const paidFiles = manifest.files.filter((file) => file.paid);

  const responses = await Promise.all(
    paidFiles.map(({ path }) => user.request('GET', `/pack/files/${path}`)),
  );

  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([403]));
});

test('a topic file is paid exactly when the topic is not a sample', async () => {
  const user = await server.createUser();
  const { body: manifest } = await user.request('GET', '/pack/manifest');
  const { body: catalogue } = await user.request('GET', '/pack/files/catalogue.json');

  for (const { id, isSample } of catalogue.topics) {
    expect(manifest.files.find(({ path }) => path === `topics/${id}.json`).paid).toBe(!isSample);
  }
});

test('a verified receipt opens paid files', async () => {
  const user = await server.createUser();
  await submitReceipt(user, createReceipt());

  expect((await user.request('GET', '/pack/files/topics/stretching.json')).body.id).toBe(
    'stretching',
  );
});

test('a path outside the manifest gets 404', async () => {
  const user = await server.createUser();

  expect((await user.request('GET', '/pack/files/..%2F..%2F..%2Fpackage.json')).status).toBe(404);
});

test('a profile update cannot set isPro', async () => {
  const user = await server.createUser();

  expect((await user.request('PATCH', '/profile', { isPro: true })).body.isPro).toBe(false);
});

test('an unverified receipt is refused', async () => {
  expect((await submitReceipt(await server.createUser(), 'forged')).body.code).toBe(
    'invalid_receipt',
  );
});

test('an expired receipt does not set isPro', async () => {
  const { body } = await submitReceipt(await server.createUser(), createReceipt(Date.now() - 1000));

  expect(body.isPro).toBe(false);
});

test('a receipt cannot be used by a second account', async () => {
  const receipt = createReceipt();
  await submitReceipt(await server.createUser(), receipt);

  expect((await submitReceipt(await server.createUser(), receipt)).body.code).toBe(
    'receipt_in_use',
  );
});

test('a server without a receipt verifier refuses every receipt', async () => {
  const user = await serverWithoutReceipts.createUser();

  expect((await submitReceipt(user, createReceipt())).body.code).toBe('invalid_receipt');
});

test('receipt verification is rate limited', async () => {
  const user = await server.createUser();
  await exhaustRateLimit(server, RECEIPT_RATE_LIMIT, user.id);

  expect((await submitReceipt(user, createReceipt())).status).toBe(429);
});
