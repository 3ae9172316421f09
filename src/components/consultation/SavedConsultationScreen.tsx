import type { SavedConsultation } from '@plinth/domain/ai/consultation';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { NotFoundState } from '@/components/shell/NotFound';
import { Screen, ScreenScroll } from '@/components/shell/Screen';
import { Button, ConfirmSheet, ErrorNotice, QueryState } from '@/components/ui';
import { useDeleteConsultation, useSavedConsultations } from '@/lib/consultation/queries';
import { navigateBack } from '@/lib/navigation';
import { ConsultationResult, TextSection } from './ConsultationResult';

function SavedAnswer({ consultation }: { consultation: SavedConsultation }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteConsultation();

  function deleteConsultation(): void {
    setIsConfirming(false);
    deletion.mutate(consultation.id, { onSuccess: navigateBack });
  }

  return (
    <ScreenScroll>
      <ConsultationResult result={consultation.result} />
      <TextSection title="Your findings" text={consultation.findings} />
      <ErrorNotice error={deletion.error} />
      <Button
        variant="danger"
        icon={Trash}
        label="Delete consultation"
        isLoading={deletion.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        title="Delete this consultation?"
        message="The findings and the answer are removed for good."
        confirmLabel="Delete"
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={deleteConsultation}
      />
    </ScreenScroll>
  );
}

export function SavedConsultationScreen({ id }: { id: string }) {
  const query = useSavedConsultations();
  const consultation = query.data?.find((candidate) => candidate.id === id);
  return (
    <Screen title="Saved consultation">
      <QueryState query={query}>
        {() => (consultation ? <SavedAnswer consultation={consultation} /> : <NotFoundState />)}
      </QueryState>
    </Screen>
  );
}
