import { BLANK_PATIENT } from '@plinth/domain/records/fields';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteAccount, exportAccountData } from '../account-data';
import { createSignedInDevice } from './signed-in-device';

const PATIENT = { ...BLANK_PATIENT, name: 'Unsent patient' };

test('the export includes a patient that the server has not received', async () => {
  const { services, account } = await createSignedInDevice({ 'POST /account/export': {} });
  await account.records.createPatient(PATIENT);

  await exportAccountData(account, 'password');

  const [, json] = services.sharing.shareJson.mock.calls[0];
  expect(JSON.parse(json).device.unsentRecordWrites).toMatchObject([
    { operation: { fields: PATIENT } },
  ]);
});

test("deletion keeps another account's data on the device", async () => {
  const { account, session } = await createSignedInDevice({ 'POST /account/delete': '' });
  await AsyncStorage.setItem('accounts/test-user-2/reading', '{}');

  await deleteAccount(account, session, 'password');

  const accountKeys = (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith('accounts/'),
  );
  expect(accountKeys).toEqual(['accounts/test-user-2/reading']);
});

test('a deletion that does not reach the server removes nothing', async () => {
  const { account, session } = await createSignedInDevice();
  await account.records.createPatient(PATIENT);

  await expect(deleteAccount(account, session, 'password')).rejects.toMatchObject({
    code: 'offline',
  });

  expect(await account.records.listPatients()).toHaveLength(1);
});
