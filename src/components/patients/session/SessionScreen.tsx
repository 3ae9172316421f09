import { listAudioParts, type PatientChart } from '@plinth/domain/records/chart';
import { formatRecordDateTime } from '@plinth/domain/records/labels';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { LeaveGuard } from '@/components/shell/LeaveGuard';
import { Screen, ScreenScroll } from '@/components/shell/Screen';
import { Button, Heading, Text } from '@/components/ui';
import { navigateToPatient } from '@/lib/records/navigation';
import { useDeleteRecord } from '@/lib/records/use-delete-record';
import { useSessionDraft, type SessionDraft } from '@/lib/records/use-session-draft';
import { showToast } from '@/lib/toast';
import { ConflictCards } from '../sync/ConflictCards';
import { RefusedWrites } from '../sync/RefusedWrites';
import { RecordingCard } from './RecordingCard';
import { NotesCard, PainCard } from './SessionFields';
import { SummaryCard } from './SummaryCard';
import { TranscriptCard } from './TranscriptCard';

function describeSaveState(draft: SessionDraft): string {
  if (draft.error) return 'Not saved';
  if (draft.hasUnsavedEdits) return 'Saving…';
  if (!draft.storedSession) return '';
  // The audio part in progress is not stored yet.
  if (draft.hasUnsavedWork) return draft.fields.notes === '' ? '' : 'Notes saved';
  return draft.fields.isDraft ? 'Draft saved' : 'Saved';
}

export function SessionScreen({ chart, sessionId }: { chart: PatientChart; sessionId: string }) {
  const draft = useSessionDraft(chart, sessionId);
  const { storedSession, hasUnsavedWork } = draft;
  const closeScreen = () => navigateToPatient(chart.patient.id);
  const deletion = useDeleteRecord(closeScreen);

  const completion = useMutation({
    async mutationFn() {
      await draft.saveWork();
      draft.setValues({ isDraft: false });
      await draft.saveWork();
    },
    onError: () => showToast('The session is not saved yet'),
    onSuccess() {
      showToast('Session saved');
      closeScreen();
    },
  });

  const saveState = (
    <Text
      testID="save-state"
      variant="label"
      color={draft.error ? 'danger' : 'muted'}
      className="pr-2.5"
    >
      {describeSaveState(draft)}
    </Text>
  );
  const footer = (
    <Button
      testID="submit"
      label="Save session"
      disabled={draft.isEmpty}
      isLoading={completion.isPending}
      onPress={completion.mutate}
    />
  );

  return (
    <Screen title="Session" actions={saveState} footer={footer}>
      <ScreenScroll>
        <View>
          <Heading>{chart.patient.fields.name}</Heading>
          <Text variant="small" color="muted">
            {formatRecordDateTime(draft.fields.date)}
          </Text>
        </View>
        <RefusedWrites rootId={sessionId} />
        {storedSession && <ConflictCards record={storedSession} onResolved={draft.resetField} />}
        <RecordingCard recorder={draft.recorder} parts={listAudioParts(chart, sessionId)} />
        <NotesCard draft={draft} />
        <PainCard draft={draft} />
        {storedSession && <SummaryCard session={storedSession} />}
        <TranscriptCard draft={draft} />
        {storedSession && (
          <Button
            variant="danger"
            icon={Trash}
            label="Delete session"
            disabled={hasUnsavedWork}
            isLoading={deletion.isPending}
            onPress={() => deletion.mutate(storedSession)}
          />
        )}
      </ScreenScroll>
      <LeaveGuard hasUnsavedWork={hasUnsavedWork} saveWork={draft.saveWork} />
    </Screen>
  );
}
