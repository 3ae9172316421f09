import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Sharing } from './types';

// The cache directory is excluded from backups.
const getShareDirectory = () => new Directory(Paths.cache, 'outgoing');

export const phoneSharing: Sharing = {
  async shareJson(fileName, json) {
    const file = new File(getShareDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(json);
    // The file must outlive this call: on Android the receiving app can read it later.
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async removeSharedFiles() {
    const directory = getShareDirectory();
    if (directory.exists) directory.delete();
  },
};
