import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { useIsOnline } from '@/lib/hooks/use-is-online';

export function OfflineBanner() {
  if (useIsOnline()) return null;
  return (
    <View
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 bg-warning-soft px-gutter py-1.5"
    >
      <Icon icon={WifiOff} color="warning" size={14} />
      <Text variant="caption" color="warning">
        No connection
      </Text>
    </View>
  );
}
