import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, Text, type IconComponent } from '@/components/ui';
import type { ColorName } from '@/constants/theme';
import { useAccount } from '@/lib/account/context';
import { formatCount } from '@/lib/format';
import type { SyncStatus } from '@/lib/records/engine/record-store';

interface StatusDescription {
  icon: IconComponent;
  color: ColorName;
  text: string;
}

function describeStatus({ entries, unreadableNames, lastSync }: SyncStatus): StatusDescription {
  const failedCount = entries.filter((entry) => entry.refusal).length + unreadableNames.length;
  if (failedCount > 0) {
    return {
      icon: CircleAlert,
      color: 'danger',
      text: `${formatCount(failedCount, 'change')} could not be sent`,
    };
  }
  if (entries.length > 0) {
    const color = lastSync === 'failed' ? 'warning' : 'muted';
    return {
      icon: CloudUpload,
      color,
      text: `${formatCount(entries.length, 'change')} waiting to sync`,
    };
  }
  if (lastSync === 'none')
    return { icon: RefreshCw, color: 'muted', text: 'Checking for changes…' };
  if (lastSync === 'failed')
    return { icon: CloudOff, color: 'muted', text: 'Showing what is on this phone' };
  return { icon: CloudCheck, color: 'success', text: 'Everything is synced' };
}

export function SyncStatusLine() {
  const { icon, color, text } = describeStatus(useStore(useAccount().records.status));
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={icon} color={color} size={18} />
      <Text variant="label" color={color} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function SyncStatusButton() {
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate('/patient/sync')}
      className="min-h-11 justify-center px-1 active:opacity-70"
    >
      <SyncStatusLine />
    </Pressable>
  );
}
