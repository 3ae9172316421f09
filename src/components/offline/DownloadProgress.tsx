import { View } from 'react-native';
import { useStore } from 'zustand';
import { ProgressBar, Text } from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { formatMegabytes, formatPercent } from '@/lib/format';

/** Progress is rounded down to this step, so that not every file causes a render. */
const STEP_BYTES = 100_000;

export function DownloadProgress() {
  const { transfer } = useAccount().offlinePack;
  const totalBytes = useStore(transfer, ({ progress }) => progress?.totalBytes);
  const storedBytes = useStore(
    transfer,
    ({ progress }) => Math.floor((progress?.storedBytes ?? 0) / STEP_BYTES) * STEP_BYTES,
  );
  if (!totalBytes) return null;

  return (
    <View className="gap-1.5">
      <ProgressBar label="Download" fraction={storedBytes / totalBytes} />
      <View className="flex-row justify-between gap-3">
        <Text variant="small" color="muted" className="shrink">
          {formatMegabytes(storedBytes)} of {formatMegabytes(totalBytes)}
        </Text>
        <Text variant="label">{formatPercent(storedBytes / totalBytes)}</Text>
      </View>
    </View>
  );
}
