import { PICTURE_ASPECT_RATIO } from '@plinth/domain/pack/library';
import { useQuery } from '@tanstack/react-query';
import { delay } from 'es-toolkit/promise';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui';
import { useAccount } from '@/lib/account/context';

const styles = StyleSheet.create({ frame: { width: 84, height: 84 / PICTURE_ASPECT_RATIO } });
/** A row that is recycled within this time, as during a fling, never requests its picture. */
const LOAD_DELAY_MS = 80;

/** Decorative: the row beside it names the entry. */
export function Thumbnail({ path }: { path: string }) {
  const { content } = useAccount();
  const { data: uri, isError } = useQuery({
    queryKey: ['pack', path, 'thumbnail-uri'],
    queryFn: ({ signal }) => delay(LOAD_DELAY_MS, { signal }).then(() => content.getUri(path)),
    staleTime: Infinity,
  });
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-sm bg-surface-muted"
      style={styles.frame}
    >
      {uri ? (
        <Image source={{ uri }} recyclingKey={path} style={StyleSheet.absoluteFill} />
      ) : (
        isError && <Icon icon={ImageOff} color="muted" />
      )}
    </View>
  );
}
