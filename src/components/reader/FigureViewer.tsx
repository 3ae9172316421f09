import type { FigureImage } from '@plinth/domain/reader/document';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PackImage } from '@/components/shell/PackImage';
import { IconButton, ModalLayer, Text } from '@/components/ui';
import { useZoom } from '@/lib/hooks/use-zoom';

const MAX_HEIGHT_SHARE = 0.65;

interface FigureViewerProps {
  image: FigureImage;
  caption: string;
  onClose(): void;
}

export function FigureViewer({ image, caption, onClose }: FigureViewerProps) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const width = Math.min(
    windowSize.width - left - right,
    windowSize.height * MAX_HEIGHT_SHARE * image.aspectRatio,
  );
  const zoom = useZoom({ maxScale: 4, width, height: width / image.aspectRatio });

  return (
    <ModalLayer label="Figure" onClose={onClose}>
      <View
        className="flex-1 bg-page"
        style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
      >
        <View className="flex-row p-1.5">
          <IconButton icon={X} label="Close" onPress={onClose} className="mr-auto" />
          <IconButton icon={ZoomOut} label="Zoom out" onPress={() => zoom.stepScale(-1)} />
          <IconButton icon={ZoomIn} label="Zoom in" onPress={() => zoom.stepScale(1)} />
        </View>
        <GestureDetector gesture={Gesture.Simultaneous(zoom.pinchGesture, zoom.panGesture)}>
          <View collapsable={false} className="flex-1 items-center justify-center overflow-hidden">
            <Animated.View style={[{ width, pointerEvents: 'none' }, zoom.animatedStyle]}>
              <PackImage {...image} label={caption} />
            </Animated.View>
          </View>
        </GestureDetector>
        <Text variant="small" color="muted" numberOfLines={4} className="p-5 text-center">
          {caption}
        </Text>
      </View>
    </ModalLayer>
  );
}
