import { findStructureAt } from '@plinth/domain/anatomy/hit-map';
import { FRAME_COUNT, FRAME_SIZE, type AnatomyLayer } from '@plinth/domain/anatomy/turntable';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useSharedValue } from 'react-native-reanimated';
import { IconButton } from '@/components/ui';
import { useZoom } from '@/lib/hooks/use-zoom';
import { BodyFrames } from './BodyFrames';
import { ANATOMY_HIT_MAPS } from './frames';

const MAX_SCALE = 3;
const DRAG_DISTANCE_PER_FRAME = 14;
const FRAME_ASPECT_RATIO = FRAME_SIZE.width / FRAME_SIZE.height;

interface BodyViewerProps {
  layer: AnatomyLayer;
  frameIndex: number;
  onRotate(frameIndex: number): void;
  onSelect(structureId: string): void;
}

export function BodyViewer({ layer, frameIndex, onRotate, onSelect }: BodyViewerProps) {
  const [stageSize, setStageSize] = useState({ width: 0, height: 0 });
  const [isRotating, setIsRotating] = useState(false);
  const dragStartIndex = useSharedValue(0);
  const height = Math.min(stageSize.height, stageSize.width / FRAME_ASPECT_RATIO);
  const width = height * FRAME_ASPECT_RATIO;
  const zoom = useZoom({ maxScale: MAX_SCALE, width, height });

  const rotateToFrame = (index: number) =>
    onRotate(((index % FRAME_COUNT) + FRAME_COUNT) % FRAME_COUNT);

  // While zoomed in, the same drag pans instead.
  const rotateGesture = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onStart(() => {
      dragStartIndex.set(frameIndex);
      setIsRotating(!zoom.isZoomedIn());
    })
    .onUpdate(({ translationX }) => {
      if (!zoom.isZoomedIn())
        rotateToFrame(dragStartIndex.get() + Math.round(translationX / DRAG_DISTANCE_PER_FRAME));
    })
    .onFinalize(() => setIsRotating(false));

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(8)
    .onStart((event) => {
      const { x, y } = zoom.getContentPoint(
        event.x - stageSize.width / 2,
        event.y - stageSize.height / 2,
      );
      const structureId = findStructureAt(ANATOMY_HIT_MAPS[layer], frameIndex, x, y);
      if (structureId) onSelect(structureId);
    });

  return (
    <View className="flex-1 overflow-hidden rounded-lg border border-line bg-surface">
      <GestureDetector
        gesture={Gesture.Race(
          Gesture.Simultaneous(zoom.pinchGesture, zoom.panGesture, rotateGesture),
          tapGesture,
        )}
      >
        <View
          accessible
          collapsable={false}
          role="img"
          aria-label={`Body, ${layer} layer, turned ${(360 * frameIndex) / FRAME_COUNT} degrees`}
          onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}
          className="flex-1 items-center justify-center"
        >
          <Animated.View
            testID="body-frame"
            style={[
              { position: 'absolute', width, height, pointerEvents: 'none' },
              zoom.animatedStyle,
            ]}
          >
            <BodyFrames layer={layer} frameIndex={frameIndex} isRotating={isRotating} />
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute bottom-2 left-2 rounded-full border border-line bg-surface">
        <IconButton
          icon={RotateCw}
          label="Turn left"
          onPress={() => rotateToFrame(frameIndex - 1)}
        />
        <IconButton
          icon={RotateCcw}
          label="Turn right"
          onPress={() => rotateToFrame(frameIndex + 1)}
        />
      </View>
      <View className="absolute bottom-2 right-2 rounded-full border border-line bg-surface">
        <IconButton icon={ZoomIn} label="Zoom in" onPress={() => zoom.stepScale(1)} />
        <IconButton icon={ZoomOut} label="Zoom out" onPress={() => zoom.stepScale(-1)} />
      </View>
    </View>
  );
}
