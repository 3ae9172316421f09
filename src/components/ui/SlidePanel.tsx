import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ModalLayer } from './ModalLayer';

const SLIDE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 600;

interface SlidePanelProps {
  edge: 'bottom' | 'right';
  label: string;
  isOpen: boolean;
  onClose(): void;
  style: ViewStyle;
  /** Defaults to true. */
  hasScrim?: boolean;
  /** Attach `dismissGesture` to the area that drags the panel closed. */
  children(dismissGesture: PanGesture): ReactNode;
}

function AnimatedPanel({
  edge,
  label,
  isOpen,
  onClose,
  style,
  hasScrim = true,
  children,
}: SlidePanelProps) {
  const isBottom = edge === 'bottom';
  const openFraction = useSharedValue(0);
  const dragDistance = useSharedValue(0);

  useEffect(() => {
    openFraction.set(withTiming(isOpen ? 1 : 0, SLIDE_TIMING));
  }, [isOpen, openFraction]);

  const axisGesture = isBottom
    ? Gesture.Pan().activeOffsetY(8)
    : Gesture.Pan().activeOffsetX(12).failOffsetY([-12, 12]);
  const dismissGesture = axisGesture
    .onUpdate((event) => {
      'worklet';
      dragDistance.set(Math.max(0, isBottom ? event.translationY : event.translationX));
    })
    .onEnd((event) => {
      'worklet';
      const velocity = isBottom ? event.velocityY : event.velocityX;
      if (dragDistance.get() > DISMISS_DISTANCE || velocity > DISMISS_VELOCITY)
        scheduleOnRN(onClose);
      dragDistance.set(withTiming(0, SLIDE_TIMING));
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const panelStyle = useAnimatedStyle(() => {
    const hiddenPercent = `${(1 - openFraction.get()) * 100}%` as const;
    return {
      transform: isBottom
        ? [{ translateY: hiddenPercent }, { translateY: dragDistance.get() }]
        : [{ translateX: hiddenPercent }, { translateX: dragDistance.get() }],
    };
  });

  return (
    <ModalLayer label={label} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          overflow: 'hidden',
          flexDirection: isBottom ? 'column' : 'row',
          justifyContent: 'flex-end',
        }}
      >
        <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
          <Pressable
            testID="backdrop"
            role="button"
            aria-label={`Dismiss ${label}`}
            onPress={() => onClose()}
            className={hasScrim ? 'flex-1 bg-scrim' : 'flex-1'}
          />
        </Animated.View>
        <Animated.View style={[style, panelStyle]}>{children(dismissGesture)}</Animated.View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

/** A modal panel that slides in from `edge`. It is mounted only while open or sliding out. */
export function SlidePanel(props: SlidePanelProps) {
  const { isOpen } = props;
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isOpen || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), SLIDE_TIMING.duration);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  return isMounted ? <AnimatedPanel {...props} /> : null;
}
