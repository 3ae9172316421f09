import type { PackFile } from '@plinth/domain/pack/manifest';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { SAVE_FAILED_MESSAGE } from '@/constants/messages';
import type { ApiClient } from '../api/client';
import { AppError } from '../api/errors';
import type { Files } from '../services/types';

async function computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Stores pack files under their hash, so a new version never overwrites the one in use. */
export function createBlobStore(api: ApiClient, files: Files, directory: string) {
  const getPath = (file: PackFile) => `${directory}/${file.sha256}.${file.path.split('.').pop()}`;
  const has = (file: PackFile) => files.exists(getPath(file));

  async function download(file: PackFile): Promise<void> {
    if (await has(file)) return;
    const url = `/pack/files/${file.path}`;
    const bytes = new Uint8Array(await api.request<ArrayBuffer>({ url, responseType: 'arraybuffer' }));
    if ((await computeSha256(bytes)) !== file.sha256) {
      throw new AppError('hash_mismatch', 'The download arrived damaged. Try again.');
    }
    await files.write(getPath(file), bytes).catch(() => {
      throw new AppError('storage_full', SAVE_FAILED_MESSAGE);
    });
  }

  return { getPath, has, download, remove: (file: PackFile) => files.remove(getPath(file)) };
}
