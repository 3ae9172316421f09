import { BLANK_PATIENT, type FieldsOf } from '@plinth/domain/records/fields';
import {
  patientFormSchema,
  toPatientFormInput,
  type PatientFormOutput,
} from '@plinth/domain/records/forms';
import { FIELD_LABELS } from '@plinth/domain/records/labels';
import type { RecordOf } from '@plinth/domain/records/record';
import { useState } from 'react';
import { Card, FormField } from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { useRecordForm, type FormTarget } from '@/lib/records/use-record-form';
import { useUpdateTarget } from '@/lib/records/use-update-target';
import { HistoryFields } from './HistoryFields';
import { RecordFormScreen } from './RecordFormScreen';

interface PatientFormProps<Snapshot> {
  title: string;
  initialFields: FieldsOf<'patient'>;
  target: FormTarget<PatientFormOutput, Snapshot>;
  onSaved?(): void;
}

function PatientForm<Snapshot>({
  initialFields,
  target,
  ...screenProps
}: PatientFormProps<Snapshot>) {
  const form = useRecordForm(patientFormSchema, toPatientFormInput(initialFields), target);
  const { control } = form;
  return (
    <RecordFormScreen form={form} submitLabel="Save patient" {...screenProps}>
      <Card className="gap-4">
        <FormField
          control={control}
          name="name"
          label={FIELD_LABELS.name}
          hint="Only the name is required"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('birthYear')}
        />
        <FormField
          control={control}
          name="birthYear"
          label={FIELD_LABELS.birthYear}
          inputMode="numeric"
        />
        <FormField
          control={control}
          name="complaint"
          label={FIELD_LABELS.complaint}
          placeholder="In a few words"
        />
      </Card>
      <HistoryFields control={control} />
    </RecordFormScreen>
  );
}

export function NewPatientScreen({ onSaved }: { onSaved(patientId: string): void }) {
  const { records } = useAccount();
  const [patientId, setPatientId] = useState('');

  async function createPatient(values: PatientFormOutput): Promise<void> {
    const patient = await records.createPatient({ ...BLANK_PATIENT, ...values });
    setPatientId(patient.id);
  }

  return (
    <PatientForm
      title="New patient"
      initialFields={BLANK_PATIENT}
      target={{ draftKey: { formName: 'new-patient' }, record: null, saveValues: createPatient }}
      onSaved={() => onSaved(patientId)}
    />
  );
}

export function EditPatientScreen({ patient }: { patient: RecordOf<'patient'> }) {
  return (
    <PatientForm
      title="Edit patient"
      initialFields={patient.fields}
      target={useUpdateTarget(patient, 'details')}
    />
  );
}
