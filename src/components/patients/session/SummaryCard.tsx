import type { RecordOf } from '@plinth/domain/records/record';
import { useMutation } from '@tanstack/react-query';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { AiNotice } from '@/components/ai/AiNotice';
import { Badge, Button, Card, ErrorNotice, Heading, Notice, Text } from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { useIsOnline } from '@/lib/hooks/use-is-online';
import { usePalette } from '@/lib/theme/ThemeScope';

const POLL_INTERVAL_MS = 2000;

/** The server's result arrives by sync, so this polls for as long as it is mounted. */
function PendingStatus() {
  const { records } = useAccount();
  const palette = usePalette();
  useEffect(() => {
    const timer = setInterval(records.requestSync, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [records]);

  return (
    <View className="flex-row items-center gap-2.5">
      <ActivityIndicator aria-hidden color={palette.accent} />
      <Text variant="small" color="muted" className="flex-1">
        Preparing the summary. You can leave this screen.
      </Text>
    </View>
  );
}

function FailedStatus({ session }: { session: RecordOf<'session'> }) {
  const { records } = useAccount();
  const {
    mutate: retry,
    isPending,
    error,
  } = useMutation({
    mutationFn: () => records.updateRecord(session, { summaryStatus: 'pending' }),
  });
  return (
    <>
      <Notice
        tone="danger"
        message={`${session.fields.summaryError} Your recording and notes are safe.`}
      />
      <Button
        variant="secondary"
        icon={RotateCcw}
        label="Retry"
        isLoading={isPending}
        onPress={retry}
      />
      <ErrorNotice error={error} />
    </>
  );
}

export function SummaryCard({ session }: { session: RecordOf<'session'> }) {
  const isOnline = useIsOnline();
  const { isDraft, summary, summaryStatus } = session.fields;
  if (isDraft || (summaryStatus === 'done' && !summary)) return null;
  // A saved session has the status "none" until the server has received it.
  const isPending = summaryStatus === 'none' || summaryStatus === 'pending';

  return (
    <Card testID="summary-card" className="gap-3">
      <View className="flex-row items-center justify-between">
        <Heading>Summary</Heading>
        {summaryStatus === 'failed' && <Badge tone="danger" label="Transcription failed" />}
      </View>
      {summaryStatus === 'failed' && <FailedStatus session={session} />}
      {summary ? (
        <>
          <Text selectable testID="session-summary">
            {summary}
          </Text>
          <AiNotice />
        </>
      ) : null}
      {isPending && isOnline && <PendingStatus />}
      {isPending && !isOnline && (
        <Notice
          tone="warning"
          message="You're offline. The summary will be prepared when you reconnect."
        />
      )}
    </Card>
  );
}
