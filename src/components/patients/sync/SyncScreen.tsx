import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { Screen, ScreenScroll } from '@/components/shell/Screen';
import { Button, Card, ErrorNotice, Notice, Section, Text } from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { formatCount } from '@/lib/format';
import { showErrorToast } from '@/lib/toast';
import { LockSetting } from '../lock/LockSetting';
import { RefusedWrites } from './RefusedWrites';
import { SyncStatusLine } from './SyncStatus';

function UnreadableWrites() {
  const { records } = useAccount();
  const count = useStore(records.status, (status) => status.unreadableNames.length);
  if (count === 0) return null;
  return (
    <Card className="gap-3">
      <Notice
        tone="danger"
        message={`${formatCount(count, 'unsent change')} can no longer be opened. This can happen after a phone is restored from a backup. Everything that had synced is safe.`}
      />
      <Button
        variant="secondary"
        label="Dismiss"
        onPress={() => records.discardUnreadableWrites().catch(showErrorToast)}
      />
    </Card>
  );
}

export function SyncScreen() {
  const sync = useMutation({ mutationFn: useAccount().records.sync });
  return (
    <Screen title="Sync and privacy">
      <ScreenScroll>
        <Section title="Sync">
          <Card className="gap-3">
            <SyncStatusLine />
            <Text variant="small" color="muted">
              Every change is saved on this phone first, encrypted, and sent when you are online. If
              you sign out, unsent changes wait here for your next sign-in.
            </Text>
            <ErrorNotice error={sync.error} />
            <Button
              variant="secondary"
              label="Sync now"
              isLoading={sync.isPending}
              onPress={sync.mutate}
            />
          </Card>
          <UnreadableWrites />
          <RefusedWrites />
        </Section>
        <Section title="Privacy">
          <LockSetting />
        </Section>
      </ScreenScroll>
    </Screen>
  );
}
