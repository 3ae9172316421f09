import type { PackFile } from '@plinth/domain/pack/manifest';
import type { Files } from '../services/types';

interface StoredIndex {
  formatVersion: 1;
  files: PackFile[];
}

/** Records which version of each pack file is on the device. */
export function createInstalledIndex(files: Files, indexPath: string) {
  let filesByPath: Map<string, PackFile> | undefined;

  /** Returns the live map: `update` mutates it. */
  async function load(): Promise<Map<string, PackFile>> {
    if (filesByPath) return filesByPath;
    const json = await files.readText(indexPath);
    const storedFiles = json ? (JSON.parse(json) as StoredIndex).files : [];
    // `??=` keeps the map of a concurrent call that finished first.
    filesByPath ??= new Map(storedFiles.map((file) => [file.path, file]));
    return filesByPath;
  }

  async function update(addedFiles: PackFile[], removedFiles: PackFile[] = []): Promise<void> {
    const installed = await load();
    for (const file of removedFiles) installed.delete(file.path);
    for (const file of addedFiles) installed.set(file.path, file);
    const storedIndex: StoredIndex = { formatVersion: 1, files: [...installed.values()] };
    await files.write(indexPath, JSON.stringify(storedIndex));
  }

  return { load, update };
}
