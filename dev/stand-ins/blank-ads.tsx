import { View } from 'react-native';
import { Text } from '@/components/ui';
import type { Ads } from '@/lib/services/types';

function BlankBanner() {
  return (
    <View style={{ height: 50, alignItems: 'center', justifyContent: 'center' }}>
      <Text variant="overline" color="muted">
        Advertisement
      </Text>
    </View>
  );
}

export const blankAds: Ads = { Banner: BlankBanner };
