import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
  type WithTimingConfig,
} from 'react-native-reanimated';

const ENTRY_OFFSET = 240;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 900;
const TIMING: WithTimingConfig = { duration: 200, easing: Easing.out(Easing.cubic) };

interface SheetMotion {
  dragGesture: PanGesture;
  animatedStyle: AnimatedStyle<ViewStyle>;
}

/** Slides a sheet in on mount, and calls `onDismiss` when it is dragged down. Reanimated applies reduce-motion. */
export function useSheetMotion(onDismiss: () => void): SheetMotion {
  const offset = useSharedValue(ENTRY_OFFSET);
  useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      // The sheet returns in either case, because onDismiss may ask for confirmation and leave it open.
      offset.set(withTiming(0, TIMING));
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) onDismiss();
    });

  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { dragGesture, animatedStyle };
}
