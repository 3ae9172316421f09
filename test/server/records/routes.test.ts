import { randomUUID } from 'node:crypto';
import { AUDIO_TOO_LARGE_MESSAGE, MAX_AUDIO_BYTES } from '@plinth/domain/records/audio';
import { expect, test } from 'vitest';
import { UPLOAD_RATE_LIMIT } from '../../../server/src/records/audio-routes';
import { startFileServer } from '../../support/file-server';
import { exhaustRateLimit } from '../../support/rate-limits';
import { createAudioBytes } from '../../support/record-device';
import { createSyncedAccount, postAudio } from './support';

const server = await startFileServer();

const createPatientBody = (overrides = {}) => ({
  id: randomUUID(),
  name: 'Test Patient',
  birthYear: 1980,
  complaint: 'Knee pain',
  history: {
    chief: 'Ache',
    onset: 'May',
    pain: 7,
    aggravating: 'Stairs',
    relieving: 'Rest',
    redFlags: ['Fever'],
  },
  ...overrides,
});

test('a created patient is returned by both read routes', async () => {
  const user = await server.createUser();
  const body = createPatientBody();

  const created = await user.request('POST', '/patients', body);

  expect(created.body).toMatchObject(body);
  expect((await user.request('GET', '/patients')).body).toMatchObject({ patients: [body] });
  expect((await user.request('GET', `/patients/${body.id}`)).body).toMatchObject(body);
});

test('concurrent creates with one id store one patient', async () => {
  const user = await server.createUser();
  const body = createPatientBody();

  const responses = await Promise.all([1, 2, 3].map(() => user.request('POST', '/patients', body)));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect((await user.request('GET', '/patients')).body.patients).toHaveLength(1);
});

test('omitted pain is stored as not recorded', async () => {
  const user = await server.createUser();

  const { body } = await user.request('POST', '/patients', { id: randomUUID(), name: 'Al' });

  expect(body.history.pain).toBeNull();
});

test.each([
  [{ name: ' A ' }, 'at least 2 characters'],
  [{ name: 'a'.repeat(81) }, '80 characters or fewer'],
  [{ birthYear: 1899 }, 'from 1900 to this year'],
  [{ birthYear: new Date().getFullYear() + 1 }, 'from 1900 to this year'],
  [{ history: { pain: 11 } }, 'from 0 to 10'],
  [{ history: { pain: 2.5 } }, 'from 0 to 10'],
])('refuses %j', async (overrides, expectedMessage) => {
  const user = await server.createUser();

  const response = await user.request('POST', '/patients', createPatientBody(overrides));

  expect(response).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining(expectedMessage) },
  });
});

test('a patch changes only the fields that it names', async () => {
  const user = await server.createUser();
  const body = createPatientBody();
  await user.request('POST', '/patients', body);

  const response = await user.request('PATCH', `/patients/${body.id}`, { history: { pain: 0 } });

  expect(response.body).toMatchObject({ ...body, history: { ...body.history, pain: 0 } });
});

test('a delete leaves one empty tombstone and no audio', async () => {
  const { user, patient } = await createSyncedAccount(server);

  await user.request('DELETE', `/patients/${patient.id}`);

  const records = await server.database.query(
    'SELECT id, fields FROM patient_records WHERE user_id = $1',
    [user.id],
  );
  const audio = await server.database.query('SELECT FROM audio_contents WHERE user_id = $1', [
    user.id,
  ]);
  expect(records.rows).toEqual([{ id: patient.id, fields: {} }]);
  expect(audio.rowCount).toBe(0);
});

test('a deleted patient cannot be created again', async () => {
  const { user, patient } = await createSyncedAccount(server);
  await user.request('DELETE', `/patients/${patient.id}`);

  await user.request('POST', '/patients', createPatientBody({ id: patient.id }));

  expect((await user.request('GET', '/patients')).body.patients).toEqual([]);
});

test('an upload over 40 MB is refused with the limit', async () => {
  const { user, session } = await createSyncedAccount(server);

  const response = await postAudio(
    server,
    user.token,
    session.id,
    createAudioBytes(Buffer.alloc(MAX_AUDIO_BYTES)),
  );

  expect(response).toMatchObject({ status: 413, body: { message: AUDIO_TOO_LARGE_MESSAGE } });
});

test('an upload that is not audio is refused', async () => {
  const { user, session } = await createSyncedAccount(server);

  const response = await postAudio(server, user.token, session.id, Buffer.from('<html>'));

  expect(response).toMatchObject({ status: 415, body: { code: 'audio_unsupported' } });
});

test('uploads are rate limited', async () => {
  const user = await server.createUser();
  await exhaustRateLimit(server, UPLOAD_RATE_LIMIT, user.id);

  const response = await postAudio(server, user.token, randomUUID(), createAudioBytes());

  expect(response.status).toBe(429);
});
