import { manifestSchema, type Manifest, type PackFile } from '@plinth/domain/pack/manifest';
import { CATALOGUE_PATH } from '@plinth/domain/pack/paths';
import pLimit from 'p-limit';
import type { ApiClient } from '../api/client';
import { AppError, hasErrorCode } from '../api/errors';
import type { Files } from '../services/types';
import { createBlobStore } from './blob-store';
import { createInstalledIndex } from './installed-index';

const DOWNLOAD_CONCURRENCY = 6;

interface ContentStoreOptions {
  api: ApiClient;
  files: Files;
  directory: string;
  isPro(): boolean;
  /** Called with the pack paths that a sync replaced or removed. */
  onFilesChanged(paths: string[]): void;
}

/** The one loader of pack files: from the device when installed, otherwise from the server. */
export function createContentStore({ api, files, directory, isPro, onFilesChanged }: ContentStoreOptions) {
  const blobs = createBlobStore(api, files, `${directory}/blobs`);
  const index = createInstalledIndex(files, `${directory}/index.json`);
  const runExclusively = pLimit(1);
  let cachedManifest: Manifest | undefined;

  async function fetchManifest(): Promise<Manifest> {
    cachedManifest = manifestSchema.parse(await api.get('/pack/manifest'));
    return cachedManifest;
  }

  async function installFile(path: string, manifest: Manifest): Promise<PackFile> {
    const file = manifest.files.find((candidate) => candidate.path === path);
    if (!file) throw new AppError('not_found', 'This is no longer in Plinth.');
    await blobs.download(file);
    await index.update([file]);
    return file;
  }

  /** Returns the `Files` path of the pack file `path`, downloading it first if needed. */
  async function locateFile(path: string): Promise<string> {
    const installedFile = (await index.load()).get(path);
    if (installedFile?.paid && !isPro()) throw new AppError('pro_required', 'This is part of Plinth Pro.');
    if (installedFile && (await blobs.has(installedFile))) return blobs.getPath(installedFile);
    try {
      return blobs.getPath(await installFile(path, cachedManifest ?? (await fetchManifest())));
    } catch (error) {
      // Both codes occur when the server's pack is newer than `cachedManifest`.
      if (!hasErrorCode(error, 'hash_mismatch') && !hasErrorCode(error, 'not_found')) throw error;
      return blobs.getPath(await installFile(path, await fetchManifest()));
    }
  }

  /** Downloads every changed file before it replaces any, so old files serve until then. */
  async function syncInstalledFiles(): Promise<void> {
    const [manifest, installed] = await Promise.all([fetchManifest(), index.load()]);
    const accessibleFiles = manifest.files.filter((file) => !file.paid || isPro());
    const hashByPath = new Map(accessibleFiles.map((file) => [file.path, file.sha256]));
    const staleFiles = [...installed.values()].filter((file) => hashByPath.get(file.path) !== file.sha256);
    const newFiles = accessibleFiles
      .filter((file) => installed.has(file.path) || file.path === CATALOGUE_PATH)
      .filter((file) => installed.get(file.path)?.sha256 !== file.sha256);
    if (newFiles.length + staleFiles.length === 0) return;

    const limit = pLimit(DOWNLOAD_CONCURRENCY);
    await Promise.all(newFiles.map((file) => limit(blobs.download, file))).finally(limit.clearQueue);
    await index.update(newFiles, staleFiles);
    onFilesChanged(staleFiles.map((file) => file.path));

    const hashesInUse = new Set([...installed.values()].map((file) => file.sha256));
    await Promise.all(staleFiles.filter((file) => !hashesInUse.has(file.sha256)).map(blobs.remove));
  }

  return {
    sync: () => runExclusively(syncInstalledFiles),
    async readJson<Value>(path: string): Promise<Value> {
      return JSON.parse((await files.readText(await locateFile(path))) ?? '');
    },
    async getUri(path: string): Promise<string> {
      return files.getUri(await locateFile(path));
    },
    locateFile,
  };
}
