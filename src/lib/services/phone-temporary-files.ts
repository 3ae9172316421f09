import { Directory, File, Paths } from 'expo-file-system';
import type { TemporaryFiles } from './types';

export const SHARING_DIRECTORY = 'Sharing';
/** The first three are those of expo-audio on iOS and on Android, and of expo-print. */
const CACHE_DIRECTORIES = ['ExpoAudio', 'Audio', 'Print', SHARING_DIRECTORY];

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
