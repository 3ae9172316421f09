import { format } from 'date-fns/format';
import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import { useStore } from 'zustand';
import { Screen, ScreenScroll } from '@/components/shell/Screen';
import { Card, EmptyState, SwitchRow, Text } from '@/components/ui';
import { SYNC_INTERVAL_HOURS } from '@/lib/account/background-sync';
import { useAccount, useProfile } from '@/lib/account/context';
import { PackCard } from './PackCard';
import { RemoveDownloadButton } from './RemoveDownloadButton';

function BackgroundSyncCard() {
  const { backgroundSync } = useAccount();
  const { isEnabled, lastStartedAt } = useStore(backgroundSync);
  return (
    <Card className="gap-2">
      <SwitchRow
        label="Background sync"
        detail={`Updates the download and sends what you did offline, at most every ${SYNC_INTERVAL_HOURS} hours. It can use mobile data.`}
        value={isEnabled}
        onChange={(value) => backgroundSync.setState({ isEnabled: value })}
      />
      {lastStartedAt !== null && (
        <Text variant="caption" color="muted">
          Last run {format(lastStartedAt, 'd MMM, HH:mm')}
        </Text>
      )}
    </Card>
  );
}

export function OfflineSettingsScreen() {
  const { isPro } = useProfile();
  return (
    <Screen title="Offline settings">
      <ScreenScroll>
        {isPro ? (
          <>
            <PackCard />
            <BackgroundSyncCard />
          </>
        ) : (
          <EmptyState
            icon={Crown}
            tone="warning"
            title="The full download is part of Pro"
            description="The free topics you have opened already work without a connection."
            action={{ label: 'See Plinth Pro', onPress: () => router.navigate('/paywall') }}
          />
        )}
        <RemoveDownloadButton />
      </ScreenScroll>
    </Screen>
  );
}
