import type { FieldsOf } from '@plinth/domain/records/fields';
import { doseFormSchema, toDoseFormInput, type Dose } from '@plinth/domain/records/forms';
import { FIELD_LABELS } from '@plinth/domain/records/labels';
import { createDefaultPrescription } from '@plinth/domain/records/prescription';
import type { RecordOf } from '@plinth/domain/records/record';
import { View } from 'react-native';
import { NotFoundState } from '@/components/shell/NotFound';
import { Screen } from '@/components/shell/Screen';
import { Card, FormField, Heading, QueryState } from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { useCatalogue } from '@/lib/content/queries';
import { findSummary } from '@/lib/library/catalogue-lookup';
import { navigateToPatient } from '@/lib/records/navigation';
import { useRecordForm, type FormTarget } from '@/lib/records/use-record-form';
import { useUpdateTarget } from '@/lib/records/use-update-target';
import { ExercisePreview } from '../library/ExercisePreview';
import { RecordFormScreen } from './RecordFormScreen';

interface DoseFormProps<Snapshot> {
  title: string;
  prescription: FieldsOf<'prescription'>;
  target: FormTarget<Dose, Snapshot>;
  onSaved?(): void;
}

function DoseForm<Snapshot>({ prescription, target, ...screenProps }: DoseFormProps<Snapshot>) {
  const form = useRecordForm(doseFormSchema, toDoseFormInput(prescription), target);
  const { control } = form;
  return (
    <RecordFormScreen submitLabel="Save exercise" form={form} {...screenProps}>
      <Heading variant="title">{prescription.exerciseName}</Heading>
      <Card className="gap-4">
        <View className="flex-row gap-3">
          {(['sets', 'reps'] as const).map((name) => (
            <View key={name} className="flex-1">
              <FormField
                control={control}
                name={name}
                label={FIELD_LABELS[name]}
                inputMode="numeric"
              />
            </View>
          ))}
        </View>
        <FormField
          control={control}
          name="holdSec"
          label={FIELD_LABELS.holdSec}
          placeholder="No hold"
          inputMode="numeric"
        />
        <FormField
          control={control}
          name="note"
          label={FIELD_LABELS.note}
          placeholder="How often, which side, what load"
          multiline
        />
      </Card>
      <ExercisePreview exerciseId={prescription.exerciseId} />
    </RecordFormScreen>
  );
}

export function NewPrescriptionScreen({
  patientId,
  exerciseId,
}: {
  patientId: string;
  exerciseId: string;
}) {
  const { records } = useAccount();
  const catalogue = useCatalogue();
  const exercise =
    catalogue.data && findSummary(catalogue.data, { type: 'exercise', id: exerciseId });
  if (!exercise) {
    return (
      <Screen title="Prescribe">
        <QueryState query={catalogue}>{() => <NotFoundState />}</QueryState>
      </Screen>
    );
  }

  const prescription = createDefaultPrescription(exercise);
  const draftKey = { owner: { id: patientId, patientId }, formName: `prescribe-${exercise.id}` };
  async function createPrescription(dose: Dose): Promise<void> {
    await records.createRecord({ kind: 'prescription', patientId }, { ...prescription, ...dose });
  }
  return (
    <DoseForm
      title="Prescribe"
      prescription={prescription}
      target={{ draftKey, record: null, saveValues: createPrescription }}
      onSaved={() => navigateToPatient(patientId)}
    />
  );
}

export function EditPrescriptionScreen({
  prescription,
}: {
  prescription: RecordOf<'prescription'>;
}) {
  return (
    <DoseForm
      title="Edit exercise"
      prescription={prescription.fields}
      target={useUpdateTarget(prescription, 'dose')}
    />
  );
}
