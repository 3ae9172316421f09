import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui';
import { Screen } from './Screen';

export function NotFoundState() {
  return (
    <View className="p-gutter">
      <EmptyState
        icon={Compass}
        title="There is nothing here"
        description="The link may be old, or what it pointed to has been removed."
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </View>
  );
}

export function NotFoundScreen() {
  return (
    <Screen title="Not found">
      <NotFoundState />
    </Screen>
  );
}
