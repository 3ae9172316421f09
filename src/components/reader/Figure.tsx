import type { FigureBlock } from '@plinth/domain/reader/document';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';
import { PackImage } from '@/components/shell/PackImage';
import { Icon } from '@/components/ui';
import { FigureViewer } from './FigureViewer';
import { useTypography } from './markdown/typography';

export function Figure({
  block: { image, text },
  caption,
}: {
  block: FigureBlock;
  caption: ReactNode;
}) {
  const { styles } = useTypography();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  if (!image) return <Text style={styles.caption}>{caption}</Text>;

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Enlarge figure: ${text}`}
        onPress={() => setIsViewerOpen(true)}
        className="gap-2 active:opacity-80"
      >
        <View className="overflow-hidden rounded-md border border-line">
          <PackImage {...image} label={text} />
        </View>
        <View className="flex-row gap-3">
          <Text style={[styles.caption, styles.listContent]}>{caption}</Text>
          <Icon icon={Maximize} color="muted" size={16} />
        </View>
      </Pressable>
      {isViewerOpen && (
        <FigureViewer image={image} caption={text} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}
