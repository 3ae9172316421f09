import { selectionAsync } from 'expo-haptics';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from './IconButton';

const THUMB_SIZE = 28;

interface SliderProps {
  label: string;
  min: number;
  max: number;
  /** Null until the user touches the slider: it then shows no thumb. */
  value: number | null;
  onChange(value: number): void;
}

/** An integer slider. Platform sliders have no unanswered state, which clinical scores need. */
export function Slider({ label, min, max, value, onChange }: SliderProps) {
  const [width, setWidth] = useState(0);
  const travel = Math.max(1, width - THUMB_SIZE);
  const thumbOffset = (((value ?? min) - min) / (max - min)) * travel;

  function selectValue(candidate: number): void {
    const nextValue = Math.min(max, Math.max(min, Math.round(candidate)));
    if (nextValue === value) return;
    void selectionAsync();
    onChange(nextValue);
  }
  const stepValue = (step: number) => selectValue(value === null ? min : value + step);
  const selectAtPoint = ({ x }: { x: number }) =>
    selectValue(min + ((x - THUMB_SIZE / 2) / travel) * (max - min));

  // A vertical drag fails both gestures, so scrolling over the slider does not answer it.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-6, 6])
      .failOffsetY([-12, 12])
      .onUpdate(selectAtPoint),
    Gesture.Tap().runOnJS(true).maxDistance(8).onStart(selectAtPoint),
  );

  return (
    <View className="flex-row items-center">
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        disabled={value === min}
        onPress={() => stepValue(-1)}
      />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          // iOS maps no trait to role="slider", so VoiceOver could not adjust the value.
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value ?? undefined}
          aria-valuetext={value === null ? 'Not set' : String(value)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={(event) =>
            stepValue(event.nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          className="h-11 flex-1 justify-center"
        >
          <View className="h-2.5 flex-row items-center justify-between rounded-full bg-line px-3">
            {Array.from({ length: max - min + 1 }, (_, index) => (
              <View key={index} className="h-1 w-1 rounded-full bg-line-strong" />
            ))}
          </View>
          {value !== null && (
            <>
              <View
                className="absolute h-2.5 rounded-full bg-accent"
                style={{ width: thumbOffset + THUMB_SIZE / 2 }}
              />
              <View
                className="absolute rounded-full border-4 border-accent bg-surface"
                style={{ left: thumbOffset, width: THUMB_SIZE, height: THUMB_SIZE }}
              />
            </>
          )}
        </View>
      </GestureDetector>
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        disabled={value === max}
        onPress={() => stepValue(1)}
      />
    </View>
  );
}
