import type { PackFile } from '@plinth/domain/pack/manifest';
import pLimit from 'p-limit';
import type { Files } from '../services/types';
import { writeFile } from './write-file';

interface StoredIndex {
  formatVersion: 1;
  files: PackFile[];
}

/** Records which version of each pack file is on the device. */
export function createInstalledIndex(files: Files, indexPath: string) {
  const runExclusively = pLimit(1);
  let filesByPath: ReadonlyMap<string, PackFile> | undefined;

  async function load(): Promise<ReadonlyMap<string, PackFile>> {
    if (filesByPath) return filesByPath;
    const json = await files.readText(indexPath);
    const storedFiles = json ? (JSON.parse(json) as StoredIndex).files : [];
    // `??=` keeps the map of a concurrent call that finished first.
    filesByPath ??= new Map(storedFiles.map((file) => [file.path, file]));
    return filesByPath;
  }

  /** Atomic: when the write fails, the index is unchanged on disk and in memory. */
  function update(addedFiles: PackFile[], removedFiles: PackFile[] = []): Promise<void> {
    return runExclusively(async () => {
      const updatedFiles = new Map(await load());
      for (const file of removedFiles) updatedFiles.delete(file.path);
      for (const file of addedFiles) updatedFiles.set(file.path, file);
      const storedIndex: StoredIndex = { formatVersion: 1, files: [...updatedFiles.values()] };
      await writeFile(files, indexPath, JSON.stringify(storedIndex));
      filesByPath = updatedFiles;
    });
  }

  function clear(): Promise<void> {
    return runExclusively(async () => {
      await files.remove(indexPath);
      filesByPath = new Map();
    });
  }

  return { load, update, clear };
}
