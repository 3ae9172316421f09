import { sortBy, uniq } from 'es-toolkit/array';
import { describe, expect, test } from 'vitest';
import { startFileServer } from '../../support/file-server';
import {
  createAudioBytes,
  createRecordDevice,
  type RecordDevice,
} from '../../support/record-device';
import { runFaultSimulation } from './fault-simulation';

const SEED = Number(process.env.FAULT_SEED ?? 7);

const server = await startFileServer();
const { user, devices, log, faultCounts } = await runFaultSimulation(server, SEED, 1000);

async function listAllRecords({ records }: RecordDevice) {
  const charts = await Promise.all(
    (await records.listPatients()).map(({ id }) => records.getChart(id)),
  );
  return sortBy(
    charts.flatMap((chart) => Object.values(chart).flat()),
    ['id'],
  );
}

// A device that took no part in the simulation holds exactly what the server holds.
const newDevice = createRecordDevice(server, user.token);
await newDevice.records.sync();
const serverRecords = await listAllRecords(newDevice);

const findServerRecord = (id: string) => serverRecords.find((record) => record.id === id);
const excludeDeleted = (writes) =>
  writes.filter(({ patientId }) => !log.deletedPatientIds.has(patientId));

/** Returns the field's current value and the values kept as its conflicts. */
function listKeptValues({ id, field }) {
  const { fields, conflicts } = findServerRecord(id);
  return [
    fields[field],
    ...conflicts.filter((conflict) => conflict.field === field).map(({ value }) => value),
  ];
}

describe(`1,000 writes on two devices under faults, seed ${SEED}`, () => {
  test('the run includes every fault, deletes and conflicts', () => {
    expect(Object.values(faultCounts)).not.toContain(0);
    expect(log.deletedPatientIds.size).toBeGreaterThan(0);
    expect(serverRecords.flatMap((record) => record.conflicts)).not.toEqual([]);
  });

  test('each undeleted record exists once, and no other record exists', () => {
    const expectedIds = excludeDeleted(log.createdRecords).map(({ id }) => id);

    expect(serverRecords.map(({ id }) => id)).toEqual(expectedIds.sort());
  });

  test('an edit is kept unless a user saw it and replaced it', () => {
    const replacedValues = new Set(log.edits.map((edit) => edit.replacedValue));
    const expectedEdits = excludeDeleted(log.edits).filter(
      ({ value }) => !replacedValues.has(value),
    );

    for (const edit of expectedEdits) expect(listKeptValues(edit)).toContain(edit.value);
  });

  test('no edit is kept twice', () => {
    for (const edit of excludeDeleted(log.edits))
      expect(listKeptValues(edit)).toEqual(uniq(listKeptValues(edit)));
  });

  test('each red flag is kept once', () => {
    const expectedFlags = excludeDeleted(log.redFlags).map(({ text }) => text);

    expect(serverRecords.flatMap(({ fields }) => fields.redFlags ?? []).sort()).toEqual(
      expectedFlags.sort(),
    );
  });

  test('each audio part has its recorded bytes', async () => {
    const parts = excludeDeleted(log.createdRecords).filter(({ kind }) => kind === 'audioPart');

    for (const part of parts)
      expect(await newDevice.records.loadAudio(part)).toEqual(createAudioBytes(part.text));
  });

  test.each([0, 1])('device %i matches the server and has nothing queued', async (index) => {
    expect(await listAllRecords(devices[index])).toEqual(serverRecords);
    expect(devices[index].listQueue()).toEqual([]);
  });
});
