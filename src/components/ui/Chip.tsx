import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Shown after the label, usually an item count. */
  detail?: string;
  trailingIcon?: IconName;
  isSelected?: boolean;
  accessibilityHint?: string;
  onPress: () => void;
}

export function Chip({
  label,
  detail,
  trailingIcon,
  isSelected = false,
  accessibilityHint,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const detailColor = isSelected ? 'onPrimary' : 'neutral';
  return (
    <Touchable
      aria-label={detail === undefined ? label : `${label}, ${detail}`}
      aria-selected={isSelected}
      accessibilityHint={accessibilityHint}
      hitSlop={SPACING.xs}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {detail !== undefined && (
        <AppText variant="secondary" color={detailColor}>
          {detail}
        </AppText>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={14} color={detailColor} />}
    </Touchable>
  );
}

/** Scrolls its chips from edge to edge of the screen. Its parent has the screen margin. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    minHeight: SIZES.touchTarget - 2 * SPACING.xs,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.screen },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.xs },
}));
