import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { AppText, getContentColor, type ContentColor } from './AppText';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** A small pill, for use inside a card or a row. */
  isCompact?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  badgeLabel?: string;
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_COLORS: Record<ButtonVariant, ContentColor> = {
  primary: 'onPrimary',
  secondary: 'text',
  text: 'brand',
  danger: 'red',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact = false,
  icon,
  trailingIcon,
  badgeLabel,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  // A disabled primary button often says what is missing, so it turns grey instead of fading.
  const isMuted = disabled && variant === 'primary';
  const color = isMuted ? 'neutral' : CONTENT_COLORS[variant];
  const iconSize = isCompact ? 16 : 18;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      accessibilityHint={badgeLabel}
      disabled={disabled || isLoading}
      hitSlop={isCompact ? SPACING.xs : undefined}
      onPress={onPress}
      style={[styles.button, styles[variant], isMuted && styles.muted, isCompact && styles.compact, style]}
    >
      {isLoading && <ActivityIndicator color={getContentColor(theme, color)} />}
      {icon && !isLoading && <Icon name={icon} size={iconSize} color={color} />}
      <AppText variant={isCompact ? 'label' : 'button'} color={color} align="center" style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={color} />}
      {badgeLabel !== undefined && <Badge tone="brand" label={badgeLabel} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: SIZES.touchTarget - 2 * SPACING.xs, borderRadius: RADIUS.pill },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  text: { paddingHorizontal: SPACING.sm },
  danger: { backgroundColor: tones.red.container },
  muted: { opacity: 1, backgroundColor: colors.border },
  label: { flexShrink: 1 },
}));
