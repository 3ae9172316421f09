import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { SHARING_DIRECTORY } from './phone-temporary-files';
import type { Sharing } from './types';

export const phoneSharing: Sharing = {
  async shareJson(fileName, json) {
    const file = new File(Paths.cache, SHARING_DIRECTORY, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(json);
    // The file must outlive this call: on Android the receiving app can read it later.
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
