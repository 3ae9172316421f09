import type { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { ApiClient } from '../api/client';
import type { Services } from '../services/types';
import { getAccountPrefix } from '../stores/persisted-store';
import { aesCipher } from './aes-cipher';
import { createRecordStore } from './engine/record-store';

export const PATIENT_LIST_KEY = ['records', 'patients'];
export const CHART_KEY = ['records', 'chart'];

export function getRecordsDirectory(accountId: string): string {
  return `${getAccountPrefix(accountId)}/records`;
}

/** Connects the record store to one account's files, key, API client and queries. */
export function createAccountRecords(
  accountId: string,
  services: Services,
  api: ApiClient,
  queryClient: QueryClient,
) {
  async function reloadQueries(queryKey: string[]): Promise<void> {
    // Invalidation alone does not restart a query's first read, which may predate the change.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }

  return createRecordStore({
    api,
    files: services.files,
    secrets: services.secrets,
    cipher: aesCipher,
    directory: getRecordsDirectory(accountId),
    keyName: `records-key-${accountId}`,
    generateId: randomUUID,
    onRecordsChanged(keys) {
      void reloadQueries(CHART_KEY);
      if (keys.some((key) => key.kind === 'patient')) void reloadQueries(PATIENT_LIST_KEY);
    },
  });
}
