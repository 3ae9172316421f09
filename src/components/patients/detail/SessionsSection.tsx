import { listAudioParts, sumDurationMs, type PatientChart } from '@plinth/domain/records/chart';
import { formatDuration, formatRecordDateTime } from '@plinth/domain/records/labels';
import type { RecordOf } from '@plinth/domain/records/record';
import { partition } from 'es-toolkit/array';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Mic from 'lucide-react-native/icons/mic';
import { Pressable, View } from 'react-native';
import { Badge, Icon, Text } from '@/components/ui';
import { ConflictBadge } from '../sync/ConflictCards';
import { DetailSection, RecordRows } from './DetailSection';

function SessionRow({ session, recordedMs }: { session: RecordOf<'session'>; recordedMs: number }) {
  const { date, notes, pain, isDraft } = session.fields;
  return (
    <Pressable
      testID="session-row"
      role="button"
      onPress={() => router.navigate(`/patient/${session.patientId}/session/${session.id}`)}
      className="flex-row items-center gap-3 px-gutter py-3 active:bg-surface-muted"
    >
      <View className="flex-1 gap-1">
        <Text variant="strong">{formatRecordDateTime(date)}</Text>
        {notes !== '' && (
          <Text variant="small" color="muted" numberOfLines={2}>
            {notes}
          </Text>
        )}
        <View className="flex-row flex-wrap gap-1.5">
          <ConflictBadge record={session} />
          {isDraft && <Badge tone="warning" label="Draft" />}
          {session.fields.summaryStatus === 'failed' && (
            <Badge tone="danger" label="Transcription failed" />
          )}
          {pain !== null && <Badge tone="info" label={`Pain ${pain}/10`} />}
          {recordedMs > 0 && <Badge icon={Mic} label={formatDuration(recordedMs)} />}
        </View>
      </View>
      <Icon icon={ChevronRight} color="muted" size={18} />
    </Pressable>
  );
}

export function SessionsSection({ chart }: { chart: PatientChart }) {
  // Sessions with a conflict come first, so that paging cannot hide one.
  const sessions = partition(chart.sessions, (session) => session.conflicts.length > 0).flat();
  return (
    <DetailSection title="Sessions">
      <RecordRows
        records={sessions}
        emptyHint="Tap New session to write or record today's note."
        renderRow={(session) => (
          <SessionRow
            session={session}
            recordedMs={sumDurationMs(listAudioParts(chart, session.id))}
          />
        )}
      />
    </DetailSection>
  );
}
