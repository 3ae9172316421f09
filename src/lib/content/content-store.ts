import type { Manifest, PackFile } from '@plinth/domain/pack/manifest';
import { CATALOGUE_PATH } from '@plinth/domain/pack/paths';
import { compact } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { ApiClient } from '../api/client';
import { AppError } from '../api/errors';
import type { Files } from '../services/types';
import { createBlobStore } from './blob-store';
import { createInstalledIndex } from './installed-index';
import { createManifestClient } from './manifest-client';

interface ContentStoreOptions {
  api: ApiClient;
  files: Files;
  directory: string;
  isPro(): boolean;
  /** Called with the pack paths that were added, replaced or removed, except by a read. */
  onFilesChanged(paths: Set<string>): void;
}

export interface SyncProgress {
  storedBytes: number;
  totalBytes: number;
}

interface SyncOptions {
  /** `installed` is the catalogue and the files that were read before. */
  scope: 'installed' | 'all';
  signal?: AbortSignal;
  onProgress?(progress: SyncProgress): void;
}

const sumBytes = (packFiles: PackFile[]) => sumBy(packFiles, (file) => file.sizeBytes);

/** The one loader of pack files: from the device when installed, otherwise from the server. */
export function createContentStore({
  api,
  files,
  directory,
  isPro,
  onFilesChanged,
}: ContentStoreOptions) {
  const blobs = createBlobStore(api, files, `${directory}/blobs`);
  const index = createInstalledIndex(files, `${directory}/index.json`);
  const { fetchManifest, runWithManifest } = createManifestClient(api);
  const isAccessible = (file: PackFile) => !file.paid || isPro();

  function assertAccessible(file: PackFile): void {
    if (!isAccessible(file)) throw new AppError('pro_required', 'This is part of Plinth Pro.');
  }

  async function installFile(path: string, manifest: Manifest): Promise<PackFile> {
    const file = manifest.files.find((candidate) => candidate.path === path);
    if (!file) throw new AppError('not_found', 'This is no longer in Plinth.');
    assertAccessible(file);
    if (!(await blobs.has(file))) await blobs.download(file);
    await index.update([file]);
    return file;
  }

  /** Returns the `Files` path of the pack file `path`, downloading it first if needed. */
  async function locateFile(path: string): Promise<string> {
    const installedFile = (await index.load()).get(path);
    if (installedFile && (await blobs.has(installedFile))) {
      assertAccessible(installedFile);
      return blobs.getPath(installedFile);
    }
    return blobs.getPath(await runWithManifest((manifest) => installFile(path, manifest)));
  }

  async function downloadMissingFiles(
    targetFiles: PackFile[],
    { signal, onProgress }: SyncOptions,
  ) {
    const missingFiles = await blobs.listMissing(targetFiles);
    const totalBytes = sumBytes(targetFiles);
    let storedBytes = totalBytes - sumBytes(missingFiles);

    function reportDownload(file: PackFile): void {
      storedBytes += file.sizeBytes;
      onProgress?.({ storedBytes, totalBytes });
    }

    onProgress?.({ storedBytes, totalBytes });
    await blobs.downloadAll(missingFiles, reportDownload, signal);
  }

  /** Runs `updateIndex`, then reports the paths whose installed hash it changed. */
  async function commitChanges(updateIndex: () => Promise<void>): Promise<void> {
    const before = await index.load();
    await updateIndex();
    const after = await index.load();
    const paths = [...before.keys(), ...after.keys()];
    onFilesChanged(
      new Set(paths.filter((path) => before.get(path)?.sha256 !== after.get(path)?.sha256)),
    );
  }

  /** Downloads every changed file before it replaces any, so old files serve until then. */
  async function installManifest(manifest: Manifest, options: SyncOptions): Promise<Manifest> {
    const installed = await index.load();
    const accessibleFiles = manifest.files.filter(isAccessible);
    const targetFiles = accessibleFiles.filter(
      (file) => options.scope === 'all' || installed.has(file.path) || file.path === CATALOGUE_PATH,
    );
    const targetPaths = new Set(targetFiles.map((file) => file.path));
    const removedFiles = [...installed.values()].filter((file) => !targetPaths.has(file.path));
    const changedFiles = targetFiles.filter(({ path, sha256, paid }) => {
      const installedFile = installed.get(path);
      return installedFile?.sha256 !== sha256 || installedFile.paid !== paid;
    });
    if (changedFiles.length + removedFiles.length === 0) return manifest;

    await downloadMissingFiles(targetFiles, options);
    await commitChanges(() => index.update(changedFiles, removedFiles));
    // Blobs of an unfinished download are not installed yet, and must stay for it to resume.
    await blobs.removeAllExcept(accessibleFiles);
    return manifest;
  }

  /** The lists need the catalogue offline. */
  async function removeAllExceptCatalogue(): Promise<void> {
    const retainedFiles = compact([(await index.load()).get(CATALOGUE_PATH)]);
    // In this order, a full disk is not written to and a crash leaves no entry without its blob.
    await index.clear();
    await blobs.removeAllExcept(retainedFiles);
    await index.update(retainedFiles);
  }

  return {
    fetchManifest,
    locateFile,
    /** Calls of `sync` and `clear` must not overlap. The offline pack serialises them. */
    async sync(options: SyncOptions): Promise<Manifest> {
      await fetchManifest();
      return runWithManifest((manifest) => installManifest(manifest, options));
    },
    clear: () => commitChanges(removeAllExceptCatalogue),
    async readJson<Value>(path: string): Promise<Value> {
      return JSON.parse((await files.readText(await locateFile(path))) ?? '');
    },
    async getUri(path: string): Promise<string> {
      return files.getUri(await locateFile(path));
    },
  };
}

export type ContentStore = ReturnType<typeof createContentStore>;
