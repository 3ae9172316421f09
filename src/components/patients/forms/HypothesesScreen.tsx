import { hypothesesFormSchema } from '@plinth/domain/records/forms';
import type { RecordOf } from '@plinth/domain/records/record';
import { GuardedFormScreen } from '@/components/shell/GuardedFormScreen';
import { Card, FormField } from '@/components/ui';
import { useValidatedForm } from '@/lib/hooks/use-validated-form';
import { useRecordUpdate } from '@/lib/records/use-record-update';

export function HypothesesScreen({ patient }: { patient: RecordOf<'patient'> }) {
  const form = useValidatedForm(
    hypothesesFormSchema,
    { hypotheses: patient.fields.hypotheses.join('\n') },
    useRecordUpdate(patient),
  );
  return (
    <GuardedFormScreen title="Hypotheses" submitLabel="Save hypotheses" form={form}>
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
    </GuardedFormScreen>
  );
}
