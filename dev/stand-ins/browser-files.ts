import { createStore, delMany, get, promisifyRequest, set } from 'idb-keyval';
import type { Files } from '@/lib/services/types';

const store = createStore('plinth', 'files');

function listKeys(query: IDBKeyRange): Promise<string[]> {
  return store('readonly', async (files) =>
    (await promisifyRequest(files.getAllKeys(query))).map(String),
  );
}

function listDescendants(directory: string): Promise<string[]> {
  return listKeys(IDBKeyRange.bound(`${directory}/`, `${directory}/\uffff`));
}

async function readBytes(path: string) {
  return (await get<Uint8Array<ArrayBuffer>>(path, store)) ?? null;
}

export const browserFiles: Files = {
  readBytes,
  async exists(path) {
    return (await listKeys(IDBKeyRange.only(path))).length > 0;
  },
  async readText(path) {
    const bytes = await readBytes(path);
    return bytes && new TextDecoder().decode(bytes);
  },
  write(path, content) {
    return set(
      path,
      typeof content === 'string' ? new TextEncoder().encode(content) : content,
      store,
    );
  },
  async remove(path) {
    await delMany([path, ...(await listDescendants(path))], store);
  },
  async list(directory) {
    const paths = await listDescendants(directory);
    return paths
      .map((path) => path.slice(directory.length + 1))
      .filter((name) => !name.includes('/'));
  },
  async getUri(path) {
    return URL.createObjectURL(new Blob([(await readBytes(path)) ?? '']));
  },
};
