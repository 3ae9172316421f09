import { PICTURE_ASPECT_RATIO } from '@plinth/domain/pack/library';
import { useQuery } from '@tanstack/react-query';
import { delay } from 'es-toolkit/promise';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui';
import { RADII } from '@/constants/theme';
import { useAccount } from '@/lib/account/context';
import { usePalette } from '@/lib/theme/ThemeScope';

const styles = StyleSheet.create({
  frame: { width: 84, height: 84 / PICTURE_ASPECT_RATIO, borderRadius: RADII.sm },
});
/** A row that is recycled within this time, as during a fling, never requests its picture. */
const LOAD_DELAY_MS = 80;

/** Decorative: the row beside it names the entry. */
export function Thumbnail({ path }: { path: string }) {
  const { content } = useAccount();
  const { data: uri, isLoadingError } = useQuery({
    queryKey: ['pack', path, 'thumbnail-uri'],
    queryFn: ({ signal }) => delay(LOAD_DELAY_MS, { signal }).then(() => content.getUri(path)),
    staleTime: Infinity,
  });
  const frameStyle = [styles.frame, { backgroundColor: usePalette().surfaceMuted }];
  if (isLoadingError) {
    return (
      <View className="items-center justify-center" style={frameStyle}>
        <Icon icon={ImageOff} color="muted" />
      </View>
    );
  }
  // Mounted while `uri` is undefined too, so that a recycled row keeps its native image view.
  return <Image aria-hidden source={uri} recyclingKey={path} style={frameStyle} />;
}
