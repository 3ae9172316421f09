import type { TemporaryFiles } from '@/lib/services/types';

/** A browser records to `blob:` URLs, which do not outlive the page. */
export const browserTemporaryFiles: TemporaryFiles = {
  readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  remove: async (uri) => URL.revokeObjectURL(uri),
  removeAll: async () => {},
};
