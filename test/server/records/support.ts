import { randomUUID } from 'node:crypto';
import { createAudioBytes, createRecordDevice, syncInOrder } from '../../support/record-device';
import type { TestServer } from '../../support/test-server';

export const PRESCRIPTION = {
  exerciseId: 'bridge',
  exerciseName: 'Bridge',
  sets: 3,
  reps: 10,
  holdSec: null,
  note: '',
};

export const SCALE_RESULT = {
  scaleId: 'test-scale',
  scaleName: 'Test scale',
  date: '2027-01-08T10:00:00.000Z',
  side: 'left' as const,
  answers: [2, 1, 3],
  total: 6,
  totalLabel: '6',
  minTotal: 0,
  maxTotal: 9,
  band: 'Moderate',
  alerts: [],
};

/** Creates a user with two synced devices and one record of every kind. */
export async function createSyncedAccount(server: TestServer) {
  const user = await server.createUser();
  const phone = createRecordDevice(server, user.token);
  const tablet = createRecordDevice(server, user.token);

  const patient = await phone.addPatient({ complaint: 'Knee pain', redFlags: ['Night pain'] });
  const patientId = patient.id;
  const session = await phone.addSession(patientId, 'First visit');
  const audioPart = await phone.records.addAudioPart(session, createAudioBytes(), 4000);
  const prescription = await phone.records.createRecord(
    { kind: 'prescription', patientId },
    PRESCRIPTION,
  );
  const scaleResult = await phone.records.createRecord(
    { kind: 'scaleResult', patientId },
    SCALE_RESULT,
  );
  await syncInOrder(phone, tablet);

  const fetchPatient = async () => (await user.request('GET', `/patients/${patientId}`)).body;
  return {
    user,
    phone,
    tablet,
    patient,
    session,
    audioPart,
    prescription,
    scaleResult,
    fetchPatient,
  };
}

export async function postAudio(
  server: TestServer,
  token: string,
  sessionId: string,
  bytes: Uint8Array,
) {
  const response = await server.fastify.inject({
    method: 'POST',
    url: `/sessions/${sessionId}/audio`,
    query: { partId: randomUUID(), durationMs: '1000', createdAt: new Date().toISOString() },
    headers: { authorization: `Bearer ${token}`, 'content-type': 'audio/mp4' },
    payload: Buffer.from(bytes),
  });
  return { status: response.statusCode, body: response.json() };
}
