import { Stack } from 'expo-router';
import { useAccount } from '@/lib/account/context';
import { useAccountRefresh } from '@/lib/account/use-account-refresh';
import { useSyncSchedule } from '@/lib/account/use-sync-schedule';
import { useStackOptions } from '@/lib/hooks/use-stack-options';
import { useRecordPrivacy } from '@/lib/records/use-record-privacy';
import { useRecordSync } from '@/lib/records/use-record-sync';

export function SignedInNavigator() {
  useSyncSchedule();
  useAccountRefresh(useAccount());
  useRecordSync();
  useRecordPrivacy();
  return <Stack screenOptions={useStackOptions()} />;
}
