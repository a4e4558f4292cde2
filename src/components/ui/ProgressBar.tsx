import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Rect, Svg } from 'react-native-svg';

import type { ToneName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

const AnimatedRect = Animated.createAnimatedComponent(Rect);

const ANIMATION_DURATION_MS = 400;
const MAX_CORNER_RADIUS = 6;
// A fraction above 0 stays visible however small it is.
const MIN_FILL_WIDTH = 4;

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: ToneName;
  height?: number;
  trackColor?: string;
}

export function ProgressBar({
  label,
  fraction,
  tone = 'brand',
  height = 10,
  trackColor,
}: ProgressBarProps): ReactElement {
  const { colors, tones } = useTheme();
  const [trackWidth, setTrackWidth] = useState(0);
  const fillWidth = useSharedValue(0);
  const cornerRadius = Math.min(height / 2, MAX_CORNER_RADIUS);

  useEffect(() => {
    const targetWidth = fraction > 0 ? Math.max(fraction * trackWidth, MIN_FILL_WIDTH) : 0;
    fillWidth.set(withTiming(targetWidth, { duration: ANIMATION_DURATION_MS }));
  }, [fillWidth, fraction, trackWidth]);
  const fillProps = useAnimatedProps(() => ({ width: fillWidth.get() }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(fraction * 100)}
      onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={height}>
        <Rect width="100%" height={height} rx={cornerRadius} fill={trackColor ?? colors.surfaceMuted} />
        <AnimatedRect animatedProps={fillProps} height={height} rx={cornerRadius} fill={tones[tone].fill} />
      </Svg>
    </View>
  );
}
