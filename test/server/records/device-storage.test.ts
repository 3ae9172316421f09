import { expect, onTestFinished, test, vi } from 'vitest';
import { SAVE_FAILED_MESSAGE } from '@/constants/messages';
import { UNDO_WINDOW_MS } from '@/lib/records/engine/soft-delete';
import { startFileServer } from '../../support/file-server';
import { nodeCipher } from '../../support/node-cipher';
import { KEY_NAME, RECORDS_DIRECTORY, type RecordDevice } from '../../support/record-device';
import { createSyncedAccount } from './support';

const server = await startFileServer();

/** Matches text from each record of `createSyncedAccount`, the unsent note and the form draft. */
const PRIVATE_TEXT = /Test Patient|First visit|speech|Bridge|Test scale|Unsent note|Form draft/;

async function readStoredFiles({ files, writtenPaths }: RecordDevice) {
  const storedFiles = await Promise.all(
    [...writtenPaths].map(async (path) => ({ path, bytes: await files.readBytes(path) })),
  );
  return storedFiles.filter(({ bytes }) => bytes !== null);
}

async function decryptStoredFiles(device: RecordDevice): Promise<string> {
  const key = await device.secrets.get(KEY_NAME);
  const plaintexts = await Promise.all(
    (await readStoredFiles(device)).map(({ path, bytes }) =>
      nodeCipher.open(bytes.slice(1), key, path.replace(`${RECORDS_DIRECTORY}/`, '')),
    ),
  );
  return Buffer.concat(plaintexts).toString();
}

async function createAccountWithUnsentNote() {
  const account = await createSyncedAccount(server);
  await account.phone.addSession(account.patient.id, 'Unsent note');
  await account.phone.records.writeFormDraft(
    { owner: account.prescription, formName: 'dose' },
    { note: 'Form draft' },
  );
  return account;
}

test('no stored file holds readable patient data', async () => {
  const { phone } = await createAccountWithUnsentNote();

  const storedFiles = await readStoredFiles(phone);

  expect(Buffer.concat(storedFiles.map(({ bytes }) => bytes)).toString()).not.toMatch(PRIVATE_TEXT);
  expect(await decryptStoredFiles(phone)).toMatch(PRIVATE_TEXT);
});

test('an offline delete purges the device when the undo window ends', async () => {
  const { phone, patient } = await createAccountWithUnsentNote();
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  onTestFinished(() => void vi.useRealTimers());

  await phone.records.deleteRecord(patient);
  await vi.advanceTimersByTimeAsync(UNDO_WINDOW_MS);

  expect(await decryptStoredFiles(phone)).not.toMatch(PRIVATE_TEXT);
});

test('a kill inside the undo window purges the device at the next launch', async () => {
  const { phone, patient } = await createAccountWithUnsentNote();
  await phone.records.deleteRecord(patient);

  phone.relaunch();

  expect(await phone.records.listPatients()).toEqual([]);
  expect(await decryptStoredFiles(phone)).not.toMatch(PRIVATE_TEXT);
});

test('audio that finishes downloading after its patient was deleted is not stored', async () => {
  const { tablet, patient, audioPart } = await createSyncedAccount(server);

  await Promise.all([tablet.records.loadAudio(audioPart), tablet.records.deleteRecord(patient)]);

  expect(await decryptStoredFiles(tablet)).not.toContain('speech');
});

test('after the key is lost, synced records return and unsent writes are reported', async () => {
  const { phone, patient } = await createAccountWithUnsentNote();
  await phone.secrets.remove(KEY_NAME);

  phone.relaunch();
  await phone.records.sync();

  expect((await phone.records.getChart(patient.id)).sessions).toMatchObject([
    { fields: { notes: 'First visit' } },
  ]);
  expect(phone.records.status.getState().unreadableNames).toHaveLength(1);
});

test('a keychain that is briefly unavailable loses nothing', async () => {
  const { phone, fetchPatient } = await createAccountWithUnsentNote();
  phone.relaunch();
  vi.spyOn(phone.secrets, 'get').mockRejectedValueOnce(new Error('Keychain is locked'));
  await expect(phone.records.sync()).rejects.toThrow('Keychain is locked');

  await phone.records.sync();

  expect((await fetchPatient()).sessions).toHaveLength(2);
});

test('a corrupt file is downloaded again', async () => {
  const { phone, patient } = await createSyncedAccount(server);
  await phone.files.write(`${RECORDS_DIRECTORY}/replica/charts/${patient.id}`, '\x01corrupt');
  await phone.records.getChart(patient.id);

  await phone.records.sync();

  expect((await phone.records.getChart(patient.id)).sessions).toHaveLength(1);
});

test('a write that the disk refuses is rejected and not shown as saved', async () => {
  const { phone, patient } = await createSyncedAccount(server);
  vi.spyOn(phone.files, 'write').mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(phone.addSession(patient.id, 'Second visit')).rejects.toThrow(SAVE_FAILED_MESSAGE);

  expect((await phone.records.getChart(patient.id)).sessions).toHaveLength(1);
});

test('erasing removes every file and the key, even during a sync', async () => {
  const { phone } = await createAccountWithUnsentNote();
  let erasure: Promise<void>;
  phone.selectFault = () => {
    erasure = phone.records.erase();
    return 'none';
  };

  await expect(phone.records.sync()).rejects.toThrow('erased');
  await erasure;

  expect(await readStoredFiles(phone)).toEqual([]);
  expect(await phone.secrets.get(KEY_NAME)).toBeNull();
});
