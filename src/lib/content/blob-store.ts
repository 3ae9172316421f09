import type { PackFile } from '@plinth/domain/pack/manifest';
import { uniqBy } from 'es-toolkit/array';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import pLimit from 'p-limit';
import type { ApiClient } from '../api/client';
import { AppError } from '../api/errors';
import type { Files } from '../services/types';
import { writeFile } from './write-file';

const DOWNLOAD_CONCURRENCY = 6;

async function computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

const getBlobName = (file: PackFile) => `${file.sha256}.${file.path.split('.').pop()}`;

/** Stores pack files under their hash, so a new version never overwrites the one in use. */
export function createBlobStore(api: ApiClient, files: Files, directory: string) {
  const getPath = (file: PackFile) => `${directory}/${getBlobName(file)}`;
  const has = (file: PackFile) => files.exists(getPath(file));

  async function download(file: PackFile, signal?: AbortSignal): Promise<void> {
    const url = `/pack/files/${file.path}`;
    const bytes = new Uint8Array(
      await api.request<ArrayBuffer>({ url, signal, responseType: 'arraybuffer' }),
    );
    if ((await computeSha256(bytes)) !== file.sha256) {
      throw new AppError('hash_mismatch', 'The download arrived damaged. Try again.');
    }
    await writeFile(files, getPath(file), bytes);
  }

  /** Starts no download after the first failure, and settles only when none is in flight. */
  async function downloadAll(
    packFiles: PackFile[],
    onDownloaded: (file: PackFile) => void,
    signal?: AbortSignal,
  ) {
    const limit = pLimit(DOWNLOAD_CONCURRENCY);
    const errors: unknown[] = [];

    async function attemptDownload(file: PackFile): Promise<void> {
      if (errors.length > 0) return;
      try {
        await download(file, signal);
        onDownloaded(file);
      } catch (error) {
        errors.push(error);
      }
    }

    await Promise.all(packFiles.map((file) => limit(attemptDownload, file)));
    if (errors.length > 0) throw errors[0];
  }

  /** Returns one of `packFiles` for each blob that is not stored. */
  async function listMissing(packFiles: PackFile[]): Promise<PackFile[]> {
    const storedNames = new Set(await files.list(directory));
    return uniqBy(packFiles, getBlobName).filter((file) => !storedNames.has(getBlobName(file)));
  }

  async function removeAllExcept(retainedFiles: PackFile[]): Promise<void> {
    const retainedNames = new Set(retainedFiles.map(getBlobName));
    const orphanNames = (await files.list(directory)).filter((name) => !retainedNames.has(name));
    await Promise.all(orphanNames.map((name) => files.remove(`${directory}/${name}`)));
  }

  return { getPath, has, download, downloadAll, listMissing, removeAllExcept };
}
