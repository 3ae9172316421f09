import { MAX_RECORDING_MS } from '@plinth/domain/records/audio';
import { sumDurationMs } from '@plinth/domain/records/chart';
import { formatDuration } from '@plinth/domain/records/labels';
import type { RecordOf } from '@plinth/domain/records/record';
import { useMutation } from '@tanstack/react-query';
import { useKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Badge, Button, Card, Notice, Text } from '@/components/ui';
import { AppError } from '@/lib/api/errors';
import type { PartRecorder } from '@/lib/records/audio/part-recorder';
import { useMicrophonePermission } from '@/lib/records/audio/use-microphone-permission';
import { useLockState } from '@/lib/records/use-lock-state';
import { showToast } from '@/lib/toast';
import { RecordingPlayer } from './RecordingPlayer';

function describeRecordingError(error: unknown): string {
  return error instanceof AppError
    ? error.message
    : 'The microphone is not available. End any call or other recording, then try again.';
}

function openPhoneSettings(): void {
  openSettings().catch(() => showToast("Open your phone's settings and allow the microphone"));
}

/** Mounted only while recording, which is how long it keeps the screen awake. */
function LiveIndicator() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <Badge tone="danger" icon={Mic} label="Recording now" />;
}

interface RecordingCardProps {
  recorder: PartRecorder;
  parts: RecordOf<'audioPart'>[];
}

export function RecordingCard({ recorder, parts }: RecordingCardProps) {
  const { isRecording, elapsedMs, error } = useStore(recorder.store);
  const { isDenied, canAskAgain, requestPermission } = useMicrophonePermission();
  const recordedMs = sumDurationMs(parts);
  const isFull = recordedMs >= MAX_RECORDING_MS;

  const start = useMutation({
    async mutationFn() {
      if (await requestPermission()) await recorder.start(recordedMs);
    },
  });
  const pause = useMutation({ mutationFn: recorder.pause });
  const { isLocked } = useLockState();
  // expo-audio resumes a mounted player in the foreground, which would be audible while locked.
  const hasPlayer = parts.length > 0 && !isRecording && !start.isPending && !isLocked;

  return (
    <Card className="gap-3">
      <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-2">
        {isRecording ? <LiveIndicator /> : <Text variant="label">Recording</Text>}
        <Text
          testID="recorded-time"
          variant="label"
          color="muted"
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {formatDuration(isRecording ? elapsedMs : recordedMs)} of{' '}
          {formatDuration(MAX_RECORDING_MS)}
        </Text>
      </View>
      {hasPlayer && <RecordingPlayer parts={parts} />}
      {isRecording ? (
        <Button
          variant="danger"
          icon={Pause}
          label="Pause recording"
          isLoading={pause.isPending}
          onPress={pause.mutate}
        />
      ) : (
        <Button
          testID="record"
          variant="secondary"
          icon={Mic}
          label={parts.length > 0 ? 'Resume recording' : 'Record'}
          disabled={isDenied || isFull}
          isLoading={start.isPending}
          onPress={start.mutate}
        />
      )}
      {error ? <Notice tone="danger" message={describeRecordingError(error)} /> : null}
      {isFull && <Notice message="The recording stopped at the 30-minute limit and is saved." />}
      {isDenied ? (
        <>
          <Notice
            tone="warning"
            message="The microphone is turned off for Plinth. Allow it in your phone's settings to record. You can still write and save notes."
          />
          <Button variant="secondary" label="Open settings" onPress={openPhoneSettings} />
          {canAskAgain && (
            <Button variant="plain" label="Ask me again" onPress={requestPermission} />
          )}
        </>
      ) : (
        <Text variant="small" color="muted">
          Ask for the patient’s consent before you record.
        </Text>
      )}
    </Card>
  );
}
