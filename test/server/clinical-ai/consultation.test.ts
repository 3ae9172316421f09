import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { AI_RATE_LIMIT } from '../../../server/src/ai/rate-limit';
import { MAX_SAVED_COUNT } from '../../../server/src/consultation/queries';
import { startFileServer } from '../../support/file-server';

const server = await startFileServer();
const findings = '45M outer elbow pain on gripping for 6/52';

const sendConsult = (user, text = findings) =>
  user.request('POST', '/ai/consult', { findings: text });
const listSaved = async (user) => (await user.request('GET', '/consultations')).body.consultations;

async function saveConsultation(user, id = randomUUID()) {
  const { body: result } = await sendConsult(user);
  return {
    id,
    result,
    response: await user.request('PUT', `/consultations/${id}`, { findings, result }),
  };
}

describe('POST /ai/consult', () => {
  test('labels the answer as educational and from the library', async () => {
    const { body } = await sendConsult(await server.createUser());
    expect(body).toMatchObject({
      notice: 'Educational support, not a diagnosis',
      source: 'library',
    });
  });

  test('stores nothing', async () => {
    const user = await server.createUser();
    await sendConsult(user);
    expect(await listSaved(user)).toEqual([]);
  });

  test.each([
    ['blank findings', '  ', 'Describe the findings'],
    ['findings over the limit', 'a'.repeat(4001), '4000 characters'],
  ])('refuses %s', async (_title, text, expectedMessage) => {
    const { status, body } = await sendConsult(await server.createUser(), text);
    expect([status, body.message]).toEqual([400, expect.stringContaining(expectedMessage)]);
  });

  test('limits the rate of one user only', async () => {
    const user = await server.createUser();
    for (let count = 0; count < AI_RATE_LIMIT.maxCount; count += 1) await sendConsult(user);

    expect((await sendConsult(user)).body.code).toBe('rate_limited');
    expect((await sendConsult(await server.createUser())).status).toBe(200);
  });
});

describe('saved consultations', () => {
  test('stores one copy when a save is retried', async () => {
    const user = await server.createUser();
    const { id, result } = await saveConsultation(user);
    await saveConsultation(user, id);
    expect(await listSaved(user)).toEqual([
      { id, findings, result, createdAt: expect.any(String) },
    ]);
  });

  test('deletes a consultation', async () => {
    const user = await server.createUser();
    const { id } = await saveConsultation(user);
    await user.request('DELETE', `/consultations/${id}`);
    expect(await listSaved(user)).toEqual([]);
  });

  test('does not list the consultations of another user', async () => {
    await saveConsultation(await server.createUser());
    expect(await listSaved(await server.createUser())).toEqual([]);
  });

  test('does not delete the consultation of another user', async () => {
    const owner = await server.createUser();
    const { id } = await saveConsultation(owner);
    await (await server.createUser()).request('DELETE', `/consultations/${id}`);
    expect(await listSaved(owner)).toHaveLength(1);
  });

  test('refuses a save beyond the limit', async () => {
    const user = await server.createUser();
    await server.database.query(
      `INSERT INTO consultations (user_id, id, findings, result)
       SELECT $1, gen_random_uuid(), '', '{}' FROM generate_series(1, $2)`,
      [user.id, MAX_SAVED_COUNT],
    );
    expect((await saveConsultation(user)).response.body.code).toBe('too_many_consultations');
  });
});
