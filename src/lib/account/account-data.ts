import AsyncStorage from '@react-native-async-storage/async-storage';
import { lightFormat } from 'date-fns/lightFormat';
import { getAccountPrefix } from '../stores/persisted-store';
import type { Account } from './open-account';
import type { Session } from './session';

/** An account with years of patient records takes longer than the default timeout. */
const REQUEST_TIMEOUT_MS = 120_000;

function postWithPassword({ api }: Account, url: string, password: string): Promise<unknown> {
  return api.request({ method: 'POST', url, data: { password }, timeout: REQUEST_TIMEOUT_MS });
}

async function listStorageKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(`${prefix}/`));
}

/** Returns every persisted store of the account by name, so a new store needs no code here. */
async function readPersistedStores(account: Account): Promise<Record<string, unknown>> {
  const prefix = getAccountPrefix(account.id);
  const entries = await AsyncStorage.multiGet(await listStorageKeys(prefix));
  return Object.fromEntries(
    entries.map(([key, json]) => [key.slice(prefix.length + 1), JSON.parse(json ?? 'null')]),
  );
}

/** Opens the share sheet with one JSON file of the account's data on the server and the device. */
export async function exportAccountData(account: Account, password: string): Promise<void> {
  const exportedAt = new Date();
  const server = await postWithPassword(account, '/account/export', password);
  const device = {
    stores: await readPersistedStores(account),
    unsentRecordWrites: await account.records.listUnsentWrites(),
  };
  await account.services.sharing.shareJson(
    `plinth-export-${lightFormat(exportedAt, 'yyyy-MM-dd')}.json`,
    JSON.stringify({ formatVersion: 1, exportedAt, server, device }, null, 2),
  );
}

async function eraseDeviceData(account: Account): Promise<void> {
  const { files, temporaryFiles } = account.services;
  const prefix = getAccountPrefix(account.id);
  await account.records.erase();
  // A running download would otherwise recreate the directory.
  await account.offlinePack.pauseDownload();
  await AsyncStorage.multiRemove(await listStorageKeys(prefix));
  await files.remove(prefix);
  await temporaryFiles.removeAll();
}

/** Nothing is removed from the device unless the server has deleted the account. */
export async function deleteAccount(
  account: Account,
  session: Session,
  password: string,
): Promise<void> {
  await postWithPassword(account, '/account/delete', password);
  // Signing out first unmounts the screens that write to the account's stores.
  await session.signOut().finally(() => eraseDeviceData(account));
}
