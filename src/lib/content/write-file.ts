import { SAVE_FAILED_MESSAGE } from '@/constants/messages';
import { AppError } from '../api/errors';
import type { Files } from '../services/types';

/** `files.write`, with a failure reported as a full disk. */
export function writeFile(
  files: Files,
  path: string,
  content: string | Uint8Array<ArrayBuffer>,
): Promise<void> {
  return files.write(path, content).catch(() => {
    throw new AppError('storage_full', SAVE_FAILED_MESSAGE);
  });
}
