import { SAVE_FAILED_MESSAGE } from '@/constants/messages';
import { AppError } from '../../api/errors';
import type { Files } from '../../services/types';

/** The first byte of every file. The sealed content follows it. */
const FORMAT_VERSION = 1;

export type Bytes = Uint8Array<ArrayBuffer>;

/** Authenticated encryption. `open` rejects unless `key` and `context` are those of `seal`. */
export interface Cipher {
  generateKey(): Promise<string>;
  seal(plaintext: Bytes, key: string, context: string): Promise<Bytes>;
  open(sealed: Bytes, key: string, context: string): Promise<Bytes>;
}

/** Returned for a file that is corrupt or was sealed under another key. */
export const UNREADABLE = Symbol('unreadable');
type ReadResult<Value> = Promise<Value | null | typeof UNREADABLE>;

interface SealedFilesOptions {
  files: Files;
  cipher: Cipher;
  key: string;
  directory: string;
  /** Once it returns true, every write is rejected. */
  isErased(): boolean;
}

/** Encrypted files under `directory`. A read returns null for a missing file. */
export function createSealedFiles({ files, cipher, key, directory, isErased }: SealedFilesOptions) {
  const resolvePath = (path: string) => `${directory}/${path}`;

  async function readBytes(path: string): ReadResult<Bytes> {
    const content = await files.readBytes(resolvePath(path));
    if (!content) return null;
    if (content[0] !== FORMAT_VERSION) return UNREADABLE;
    try {
      return await cipher.open(content.slice(1), key, path);
    } catch {
      return UNREADABLE;
    }
  }

  async function writeBytes(path: string, plaintext: Bytes): Promise<void> {
    const sealed = await cipher.seal(plaintext, key, path);
    const content = new Uint8Array(1 + sealed.length);
    content[0] = FORMAT_VERSION;
    content.set(sealed, 1);
    if (isErased()) throw new Error(`Cannot write ${path}: the record store was erased`);
    await files.write(resolvePath(path), content).catch(() => {
      throw new AppError('storage_full', SAVE_FAILED_MESSAGE);
    });
  }

  return {
    readBytes,
    writeBytes,
    async readJson<Value>(path: string): ReadResult<Value> {
      const bytes = await readBytes(path);
      if (bytes === null || bytes === UNREADABLE) return bytes;
      return JSON.parse(new TextDecoder().decode(bytes));
    },
    writeJson: (path: string, value: unknown) =>
      writeBytes(path, new TextEncoder().encode(JSON.stringify(value))),
    list: (path: string) => files.list(resolvePath(path)),
    remove: (path: string) => files.remove(resolvePath(path)),
  };
}

export type SealedFiles = ReturnType<typeof createSealedFiles>;
