import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { PALETTES } from '@/constants/theme';
import { usePackFileUri } from '@/lib/content/queries';

interface PackImageProps {
  path: string;
  aspectRatio: number;
  label: string;
}

/** An image from the pack. Its height is reserved, so nothing moves when it arrives. */
export function PackImage({ path, aspectRatio, label }: PackImageProps) {
  const { data: uri, isError } = usePackFileUri(path);
  return (
    <View
      className="w-full items-center justify-center gap-1 overflow-hidden rounded-md bg-surface-muted"
      style={{ aspectRatio }}
    >
      {uri ? (
        // White in every theme, because figures are transparent and have dark labels.
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel={label}
          recyclingKey={path}
          contentFit="contain"
          style={[StyleSheet.absoluteFill, { backgroundColor: PALETTES.light.surface }]}
        />
      ) : isError ? (
        <>
          <Icon icon={ImageOff} color="muted" />
          <Text variant="caption" color="muted" className="text-center">
            Not downloaded
          </Text>
        </>
      ) : (
        <ActivityIndicator accessible accessibilityLabel="Loading picture" />
      )}
    </View>
  );
}
