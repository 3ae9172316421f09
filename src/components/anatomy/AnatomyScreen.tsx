import {
  ANATOMY_LAYERS,
  FRAME_INDEX_BY_VIEW,
  type AnatomyLayer,
} from '@plinth/domain/anatomy/turntable';
import { capitalize } from 'es-toolkit/string';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { Badge, Chip, SegmentedControl, Text } from '@/components/ui';
import { getItemHref } from '@/lib/navigation';
import { BodyViewer } from './BodyViewer';

const LAYER_OPTIONS = ANATOMY_LAYERS.map((value) => ({ value, label: capitalize(value) }));

export function AnatomyScreen() {
  const [layer, setLayer] = useState<AnatomyLayer>('superficial');
  const [frameIndex, setFrameIndex] = useState<number>(FRAME_INDEX_BY_VIEW.front);
  const schematicBadge = (
    <View className="pr-2">
      <Badge tone="info" label="Schematic" />
    </View>
  );

  return (
    <Screen title="Anatomy 3D" actions={schematicBadge}>
      <View className="flex-1 gap-2.5 px-gutter pb-3">
        <SegmentedControl label="Layer" options={LAYER_OPTIONS} value={layer} onChange={setLayer} />
        <BodyViewer
          layer={layer}
          frameIndex={frameIndex}
          onRotate={setFrameIndex}
          onSelect={(id) => router.navigate(getItemHref({ type: 'anatomy', id }))}
        />
        <View role="radiogroup" aria-label="View" className="flex-row justify-center gap-2">
          {Object.entries(FRAME_INDEX_BY_VIEW).map(([view, index]) => (
            <Chip
              key={view}
              role="radio"
              label={capitalize(view)}
              isSelected={index === frameIndex}
              onPress={() => setFrameIndex(index)}
            />
          ))}
        </View>
        <Text variant="caption" color="muted" className="text-center">
          Drag to turn, pinch to zoom, tap to open
        </Text>
      </View>
    </Screen>
  );
}
