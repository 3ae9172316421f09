import fc from 'fast-check';
import { buildDevServer } from '../../../dev/server/build-dev-server';
import {
  createAudioBytes,
  createRecordDevice,
  syncInOrder,
  type NetworkFault,
  type RecordDevice,
} from '../../support/record-device';
import type { TestServer } from '../../support/test-server';
import { PRESCRIPTION, SCALE_RESULT } from './support';

const NETWORK_FAULTS: NetworkFault[] = ['none', 'none', 'none', 'drop-request', 'drop-reply'];
const EXPECTED_SYNC_ERROR = /offline|process was killed/;

function createRandom(seed: number) {
  const values = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 20_000 });
  return {
    pickItem: <Item>(items: Item[]) => items[values.pop() % items.length],
    isChosen: (percent: number) => values.pop() % 100 < percent,
  };
}

/** A second API instance on the database of `server`. Each restart gives it a new `url`. */
function createRestartableApi(server: TestServer) {
  let fastify;
  const api = {
    url: '',
    async stop() {
      fastify?.server.closeAllConnections();
      await fastify?.close();
    },
    async restart() {
      await api.stop();
      fastify = await buildDevServer(server.databaseUrl, () => {});
      api.url = await fastify.listen({ host: '127.0.0.1', port: 0 });
    },
  };
  return api;
}

/** Makes `writeCount` seeded writes on two devices under faults, then lets both finish syncing. */
export async function runFaultSimulation(server: TestServer, seed: number, writeCount: number) {
  const { pickItem, isChosen } = createRandom(seed);
  const user = await server.createUser();
  const api = createRestartableApi(server);
  await api.restart();
  const devices = [createRecordDevice(api, user.token), createRecordDevice(api, user.token)];

  const faultCounts = { none: 0, 'drop-request': 0, 'drop-reply': 0, kill: 0, restart: 0 };
  /** The writes that a device reported as saved. */
  const log = { createdRecords: [], edits: [], redFlags: [], deletedPatientIds: new Set<string>() };

  /** Ids are random, so candidates are put in creation order to keep the run reproducible. */
  function pickRecord(records) {
    const getCreationIndex = ({ id }) => log.createdRecords.findIndex((record) => record.id === id);
    return pickItem(records.toSorted((a, b) => getCreationIndex(a) - getCreationIndex(b)));
  }

  async function editField({ records }: RecordDevice, record, field: string, value: string) {
    await records.updateRecord(record, { [field]: value });
    log.edits.push({
      id: record.id,
      patientId: record.patientId,
      field,
      value,
      replacedValue: record.fields[field],
    });
  }

  async function performWrite(device: RecordDevice, text: string) {
    const { records } = device;
    const logCreation = async (creation) => log.createdRecords.push({ ...(await creation), text });
    const patient = pickRecord(await records.listPatients());
    if (!patient || isChosen(3)) return logCreation(device.addPatient({ name: text }));
    const patientId = patient.id;
    const session = pickRecord((await records.getChart(patientId)).sessions);
    if (!session) return logCreation(device.addSession(patientId, text));

    if (isChosen(2)) {
      const undoDelete = await records.deleteRecord(patient);
      if (isChosen(60)) return undoDelete();
      log.deletedPatientIds.add(patientId);
      return device.relaunch();
    }
    const write = pickItem([
      () => logCreation(device.addSession(patientId, text)),
      () => logCreation(records.addAudioPart(session, createAudioBytes(text), 1000)),
      () =>
        logCreation(
          records.createRecord(
            { kind: 'prescription', patientId },
            { ...PRESCRIPTION, note: text },
          ),
        ),
      () =>
        logCreation(
          records.createRecord({ kind: 'scaleResult', patientId }, { ...SCALE_RESULT, band: text }),
        ),
      () => editField(device, session, 'notes', text),
      () => editField(device, patient, 'onset', text),
      () => editField(device, patient, 'chief', text),
      async () => {
        await records.updateRecord(patient, { redFlags: [...patient.fields.redFlags, text] });
        log.redFlags.push({ patientId, text });
      },
    ]);
    await write();
  }

  async function syncUnderFaults(device: RecordDevice) {
    const isKilled = isChosen(20);
    if (isKilled) device.killAfterFileCalls(pickItem([0, 1, 2, 3, 5, 8, 13, 21]));
    device.selectFault = () => {
      const fault = pickItem(NETWORK_FAULTS);
      faultCounts[fault] += 1;
      return fault;
    };
    await device.records.sync().catch((error) => {
      if (!EXPECTED_SYNC_ERROR.test(error.message) && !(isKilled && error.code === 'storage_full'))
        throw error;
    });
    device.setFault('none');
    if (isKilled) {
      faultCounts.kill += 1;
      device.relaunch();
    }
  }

  for (let index = 0; index < writeCount; index += 1) {
    await performWrite(pickItem(devices), `write ${index}`);
    if (isChosen(35)) await syncUnderFaults(pickItem(devices));
    if (isChosen(1)) {
      faultCounts.restart += 1;
      await api.restart();
    }
  }
  await syncInOrder(...devices, ...devices);
  await api.stop();
  return { user, devices, log, faultCounts };
}
