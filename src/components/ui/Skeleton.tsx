import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '@/lib/theme/ThemeScope';
import { Card } from './Card';

export function Skeleton({ rowCount = 3 }: { rowCount?: number }) {
  const palette = usePalette();
  return (
    <View className="gap-3">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3">
          <View className="h-11 w-11 rounded-md bg-surface-muted" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-3/4 rounded-full bg-line" />
            <View className="h-3 w-1/2 rounded-full bg-surface-muted" />
          </View>
        </Card>
      ))}
      <ActivityIndicator accessible accessibilityLabel="Loading" color={palette.accent} />
    </View>
  );
}
