import { Directory, File, Paths } from 'expo-file-system';
import type { Files } from './types';

// An overwriting move deletes its target first, so it is not atomic. A write therefore goes to
// `.partial`, is renamed to `.complete`, and only then replaces the target.
const PARTIAL_SUFFIX = '.partial';
const COMPLETE_SUFFIX = '.complete';

/** Returns the file at `path`, after finishing a replacement that is pending or was interrupted. */
function openFile(path: string): File {
  const file = new File(Paths.document, path);
  const completeFile = new File(Paths.document, path + COMPLETE_SUFFIX);
  if (completeFile.exists) completeFile.moveSync(file, { overwrite: true });
  return file;
}

export const phoneFiles: Files = {
  async exists(path) {
    return openFile(path).exists;
  },
  async readText(path) {
    const file = openFile(path);
    return file.exists ? file.text() : null;
  },
  async readBytes(path) {
    const file = openFile(path);
    return file.exists ? file.bytes() : null;
  },
  async write(path, content) {
    const partialFile = new File(Paths.document, path + PARTIAL_SUFFIX);
    partialFile.create({ intermediates: true, overwrite: true });
    partialFile.write(content);
    partialFile.moveSync(new File(Paths.document, path + COMPLETE_SUFFIX), { overwrite: true });
    openFile(path);
  },
  async remove(path) {
    const directory = new Directory(Paths.document, path);
    const target = directory.exists ? directory : openFile(path);
    if (target.exists) target.delete();
  },
  async list(path) {
    const directory = new Directory(Paths.document, path);
    const names = (directory.exists ? directory.list() : [])
      .filter((entry) => entry instanceof File && !entry.name.endsWith(PARTIAL_SUFFIX))
      .map((entry) => entry.name.replace(COMPLETE_SUFFIX, ''));
    return [...new Set(names)];
  },
  async getUri(path) {
    return openFile(path).uri;
  },
};
