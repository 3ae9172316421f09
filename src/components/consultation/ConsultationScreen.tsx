import {
  consultRequestSchema,
  type Consultation,
  type ConsultationRecord,
} from '@plinth/domain/ai/consultation';
import { useState } from 'react';
import { LeaveGuard } from '@/components/shell/LeaveGuard';
import { Screen, ScreenScroll } from '@/components/shell/Screen';
import { Button, Card, FormField, Notice, Text } from '@/components/ui';
import { OFFLINE_MESSAGE } from '@/constants/messages';
import { useAccount } from '@/lib/account/context';
import { useIsOnline } from '@/lib/hooks/use-is-online';
import { useValidatedForm } from '@/lib/hooks/use-validated-form';
import { AnswerScreen } from './AnswerScreen';
import { SavedConsultationList } from './SavedConsultationList';

export function ConsultationScreen() {
  const { api } = useAccount();
  const isOnline = useIsOnline();
  const [record, setRecord] = useState<ConsultationRecord | null>(null);
  const form = useValidatedForm(consultRequestSchema, { findings: '' }, async ({ findings }) => {
    setRecord({ findings, result: await api.post<Consultation>('/ai/consult', { findings }) });
  });
  const { isDirty } = form.formState;

  function startNewConsultation(): void {
    form.reset();
    setRecord(null);
  }

  if (record) {
    return (
      <AnswerScreen
        record={record}
        onEdit={() => setRecord(null)}
        onStartNew={startNewConsultation}
      />
    );
  }

  const footer = (
    <>
      {isOnline ? (
        <Notice tone="danger" message={form.submitError} />
      ) : (
        <Notice tone="warning" message={OFFLINE_MESSAGE} />
      )}
      <Button
        testID="submit"
        label="Review findings"
        disabled={!isOnline}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen title="Consultation" footer={footer}>
      <ScreenScroll>
        <Card className="gap-3">
          <Text variant="small" color="muted">
            Describe a presentation in your own words or in shorthand to see red flags, hypotheses
            and tests.
          </Text>
          <FormField
            control={form.control}
            name="findings"
            label="Findings"
            placeholder="52F, R shoulder pain 3/12, worse overhead. Denies night pain."
            hint="Leave out the patient's name. Nothing is stored unless you save it."
            multiline
          />
        </Card>
        {isOnline && <SavedConsultationList />}
      </ScreenScroll>
      <LeaveGuard hasUnsavedWork={isDirty} />
    </Screen>
  );
}
