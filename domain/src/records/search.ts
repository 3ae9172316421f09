import { sortBy } from 'es-toolkit/array';
import { deburr } from 'es-toolkit/string';
import { foldText } from '../text/normalize';
import type { RecordOf } from './record';

export interface PatientIndexEntry {
  patient: RecordOf<'patient'>;
  searchText: string;
}

/** Also maps letters such as "ø" to ASCII and drops punctuation, so "oneil" finds "O'Neil". */
function normalizeSearchText(text: string): string {
  return deburr(foldText(text))
    .replace(/['`ʼ.]/g, '')
    .replace(/[-,]/g, ' ');
}

/** Returns `patients` in alphabetical order, prepared for `searchPatients`. */
export function buildPatientIndex(patients: RecordOf<'patient'>[]): PatientIndexEntry[] {
  const entries = patients.map((patient) => ({
    patient,
    searchText: normalizeSearchText(`${patient.fields.name}\n${patient.fields.complaint}`),
  }));
  return sortBy(entries, ['searchText']);
}

/** Returns the patients whose name or complaint contains every word of `query`. */
export function searchPatients(index: PatientIndexEntry[], query: string): RecordOf<'patient'>[] {
  const words = normalizeSearchText(query).split(/\s+/);
  return index
    .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
    .map(({ patient }) => patient);
}
