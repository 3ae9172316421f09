import { listAudioParts, sumDurationMs, type PatientChart } from '@plinth/domain/records/chart';
import { historySchema, patientFieldsSchema } from '@plinth/domain/records/fields';
import { recordIdSchema } from '@plinth/domain/records/operations';
import type { RecordOf, StoredRecord } from '@plinth/domain/records/record';
import { omit, pick } from 'es-toolkit/object';

const HISTORY_FIELDS = historySchema.keyof().options;

export const patientPatchSchema = patientFieldsSchema
  .pick({ name: true, birthYear: true, complaint: true, hypotheses: true })
  .extend({ history: historySchema.partial() })
  .partial();

export const newPatientSchema = patientPatchSchema.extend({
  id: recordIdSchema,
  name: patientFieldsSchema.shape.name,
});

function toResource({ id, fields, conflicts, createdAt, updatedAt }: StoredRecord) {
  return { id, ...fields, conflicts, createdAt, updatedAt };
}

export function toPatientResource(patient: RecordOf<'patient'>) {
  return {
    ...toResource({ ...patient, fields: omit(patient.fields, HISTORY_FIELDS) }),
    history: pick(patient.fields, HISTORY_FIELDS),
  };
}

export function toChartResource(chart: PatientChart) {
  const sessions = chart.sessions.map((session) => {
    const audioParts = listAudioParts(chart, session.id);
    return {
      ...toResource(session),
      durationSec: Math.round(sumDurationMs(audioParts) / 1000),
      audioParts: audioParts.map(toResource),
    };
  });
  return {
    ...toPatientResource(chart.patient),
    sessions,
    prescriptions: chart.prescriptions.map(toResource),
    scaleResults: chart.scaleResults.map(toResource),
  };
}
