import type { Sharing } from '@/lib/services/types';

/** Downloads the file, because a desktop browser has no share sheet. */
export const browserSharing: Sharing = {
  async shareJson(fileName, json) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    link.download = fileName;
    link.click();
  },
};
