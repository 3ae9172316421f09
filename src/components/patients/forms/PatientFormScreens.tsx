import { BLANK_PATIENT, type FieldsOf } from '@plinth/domain/records/fields';
import {
  patientFormSchema,
  toPatientFormInput,
  type PatientFormOutput,
} from '@plinth/domain/records/forms';
import { FIELD_LABELS } from '@plinth/domain/records/labels';
import type { RecordOf } from '@plinth/domain/records/record';
import { useState } from 'react';
import { GuardedFormScreen } from '@/components/shell/GuardedFormScreen';
import { Card, FormField } from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { useValidatedForm } from '@/lib/hooks/use-validated-form';
import { useRecordUpdate } from '@/lib/records/use-record-update';
import { HistoryFields } from './HistoryFields';

interface PatientFormProps {
  title: string;
  initialFields: FieldsOf<'patient'>;
  onSubmit(values: PatientFormOutput): Promise<void>;
  onSaved?(): void;
}

function PatientForm({ initialFields, onSubmit, ...screenProps }: PatientFormProps) {
  const form = useValidatedForm(patientFormSchema, toPatientFormInput(initialFields), onSubmit);
  const { control } = form;
  return (
    <GuardedFormScreen form={form} submitLabel="Save patient" {...screenProps}>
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
    </GuardedFormScreen>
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
      onSubmit={createPatient}
      onSaved={() => onSaved(patientId)}
    />
  );
}

export function EditPatientScreen({ patient }: { patient: RecordOf<'patient'> }) {
  return (
    <PatientForm
      title="Edit patient"
      initialFields={patient.fields}
      onSubmit={useRecordUpdate(patient)}
    />
  );
}
