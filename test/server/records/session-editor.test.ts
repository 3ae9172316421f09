import { randomUUID } from 'node:crypto';
import { MAX_NOTES_LENGTH } from '@plinth/domain/records/fields';
import { expect, test } from 'vitest';
import { createSessionEditor } from '@/lib/records/session-editor';
import { startFileServer } from '../../support/file-server';
import { syncInOrder } from '../../support/record-device';
import { createSyncedAccount } from './support';

const server = await startFileServer();

/** Opens a session on the phone, and then delivers the tablet's edit of its notes. */
async function openEditorBeforeRemoteEdit() {
  const { phone, tablet, patient, session, fetchPatient } = await createSyncedAccount(server);
  const editor = createSessionEditor({
    records: phone.records,
    patientId: patient.id,
    sessionId: session.id,
    storedSession: session,
  });
  const remoteSession = await tablet.records.updateRecord(session, { notes: 'Tablet' });
  await syncInOrder(tablet, phone);

  async function saveAndFetchSessions() {
    await editor.saveEdits();
    await phone.records.sync();
    return (await fetchPatient()).sessions;
  }
  return { editor, session, remoteSession, saveAndFetchSessions };
}

test("continuing another device's visible text is not a conflict", async () => {
  const { editor, remoteSession, saveAndFetchSessions } = await openEditorBeforeRemoteEdit();

  editor.setValues({ notes: 'Tablet and phone' }, remoteSession.fields);

  expect(await saveAndFetchSessions()).toMatchObject([
    { notes: 'Tablet and phone', conflicts: [] },
  ]);
});

test('text that arrived unseen while the user typed is kept as a conflict', async () => {
  const { editor, session, saveAndFetchSessions } = await openEditorBeforeRemoteEdit();

  editor.setValues({ notes: 'Phone' }, session.fields);

  expect(await saveAndFetchSessions()).toMatchObject([
    { notes: 'Phone', conflicts: [{ value: 'Tablet' }] },
  ]);
});

test('a first note and a first audio part saved together create one session', async () => {
  const { phone, patient } = await createSyncedAccount(server);
  const editor = createSessionEditor({
    records: phone.records,
    patientId: patient.id,
    sessionId: randomUUID(),
    storedSession: undefined,
  });
  editor.setValues({ notes: 'Second visit' }, editor.blankFields);

  await Promise.all([editor.saveEdits(), editor.ensureSession()]);

  expect(phone.listQueue()).toMatchObject([
    { operation: { type: 'create', fields: { notes: 'Second visit' } } },
  ]);
});

test('notes over the length limit do not prevent creating the session for its audio', async () => {
  const { phone, patient } = await createSyncedAccount(server);
  const sessionId = randomUUID();
  const editor = createSessionEditor({
    records: phone.records,
    patientId: patient.id,
    sessionId,
    storedSession: undefined,
  });
  editor.setValues({ notes: 'x'.repeat(MAX_NOTES_LENGTH + 1) }, editor.blankFields);

  await expect(editor.ensureSession()).resolves.toMatchObject({ id: sessionId });
});
