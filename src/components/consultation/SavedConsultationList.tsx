import { formatRecordDateTime } from '@plinth/domain/records/labels';
import { router } from 'expo-router';
import { RecordRows } from '@/components/patients/detail/DetailSection';
import { ListRow, QueryState, Section } from '@/components/ui';
import { useSavedConsultations } from '@/lib/consultation/queries';

export function SavedConsultationList() {
  const query = useSavedConsultations();
  return (
    <Section title="Saved consultations">
      <QueryState query={query} className="">
        {(consultations) => (
          <RecordRows
            records={consultations}
            emptyHint="Tap Save on an answer to keep it here."
            renderRow={({ id, findings, createdAt }) => (
              <ListRow
                testID="saved-consultation"
                title={formatRecordDateTime(createdAt)}
                detail={findings}
                onPress={() => router.navigate(`/consultation/${id}`)}
              />
            )}
          />
        )}
      </QueryState>
    </Section>
  );
}
