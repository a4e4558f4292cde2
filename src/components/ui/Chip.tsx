import { createContext, use, useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** Scrolls the enclosing ChipRow so that the given content offset is at its centre. */
const CenterChipContext = createContext<((centerX: number) => void) | null>(null);

interface ChipProps {
  label: string;
  /** Shown after the label, usually an item count. */
  detail?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  accessibilityHint?: string;
  onPress: () => void;
}

export function Chip({
  label,
  detail,
  icon,
  trailingIcon,
  isSelected = false,
  accessibilityHint,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const detailColor = isSelected ? 'onPrimary' : 'neutral';
  const centerChip = use(CenterChipContext);
  const [centerX, setCenterX] = useState(0);
  useEffect(() => {
    if (isSelected) centerChip?.(centerX);
  }, [centerChip, centerX, isSelected]);

  return (
    <Touchable
      aria-label={detail === undefined ? label : `${label}, ${detail}`}
      aria-selected={isSelected}
      accessibilityHint={accessibilityHint}
      hitSlop={SPACING.xs}
      onLayout={({ nativeEvent: { layout } }) => setCenterX(layout.x + layout.width / 2)}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={14} color={detailColor} />}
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

/** Scrolls its chips from edge to edge of the screen, and keeps the selected one in view. Its parent has the screen margin. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const [rowWidth, setRowWidth] = useState(0);
  const centerChip = useCallback(
    (centerX: number) => {
      if (rowWidth > 0) scrollViewRef.current?.scrollTo({ x: Math.max(centerX - rowWidth / 2, 0) });
    },
    [rowWidth],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      <CenterChipContext value={centerChip}>{children}</CenterChipContext>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    minHeight: SIZES.touchTarget - 2 * SPACING.xs,
    maxWidth: 280,
    flexShrink: 1,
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
