import { AUDIO_TOO_LARGE_MESSAGE, MAX_AUDIO_BYTES } from '@plinth/domain/records/audio';
import { MAX_NOTES_LENGTH } from '@plinth/domain/records/fields';
import { expect, test } from 'vitest';
import { runInTransaction } from '../../../server/src/database/pool';
import { updateRecord } from '../../../server/src/records/apply-operation';
import { startFileServer } from '../../support/file-server';
import { createAudioBytes, syncInOrder } from '../../support/record-device';
import { createSyncedAccount } from './support';

const server = await startFileServer();

test('edits of different fields on two devices are both kept', async () => {
  const { phone, tablet, patient } = await createSyncedAccount(server);
  await phone.records.updateRecord(patient, { pain: 7 });
  await tablet.records.updateRecord(patient, { onset: 'May' });

  await syncInOrder(phone, tablet, phone);

  expect(await phone.records.listPatients()).toMatchObject([
    { fields: { pain: 7, onset: 'May' }, conflicts: [] },
  ]);
});

test('edits of one field on two devices are both kept', async () => {
  const { phone, tablet, patient } = await createSyncedAccount(server);
  await phone.records.updateRecord(patient, { onset: 'April' });
  await tablet.records.updateRecord(patient, { onset: 'May' });

  await syncInOrder(phone, tablet, phone);

  expect(await phone.records.listPatients()).toMatchObject([
    { fields: { onset: 'May' }, conflicts: [{ field: 'onset', value: 'April' }] },
  ]);
});

test('a conflict resolved on one device disappears from the other', async () => {
  const { phone, tablet, patient } = await createSyncedAccount(server);
  await phone.records.updateRecord(patient, { onset: 'April' });
  await tablet.records.updateRecord(patient, { onset: 'May' });
  await syncInOrder(phone, tablet, phone);
  const [conflictedPatient] = await phone.records.listPatients();

  await phone.records.resolveConflict(conflictedPatient, conflictedPatient.conflicts[0], 'April');
  await syncInOrder(phone, tablet);

  expect(await tablet.records.listPatients()).toMatchObject([
    { fields: { onset: 'April' }, conflicts: [] },
  ]);
});

test('red flags added on two devices are all kept', async () => {
  const { phone, tablet, patient, fetchPatient } = await createSyncedAccount(server);
  await phone.records.updateRecord(patient, { redFlags: ['Night pain', 'Fever'] });
  await tablet.records.updateRecord(patient, { redFlags: ['Night pain', 'Weight loss'] });

  await syncInOrder(phone, tablet);

  expect((await fetchPatient()).history.redFlags).toEqual(['Night pain', 'Fever', 'Weight loss']);
});

test('a retry after a lost reply does not undo a later edit', async () => {
  const { phone, tablet, patient, fetchPatient } = await createSyncedAccount(server);
  const editedPatient = await phone.records.updateRecord(patient, { onset: 'April' });
  phone.setFault('drop-reply');
  await expect(phone.records.sync()).rejects.toThrow('offline');
  await tablet.records.updateRecord(editedPatient, { onset: 'May' });

  phone.setFault('none');
  await syncInOrder(tablet, phone);

  expect(await fetchPatient()).toMatchObject({ history: { onset: 'May' }, conflicts: [] });
});

test('typing offline keeps one queue entry', async () => {
  const { phone, session } = await createSyncedAccount(server);

  let snapshot = session;
  for (const notes of ['B', 'Be', 'Better'])
    snapshot = await phone.records.updateRecord(snapshot, { notes });

  expect(phone.listQueue()).toMatchObject([
    { operation: { base: { notes: 'First visit' }, fields: { notes: 'Better' } } },
  ]);
});

test('a refused write stays queued with its text and does not block the next write', async () => {
  const { phone, tablet, patient, session, fetchPatient } = await createSyncedAccount(server);
  await tablet.records.deleteRecord(session);
  tablet.relaunch();
  await phone.records.updateRecord(session, { notes: 'Late addition' });
  await phone.addSession(patient.id, 'Second visit');

  await syncInOrder(tablet, phone);

  expect(phone.listQueue()).toMatchObject([
    {
      operation: { fields: { notes: 'Late addition' } },
      refusal: expect.stringContaining('deleted'),
    },
  ]);
  expect((await fetchPatient()).sessions).toMatchObject([{ notes: 'Second visit' }]);
});

test.each([
  ['one part', [MAX_AUDIO_BYTES]],
  ['two parts', [MAX_AUDIO_BYTES / 2, MAX_AUDIO_BYTES / 2]],
])('audio over 40 MB in %s is refused with the limit', async (_name, partSizes) => {
  const { phone, session } = await createSyncedAccount(server);
  for (const size of partSizes)
    await phone.records.addAudioPart(session, createAudioBytes(Buffer.alloc(size)), 1000);

  await phone.records.sync();

  expect(phone.listQueue()).toMatchObject([{ refusal: AUDIO_TOO_LARGE_MESSAGE }]);
});

test('a second device downloads the recorded bytes', async () => {
  const { tablet, audioPart } = await createSyncedAccount(server);

  expect(await tablet.records.loadAudio(audioPart)).toEqual(createAudioBytes());
});

test('a stale device does not bring a deleted patient back', async () => {
  const { user, phone, tablet, patient, session } = await createSyncedAccount(server);
  await tablet.records.updateRecord(patient, { pain: 3 });
  await tablet.addSession(patient.id, 'Second visit');
  await tablet.records.addAudioPart(session, createAudioBytes(), 1000);
  await phone.records.deleteRecord(patient);
  phone.relaunch();

  await syncInOrder(phone, tablet);

  expect((await user.request('GET', '/patients')).body.patients).toEqual([]);
  expect(await tablet.records.listPatients()).toEqual([]);
  expect(tablet.listQueue()).toEqual([]);
});

test('a delete is not sent while it can be undone', async () => {
  const { phone, patient, fetchPatient } = await createSyncedAccount(server);
  const undoDelete = await phone.records.deleteRecord(patient);

  await phone.records.sync();
  await undoDelete();
  await phone.records.sync();

  expect((await fetchPatient()).sessions).toHaveLength(1);
});

test('a 401 keeps the write for the next sign-in', async () => {
  const { user, phone, patient, fetchPatient } = await createSyncedAccount(server);
  await phone.records.updateRecord(patient, { pain: 4 });
  phone.token = 'expired';
  await expect(phone.records.sync()).rejects.toMatchObject({ code: 'unauthorized' });

  phone.token = user.token;
  phone.relaunch();
  await phone.records.sync();

  expect((await fetchPatient()).history.pain).toBe(4);
});

test('a backlog larger than one request and one page arrives whole', async () => {
  const { phone, tablet, patient } = await createSyncedAccount(server);
  for (let index = 0; index < 40; index += 1)
    await phone.addSession(patient.id, '痛'.repeat(MAX_NOTES_LENGTH));

  await syncInOrder(phone, tablet);

  expect((await tablet.records.getChart(patient.id)).sessions).toHaveLength(41);
});

test('a transcript written by the server reaches a device that edited the notes meanwhile', async () => {
  const { user, phone, patient, session } = await createSyncedAccount(server);
  const values = {
    transcript: 'My knee hurts',
    summary: 'Knee pain',
    summaryStatus: 'done',
  } as const;
  await phone.records.updateRecord(session, { notes: 'Edited' });

  await runInTransaction(server.database, (transaction) =>
    updateRecord(transaction, user.id, session, values),
  );
  await phone.records.sync();

  expect((await phone.records.getChart(patient.id)).sessions).toMatchObject([
    { fields: { ...values, notes: 'Edited' }, conflicts: [] },
  ]);
});
