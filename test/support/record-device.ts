import { randomUUID } from 'node:crypto';
import { BLANK_PATIENT, createBlankSession } from '@plinth/domain/records/fields';
import { mapValues } from 'es-toolkit/object';
import { OFFLINE_MESSAGE } from '../../src/constants/messages';
import { createApiClient } from '../../src/lib/api/client';
import { AppError } from '../../src/lib/api/errors';
import { createRecordStore, type RecordStore } from '../../src/lib/records/engine/record-store';
import { createInMemoryFiles, createInMemorySecrets } from '../native/support/in-memory-services';
import { nodeCipher } from './node-cipher';

export const RECORDS_DIRECTORY = 'records';
export const KEY_NAME = 'records-key';

export type NetworkFault = 'none' | 'drop-request' | 'drop-reply';

/** Returns bytes that start like an m4a file and continue with `content`. */
export function createAudioBytes(content: string | Buffer = 'speech') {
  return new Uint8Array(Buffer.concat([Buffer.from('\0\0\0\x18ftypM4A '), Buffer.from(content)]));
}

/** A phone that runs the app's record store against a real server. Its files survive a relaunch. */
export function createRecordDevice(
  server: { url: string },
  token: string,
  files = createInMemoryFiles(),
) {
  let currentProcess = { remainingFileCalls: Infinity };

  const device = {
    files,
    token,
    secrets: createInMemorySecrets(),
    records: null as RecordStore,
    /** Every path that the store has written. */
    writtenPaths: new Set<string>(),
    /** Called once per request. */
    selectFault: (): NetworkFault => 'none',
    setFault(fault: NetworkFault) {
      device.selectFault = () => fault;
    },
    /** Kills the process once it has made `callCount` more file calls. */
    killAfterFileCalls(callCount: number) {
      currentProcess.remainingFileCalls = callCount;
    },
    relaunch() {
      currentProcess.remainingFileCalls = 0;
      currentProcess = { remainingFileCalls: Infinity };
      device.records = createProcessStore(currentProcess);
    },
    addPatient: (fields = {}) =>
      device.records.createPatient({ ...BLANK_PATIENT, name: 'Test Patient', ...fields }),
    addSession: (patientId: string, notes: string) =>
      device.records.createRecord(
        { kind: 'session', patientId },
        { ...createBlankSession(), notes },
      ),
    listQueue: () => device.records.status.getState().entries,
  };

  async function sendRequest(config) {
    const fault = device.selectFault();
    if (fault === 'drop-request') throw new AppError('offline', OFFLINE_MESSAGE);
    const api = createApiClient(server.url, { token: device.token, onUnauthorized() {} });
    const body = await api.request(config);
    if (fault === 'drop-reply') throw new AppError('offline', OFFLINE_MESSAGE);
    return body;
  }

  function createProcessStore(process: typeof currentProcess) {
    const processFiles = mapValues(files, (method, methodName) => async (path, ...args) => {
      if (process.remainingFileCalls === 0) throw new Error('The process was killed');
      process.remainingFileCalls -= 1;
      if (methodName === 'write') device.writtenPaths.add(path);
      return files[methodName](path, ...args);
    });
    return createRecordStore({
      api: { request: sendRequest },
      files: processFiles,
      secrets: device.secrets,
      cipher: nodeCipher,
      directory: RECORDS_DIRECTORY,
      keyName: KEY_NAME,
      generateId: randomUUID,
      onRecordsChanged() {},
    });
  }

  device.relaunch();
  return device;
}

export type RecordDevice = ReturnType<typeof createRecordDevice>;

export async function syncInOrder(...devices: RecordDevice[]) {
  for (const device of devices) await device.records.sync();
}
