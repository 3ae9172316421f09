import { useQuery } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Pause from 'lucide-react-native/icons/pause';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Card, ErrorNotice, Heading, IconTile, Text } from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { getPackState } from '@/lib/content/offline-pack';
import { formatMegabytes } from '@/lib/format';
import { DownloadProgress } from './DownloadProgress';

const HEADER_BY_STATE = {
  none: { title: 'Download everything', icon: CloudDownload, tone: 'info' },
  downloading: { title: 'Downloading', icon: CloudDownload, tone: 'info' },
  paused: { title: 'Download paused', icon: Pause, tone: 'warning' },
  failed: { title: 'Download stopped', icon: CircleAlert, tone: 'danger' },
  ready: { title: 'Ready for offline use', icon: CircleCheck, tone: 'success' },
} as const;

function DownloadButton() {
  const { content, offlinePack } = useAccount();
  const { data: sizeBytes } = useQuery({
    queryKey: ['pack-size'],
    queryFn: async () => (await content.fetchManifest()).sizeBytes,
  });
  return (
    <Button
      label={sizeBytes ? `Download ${formatMegabytes(sizeBytes)}` : 'Download'}
      onPress={offlinePack.startDownload}
    />
  );
}

export function PackCard() {
  const { offlinePack } = useAccount();
  const settings = useStore(offlinePack.settings);
  const state = useStore(offlinePack.transfer, (transfer) => getPackState(settings, transfer));
  const error = useStore(offlinePack.transfer, (transfer) => transfer.error);
  const { title, icon, tone } = HEADER_BY_STATE[state];
  const { completePack } = settings;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1">
          <Heading aria-live="polite">{title}</Heading>
          {completePack && (
            <Text variant="small" color="muted">
              {formatMegabytes(completePack.sizeBytes)} ·{' '}
              {format(completePack.downloadedAt, 'd MMM yyyy')}
            </Text>
          )}
        </View>
      </View>
      <Text variant="small" color="muted">
        {completePack && state !== 'ready'
          ? 'This is an update. What you have keeps working until it has finished.'
          : 'Includes every topic, picture, Library entry, game and daily case. Only AI, the ranking and search by meaning need a connection.'}
      </Text>
      <DownloadProgress />
      {state === 'failed' && <ErrorNotice error={error} />}
      {state === 'none' && <DownloadButton />}
      {state === 'downloading' && (
        <Button variant="secondary" label="Pause" onPress={offlinePack.pauseDownload} />
      )}
      {(state === 'paused' || state === 'failed') && (
        <Button label="Resume" onPress={offlinePack.startDownload} />
      )}
    </Card>
  );
}
