import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SWIPE_DISTANCE = 90;
/** A release is projected this far ahead, so that a short, fast swipe also dismisses the card. */
const PROJECTION_SECONDS = 0.1;
const EXIT_DURATION_MS = 180;
const DEGREES_PER_POINT = 0.03;

type SwipeDirection = 'left' | 'right';

/** Drags one card horizontally. `onDismiss` is called once, after the card has left the screen. */
export function useCardSwipe(onDismiss: (direction: SwipeDirection) => void) {
  const exitDistance = useWindowDimensions().width * 1.3;
  const offsetX = useSharedValue(0);
  const isDismissed = useSharedValue(false);

  function dismissCard(direction: SwipeDirection): void {
    'worklet';
    if (isDismissed.get()) return;
    isDismissed.set(true);
    const targetX = direction === 'right' ? exitDistance : -exitDistance;
    offsetX.set(
      withTiming(targetX, { duration: EXIT_DURATION_MS }, (isFinished) => {
        'worklet';
        if (isFinished) scheduleOnRN(onDismiss, direction);
      }),
    );
  }

  const gesture = Gesture.Pan()
    .activeOffsetX([-10, 10])
    .failOffsetY([-20, 20])
    .onUpdate(({ translationX }) => {
      'worklet';
      if (!isDismissed.get()) offsetX.set(translationX);
    })
    .onEnd(({ translationX, velocityX }, isSuccessful) => {
      'worklet';
      if (isDismissed.get()) return;
      // Negative when the finger is moving back across the centre, which cancels the swipe.
      const projectedDistance =
        Math.sign(translationX) * (translationX + velocityX * PROJECTION_SECONDS);
      if (isSuccessful && projectedDistance > SWIPE_DISTANCE) {
        dismissCard(translationX > 0 ? 'right' : 'left');
      } else {
        offsetX.set(withSpring(0));
      }
    });

  const cardStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { rotate: `${offsetX.get() * DEGREES_PER_POINT}deg` },
    ],
  }));
  const rightLabelStyle = useAnimatedStyle(() => ({
    opacity: clamp(offsetX.get() / SWIPE_DISTANCE, 0, 1),
  }));
  const leftLabelStyle = useAnimatedStyle(() => ({
    opacity: clamp(-offsetX.get() / SWIPE_DISTANCE, 0, 1),
  }));

  return { gesture, dismissCard, cardStyle, rightLabelStyle, leftLabelStyle };
}
