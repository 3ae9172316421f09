import { createHash, randomUUID } from 'node:crypto';
import { createInMemoryFiles } from '../../../../test/native/support/in-memory-services';
import { AppError } from '../../api/errors';
import { createContentStore } from '../content-store';
import { getPackState, openOfflinePack } from '../offline-pack';

const computeSha256 = (text: string) => createHash('sha256').update(text).digest('hex');

/** Serves each value as a JSON file. Paths that start with "paid" are paid. */
function createPackServer(initialValues: Record<string, string>) {
  let valuesByPath = initialValues;
  let version = 1;

  const server = {
    isOnline: true,
    requestedPaths: [] as string[],
    /** Awaited before each file response. Throw to fail it, or return a string to replace it. */
    interceptFile: (_path: string): unknown => undefined,
    publish(values: Record<string, string>) {
      valuesByPath = values;
      version += 1;
    },
  };

  function assertOnline() {
    if (!server.isOnline) throw new AppError('offline', 'offline');
  }

  const api = {
    async get(_url, { knownVersion }) {
      assertOnline();
      if (knownVersion === version) return '';
      const files = Object.entries(valuesByPath).map(([path, value]) => {
        const json = JSON.stringify(value);
        return {
          path,
          sha256: computeSha256(json),
          sizeBytes: json.length,
          paid: path.startsWith('paid'),
        };
      });
      const sizeBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
      return { formatVersion: 1, version, sizeBytes, files };
    },
    async request({ url, signal }) {
      assertOnline();
      if (signal?.aborted) throw new Error(`Request for ${url} was aborted`);
      const path = url.replace('/pack/files/', '');
      server.requestedPaths.push(path);
      const replacement = await server.interceptFile(path);
      if (!(path in valuesByPath)) throw new AppError('not_found', 'not found');
      return new Uint8Array(Buffer.from(JSON.stringify(replacement ?? valuesByPath[path]))).buffer;
    },
  };
  return { server, api };
}

/** A pack server and a device whose storage survives `launchApp`. */
export function createPackHarness(valuesByPath: Record<string, string>) {
  const { server, api } = createPackServer(valuesByPath);
  const storage = createInMemoryFiles();
  const directory = randomUUID();
  const device = {
    isPro: true,
    canWrite: (_path: string) => true,
    async listBlobValues(): Promise<string[]> {
      const names = await storage.list(`${directory}/blobs`);
      const texts = await Promise.all(
        names.map((name) => storage.readText(`${directory}/blobs/${name}`)),
      );
      return texts.map((text) => JSON.parse(text)).sort();
    },
  };
  const files = {
    ...storage,
    async write(path, content) {
      if (!device.canWrite(path)) throw new Error(`ENOSPC: cannot write ${path}`);
      await storage.write(path, content);
    },
  };

  async function launchApp() {
    const isPro = () => device.isPro;
    const onFilesChanged = jest.fn();
    const content = createContentStore({ api, files, directory, isPro, onFilesChanged });
    const pack = await openOfflinePack(directory, content, isPro);
    const getState = () => getPackState(pack.settings.getState(), pack.transfer.getState());
    return { content, pack, getState, onFilesChanged };
  }

  return { server, device, launchApp };
}
