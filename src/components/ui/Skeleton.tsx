import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';

const DEFAULT_BLOCK_HEIGHTS: readonly number[] = [72, 72, 72, 72];

/** Pulsing blocks with the heights of the cards that are loading. */
export function Skeleton({ blockHeights = DEFAULT_BLOCK_HEIGHTS }: { blockHeights?: readonly number[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(0.3);
  useEffect(() => opacity.set(withRepeat(withTiming(0.8, { duration: 700 }), -1, true)), [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View accessible aria-busy aria-label={t('common.loading')} style={[styles.blocks, animatedStyle]}>
      {blockHeights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  blocks: { gap: SPACING.md },
  block: { borderRadius: RADIUS.card, backgroundColor: colors.border },
}));
