import { randomUUID } from 'node:crypto';
import { buildUpdate } from '@plinth/domain/records/merge';
import { getRecordKey } from '@plinth/domain/records/record';
import { expect, test } from 'vitest';
import { startFileServer } from '../../support/file-server';
import { createAudioBytes } from '../../support/record-device';
import { createSyncedAccount, postAudio } from './support';

const server = await startFileServer();
const { patient, session, audioPart, prescription, scaleResult, fetchPatient } =
  await createSyncedAccount(server);
const originalPatient = await fetchPatient();
const patientPath = `/patients/${patient.id}`;

const sendOperations = (user, operations) =>
  user.request('POST', '/patients/sync', { cursor: 0, operations });

/** For each route, a request with the owner's ids and the response that another user gets. */
const CASES_BY_ROUTE = {
  'GET /patients': [(user) => user.request('GET', '/patients'), { body: { patients: [] } }],
  'POST /patients': [
    (user) => user.request('POST', '/patients', { id: patient.id, name: 'Other' }),
    { body: { name: 'Other', complaint: '' } },
  ],
  'GET /patients/{id}': [(user) => user.request('GET', patientPath), { status: 404 }],
  'PATCH /patients/{id}': [
    (user) => user.request('PATCH', patientPath, { name: 'Other' }),
    { status: 404 },
  ],
  'DELETE /patients/{id}': [(user) => user.request('DELETE', patientPath), { status: 404 }],
  'POST /patients/sync': [(user) => sendOperations(user, []), { body: { changes: [] } }],
  'POST /sessions/{id}/audio': [
    (user) => postAudio(server, user.token, session.id, createAudioBytes()),
    { status: 404 },
  ],
  'GET /sessions/{id}/audio/{partId}': [
    (user) => user.request('GET', `/sessions/${session.id}/audio/${audioPart.id}`),
    { status: 404 },
  ],
};

test('every record route has a case', async () => {
  const { body } = await server.request('GET', '/openapi.json');

  const routes = Object.entries(body.paths)
    .filter(([path]) => /^\/(patients|sessions)/.test(path))
    .flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
    );

  expect(routes.sort()).toEqual(Object.keys(CASES_BY_ROUTE).sort());
});

test.each(Object.entries(CASES_BY_ROUTE))(
  "%s neither reads nor changes another user's records",
  async (_route, [sendRequest, expectedResponse]) => {
    const response = await sendRequest(await server.createUser());

    expect(response).toMatchObject(expectedResponse);
    expect(await fetchPatient()).toEqual(originalPatient);
  },
);

test.each([
  buildUpdate(patient, { name: 'Other' }, randomUUID()),
  buildUpdate(session, { notes: 'Other' }, randomUUID()),
  buildUpdate(prescription, { sets: 1 }, randomUUID()),
  ...[session, prescription, scaleResult].map((record) => ({
    ...record,
    type: 'create',
    id: randomUUID(),
  })),
])("a sync cannot $type a $kind under another user's patient", async (operation) => {
  const response = await sendOperations(await server.createUser(), [operation]);

  expect(response.status).toBe(404);
  expect(await fetchPatient()).toEqual(originalPatient);
});

test.each([patient, session, audioPart, prescription, scaleResult])(
  "a sync cannot delete another user's $kind",
  async (record) => {
    await sendOperations(await server.createUser(), [{ ...getRecordKey(record), type: 'delete' }]);

    expect(await fetchPatient()).toEqual(originalPatient);
  },
);
