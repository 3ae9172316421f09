import { PAIN_RANGE } from '@plinth/domain/records/fields';
import { View } from 'react-native';
import { Slider, Text } from '@/components/ui';

interface PainSliderProps {
  /** Null means not recorded. */
  value: number | null;
  onChange(value: number): void;
}

export function PainSlider(props: PainSliderProps) {
  return (
    <View>
      <Slider label="pain level" {...PAIN_RANGE} {...props} />
      <View className="flex-row justify-between gap-3 px-1">
        <Text variant="caption" color="muted">
          0 No pain
        </Text>
        <Text variant="caption" color="muted" className="shrink text-right">
          10 Worst imaginable
        </Text>
      </View>
    </View>
  );
}
