import { randomUUID } from 'node:crypto';
import { createBlankSession } from '@plinth/domain/records/fields';
import { expect } from 'vitest';
import { getDate } from '../../support/daily-case';
import { PASSWORD, type TestServer } from '../../support/test-server';

export const AUDIO_BODY = {
  headers: { 'content-type': 'audio/mp4' },
  payload: Buffer.from('\0\0\0\0ftyp'),
};

/** Creates a user who owns one of each resource. Returns the values of the input placeholders. */
export async function createAccountFixture(server: TestServer) {
  const user = await server.createUser({ isPro: true });
  const [patientId, sessionId, partId] = [randomUUID(), randomUUID(), randomUUID()];
  const createdAt = new Date().toISOString();

  await user.request('POST', '/patients', {
    id: patientId,
    name: 'Patient',
    complaint: 'Knee pain',
  });
  const fields = {
    ...createBlankSession(),
    notes: 'Knee pain on stairs.',
    pain: 5,
    isDraft: false,
  };
  await user.request('POST', '/patients/sync', {
    cursor: 0,
    operations: [{ type: 'create', kind: 'session', id: sessionId, patientId, fields, createdAt }],
  });
  const upload = await server.fastify.inject({
    method: 'POST',
    url: `/sessions/${sessionId}/audio`,
    query: { partId, durationMs: '1000', createdAt },
    headers: { authorization: `Bearer ${user.token}`, ...AUDIO_BODY.headers },
    payload: AUDIO_BODY.payload,
  });
  expect(upload.statusCode, upload.body).toBe(200);

  const scenarioId = (await user.request('GET', '/ai/scenarios')).body.scenarios[0].id;
  const simulatorSession = await user.request('POST', '/ai/simulator', { scenarioId });

  // Case Chat needs an answered case. Yesterday's is used, so today's can still be answered.
  const answeredDate = getDate(-1);
  const answer = await user.request('POST', '/case/answer', { date: answeredDate, chosenIndex: 0 });
  expect([simulatorSession.status, answer.status]).toEqual([200, 200]);

  return {
    token: user.token,
    email: user.email,
    password: PASSWORD,
    patientId,
    sessionId,
    partId,
    simulatorSessionId: simulatorSession.body.id,
    scenarioId,
    answeredDate,
  };
}
