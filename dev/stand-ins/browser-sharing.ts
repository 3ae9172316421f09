import type { Sharing } from '@/lib/services/types';

const objectUrls: string[] = [];

/** Downloads the file, because a desktop browser has no share sheet. */
export const browserSharing: Sharing = {
  async shareJson(fileName, json) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    objectUrls.push(link.href);
  },
  async removeSharedFiles() {
    for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
  },
};
