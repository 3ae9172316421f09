import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

interface ZoomOptions {
  maxScale: number;
  /** The size of the content at scale 1. */
  width: number;
  height: number;
}

/** Pinch and pan state for content that is scaled about its centre. */
export function useZoom({ maxScale, width, height }: ZoomOptions) {
  const scale = useSharedValue(1);
  /** Ahead of `scale` while it animates, so that quick button presses add up. */
  const targetScale = useSharedValue(1);
  const translation = useSharedValue({ x: 0, y: 0 });

  /** Limits a translation to the content's overflow, so zooming out re-centres it. */
  function clampTranslation({ x, y }: { x: number; y: number }, currentScale: number) {
    'worklet';
    const maxX = (width * (currentScale - 1)) / 2;
    const maxY = (height * (currentScale - 1)) / 2;
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  const pinchGesture = Gesture.Pinch().onChange(({ scaleChange }) => {
    targetScale.set(clamp(scale.get() * scaleChange, 1, maxScale));
    scale.set(targetScale.get());
  });
  const panGesture = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y } = clampTranslation(translation.get(), scale.get());
      translation.set(clampTranslation({ x: x + changeX, y: y + changeY }, scale.get()));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = clampTranslation(translation.get(), scale.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  function stepScale(step: number): void {
    const nextScale = clamp(Math.round(targetScale.get()) + step, 1, maxScale);
    targetScale.set(nextScale);
    scale.set(withTiming(nextScale, { duration: 160 }));
  }

  /** Converts an offset from the viewport's centre to content coordinates from 0 to 1. */
  function getContentPoint(offsetX: number, offsetY: number) {
    const { x, y } = clampTranslation(translation.get(), scale.get());
    return {
      x: 0.5 + (offsetX - x) / (width * scale.get()),
      y: 0.5 + (offsetY - y) / (height * scale.get()),
    };
  }

  // A pinch seldom ends at exactly 1.
  const isZoomedIn = () => targetScale.get() > 1.1;

  return { pinchGesture, panGesture, animatedStyle, stepScale, getContentPoint, isZoomedIn };
}
