import type { AnatomyLayer } from '@plinth/domain/anatomy/turntable';
import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { ANATOMY_FRAMES } from './frames';

// expo-image decodes to the layout size. Laid out at half size and scaled up, the 24 previews take
// about a tenth of the memory of 24 full frames.
const HALF_SIZE_STYLE: ViewStyle = {
  position: 'absolute',
  left: '25%',
  top: '25%',
  width: '50%',
  height: '50%',
  transform: [{ scale: 2 }],
};

const PreviewFrame = memo(function PreviewFrame({
  source,
  isVisible,
}: {
  source: number;
  isVisible: boolean;
}) {
  return (
    <Image
      source={source}
      accessibilityLabel=""
      style={[StyleSheet.absoluteFill, { opacity: isVisible ? 1 : 0 }]}
    />
  );
});

interface BodyFramesProps {
  layer: AnatomyLayer;
  frameIndex: number;
  isRotating: boolean;
}

/** All previews stay mounted, so rotating loads nothing. The full frame covers them at rest. */
export function BodyFrames({ layer, frameIndex, isRotating }: BodyFramesProps) {
  const sources = ANATOMY_FRAMES[layer];
  return (
    <View aria-hidden className="flex-1">
      <View style={HALF_SIZE_STYLE}>
        {sources.map((source, index) => (
          <PreviewFrame key={index} source={source} isVisible={index === frameIndex} />
        ))}
      </View>
      {!isRotating && (
        <Image
          key={`${layer}-${frameIndex}`}
          source={sources[frameIndex]}
          accessibilityLabel=""
          allowDownscaling={false}
          priority="high"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
