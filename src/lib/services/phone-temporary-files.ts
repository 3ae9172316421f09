import { Directory, File, Paths } from 'expo-file-system';
import type { TemporaryFiles } from './types';

/** Where expo-audio records on iOS and on Android, and where expo-print writes a PDF. */
const CACHE_DIRECTORIES = ['ExpoAudio', 'Audio', 'Print'];

export const phoneTemporaryFiles: TemporaryFiles = {
  readBytes: (uri) => new File(uri).bytes(),
  async remove(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
  async removeAll() {
    for (const name of CACHE_DIRECTORIES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
