import { expect, test } from 'vitest';
import { BLANK_PATIENT } from '../fields';
import { buildUpdate, combineUpdates, mergeUpdate } from '../merge';

const createPatient = (fields = {}) => ({
  id: 'p',
  patientId: 'p',
  kind: 'patient',
  fields: { ...BLANK_PATIENT, name: 'Al', ...fields },
  conflicts: [],
});

test('an update holds the changed fields only', () => {
  const patient = createPatient();

  const { fields, base } = buildUpdate(patient, { ...patient.fields, pain: 0 }, 'a');

  expect({ fields, base }).toEqual({ fields: { pain: 0 }, base: { pain: null } });
});

test('an update drops the characters that cannot be stored and keeps emoji', () => {
  const update = buildUpdate(createPatient(), { onset: 'a\0b\ud800c 🙂' }, 'a');

  expect(update.fields.onset).toBe('abc 🙂');
});

test('the same value from two devices is not a conflict', () => {
  const update = buildUpdate(createPatient(), { pain: 5 }, 'a');

  expect(mergeUpdate(createPatient({ pain: 5 }), update).conflicts).toEqual([]);
});

test('clearing a field keeps the text that another device wrote meanwhile', () => {
  const update = buildUpdate(createPatient({ onset: 'April' }), { onset: '' }, 'a');

  expect(mergeUpdate(createPatient({ onset: 'May' }), update).conflicts).toMatchObject([
    { value: 'May' },
  ]);
});

test('removing a red flag keeps one that another device added meanwhile', () => {
  const update = buildUpdate(createPatient({ redFlags: ['Fever'] }), { redFlags: [] }, 'a');

  const merged = mergeUpdate(createPatient({ redFlags: ['Fever', 'Night pain'] }), update);

  expect(merged.fields.redFlags).toEqual(['Night pain']);
});

test('two updates of one field from the same base are not combined', () => {
  const first = buildUpdate(createPatient(), { onset: 'April' }, 'a');
  const second = buildUpdate(createPatient(), { onset: 'May' }, 'b');

  expect(combineUpdates(first, second)).toBeNull();
});
