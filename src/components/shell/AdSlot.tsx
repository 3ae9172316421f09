import { View } from 'react-native';
import { useProfile, useServices } from '@/lib/account/context';

/** Shown to free users only. It must never be placed beside patient data. */
export function AdSlot() {
  const { ads } = useServices();
  const { isPro } = useProfile();
  if (!ads || isPro) return null;
  return (
    <View testID="ad-slot" className="border-t border-line bg-surface-muted">
      <ads.Banner />
    </View>
  );
}
