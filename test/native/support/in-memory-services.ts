import type { Files, Secrets, Services } from '@/lib/services/types';

export function createInMemoryFiles(): Files {
  const bytesByPath = new Map<string, Uint8Array>();
  const listDescendants = (directory) =>
    [...bytesByPath.keys()].filter((path) => path.startsWith(`${directory}/`));
  return {
    exists: async (path) => bytesByPath.has(path),
    readBytes: async (path) => bytesByPath.get(path) ?? null,
    readText: async (path) =>
      bytesByPath.has(path) ? Buffer.from(bytesByPath.get(path)).toString() : null,
    write: async (path, content) =>
      void bytesByPath.set(path, new Uint8Array(Buffer.from(content))),
    remove: async (path) =>
      [path, ...listDescendants(path)].forEach((key) => bytesByPath.delete(key)),
    list: async (directory) =>
      listDescendants(directory)
        .map((path) => path.slice(directory.length + 1))
        .filter((name) => !name.includes('/')),
    getUri: async (path) => `file:///${path}`,
  };
}

export function createInMemorySecrets(): Secrets {
  const valuesByKey = new Map<string, string>();
  return {
    get: async (key) => valuesByKey.get(key) ?? null,
    set: async (key, value) => void valuesByKey.set(key, value),
    remove: async (key) => void valuesByKey.delete(key),
  };
}

export function createInMemoryServices(): Services {
  return {
    apiUrl: 'http://localhost',
    secrets: createInMemorySecrets(),
    files: createInMemoryFiles(),
    backgroundSync: {
      defineTask: jest.fn(),
      schedule: jest.fn(async () => {}),
      cancel: jest.fn(async () => {}),
    },
    sharing: { shareJson: jest.fn(async () => {}) },
    temporaryFiles: {
      readBytes: async () => new Uint8Array(),
      remove: async () => {},
      removeAll: async () => {},
    },
    printer: { print: async () => {}, sharePdf: async () => {} },
  };
}
