import { sumDurationMs } from '@plinth/domain/records/chart';
import { formatDuration } from '@plinth/domain/records/labels';
import type { RecordOf } from '@plinth/domain/records/record';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { ConfirmSheet, ErrorNotice, IconButton, ProgressBar, Text } from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { usePlayback } from '@/lib/records/audio/use-playback';
import { showErrorToast } from '@/lib/toast';

const SKIP_MS = 15_000;

interface RecordingProps {
  parts: RecordOf<'audioPart'>[];
}

function DeleteRecordingButton({ parts }: RecordingProps) {
  const { records } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteRecording(): void {
    setIsConfirming(false);
    Promise.all(parts.map(records.deleteRecord)).catch(showErrorToast);
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label="Delete recording"
        color="muted"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        title="Delete the recording?"
        message="The audio is removed from all your devices and from the server. Your notes stay, and so do any transcript and summary."
        confirmLabel="Delete audio"
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={deleteRecording}
      />
    </>
  );
}

export function RecordingPlayer({ parts }: RecordingProps) {
  const { isPlaying, isLoading, positionMs, error, play, pause, skip } = usePlayback(parts);
  return (
    <View className="gap-1 rounded-md bg-surface-muted px-2 pb-1 pt-3">
      <ProgressBar
        label="Playback position"
        fraction={Math.min(1, positionMs / sumDurationMs(parts))}
      />
      <View className="flex-row items-center justify-between">
        <Text
          testID="playback-time"
          variant="label"
          className="min-w-11 pl-1"
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {formatDuration(positionMs)}
        </Text>
        <View className="flex-row">
          <IconButton
            icon={RotateCcw}
            label="Back 15 seconds"
            disabled={isLoading}
            onPress={() => skip(-SKIP_MS)}
          />
          <IconButton
            icon={isPlaying ? Pause : Play}
            label={isPlaying ? 'Pause playback' : 'Play recording'}
            color="accent"
            isFilled
            disabled={isLoading}
            onPress={isPlaying ? pause : play}
          />
          <IconButton
            icon={RotateCw}
            label="Forward 15 seconds"
            disabled={isLoading}
            onPress={() => skip(SKIP_MS)}
          />
        </View>
        <DeleteRecordingButton parts={parts} />
      </View>
      <ErrorNotice error={error} />
    </View>
  );
}
