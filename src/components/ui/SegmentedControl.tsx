import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SHADOWS, SIZES, SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  segments: readonly { value: Value; label: string; icon?: IconName }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" style={[styles.track, isLargeText && styles.wrappingTrack]}>
      {segments.map(({ value, label, icon }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'brand' : 'neutral';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            hitSlop={SPACING.xs}
            onPress={() => onSelect(value)}
            style={[styles.segment, isLargeText && styles.wideSegment, isSelected && styles.selected]}
          >
            {icon && <Icon name={icon} size={15} color={color} />}
            <AppText variant="label" color={color} align="center" style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surfaceMuted,
  },
  wrappingTrack: { flexWrap: 'wrap' },
  segment: {
    flex: 1,
    minHeight: SIZES.touchTarget - 2 * SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.tile,
  },
  wideSegment: { minWidth: '45%' },
  selected: {
    backgroundColor: colors.primaryContainer,
    borderWidth: 1,
    borderColor: colors.primary,
    boxShadow: SHADOWS.card,
  },
  label: { flexShrink: 1 },
}));
