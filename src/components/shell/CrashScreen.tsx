import type { ErrorBoundaryProps } from 'expo-router';
import { useColorScheme, View } from 'react-native';
import { ErrorState } from '@/components/ui';
import { ThemeScope } from '@/lib/theme/ThemeScope';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <ThemeScope name={useColorScheme() === 'dark' ? 'dark' : 'light'}>
      <View className="flex-1 justify-center bg-page p-gutter">
        <ErrorState error={error} onRetry={retry} />
      </View>
    </ThemeScope>
  );
}
