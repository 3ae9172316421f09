import type { PatientChart } from '@plinth/domain/records/chart';
import { randomUUID } from 'expo-crypto';
import { router, useFocusEffect } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useRef } from 'react';
import { Screen, ScreenScroll } from '@/components/shell/Screen';
import { Button, IconButton } from '@/components/ui';
import { useDeleteRecord } from '@/lib/records/use-delete-record';
import { InsightsCard } from '../insights/InsightsCard';
import { ConflictCards } from '../sync/ConflictCards';
import { RefusedWrites } from '../sync/RefusedWrites';
import { SyncStatusButton } from '../sync/SyncStatus';
import { HistorySection, HypothesesSection } from './HistorySections';
import { PatientHeader } from './PatientHeader';
import { PrescriptionSection } from './PrescriptionSection';
import { ProgressSection } from './ProgressSection';
import { ScaleResultsSection } from './ScaleResultsSection';
import { SessionsSection } from './SessionsSection';

export function PatientDetailScreen({ chart }: { chart: PatientChart }) {
  const { patient } = chart;
  const deletion = useDeleteRecord(() => router.dismissTo('/patients'));

  // One id for each visit to this screen, so a double tap opens one session.
  const newSessionIdRef = useRef('');
  useFocusEffect(
    useCallback(() => {
      newSessionIdRef.current = randomUUID();
    }, []),
  );

  const actions = (
    <IconButton
      icon={Pencil}
      label="Edit patient"
      onPress={() => router.navigate(`/patient/${patient.id}/edit`)}
    />
  );
  const footer = (
    <Button
      icon={NotebookPen}
      label="New session"
      onPress={() => router.navigate(`/patient/${patient.id}/session/${newSessionIdRef.current}`)}
    />
  );

  return (
    <Screen title="Patient" actions={actions} footer={footer}>
      <ScreenScroll testID="patient-detail">
        <PatientHeader patient={patient} />
        <RefusedWrites rootId={patient.id} />
        <ConflictCards record={patient} />
        <HistorySection patient={patient} />
        <HypothesesSection patient={patient} />
        <InsightsCard patientId={patient.id} />
        <SessionsSection chart={chart} />
        <PrescriptionSection chart={chart} />
        <ScaleResultsSection chart={chart} />
        <ProgressSection chart={chart} />
        <SyncStatusButton />
        <Button
          variant="danger"
          icon={Trash}
          label="Delete patient"
          isLoading={deletion.isPending}
          onPress={() => deletion.mutate(patient)}
        />
      </ScreenScroll>
    </Screen>
  );
}
