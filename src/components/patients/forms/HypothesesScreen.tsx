import { hypothesesFormSchema } from '@plinth/domain/records/forms';
import type { RecordOf } from '@plinth/domain/records/record';
import { Card, FormField } from '@/components/ui';
import { useRecordForm } from '@/lib/records/use-record-form';
import { useUpdateTarget } from '@/lib/records/use-update-target';
import { RecordFormScreen } from './RecordFormScreen';

export function HypothesesScreen({ patient }: { patient: RecordOf<'patient'> }) {
  const form = useRecordForm(
    hypothesesFormSchema,
    { hypotheses: patient.fields.hypotheses.join('\n') },
    useUpdateTarget(patient, 'hypotheses'),
  );
  return (
    <RecordFormScreen title="Hypotheses" submitLabel="Save hypotheses" form={form}>
      <Card>
        <FormField
          control={form.control}
          name="hypotheses"
          label="Working hypotheses"
          hint="One on each line"
          multiline
          autoFocus
        />
      </Card>
    </RecordFormScreen>
  );
}
