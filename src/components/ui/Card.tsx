import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Touchable } from './Touchable';

interface CardProps extends AccessibilityProps {
  children: ReactNode;
  /** `banner` is the peach card that holds the main figure of a screen. */
  variant?: 'surface' | 'banner';
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ variant = 'surface', onPress, style, ...contentProps }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles[variant], style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...contentProps} />
  ) : (
    <View style={cardStyle} {...contentProps} />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  surface: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  banner: { padding: SPACING.lg, borderRadius: RADIUS.card, backgroundColor: colors.primaryContainer },
}));
