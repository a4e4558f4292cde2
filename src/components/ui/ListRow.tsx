import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { SIZES, SPACING, type ToneName } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { buildAccessibilityLabel } from './accessibilityLabel';
import { AppText, type ContentColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ContentColor;
  maxTitleLineCount?: number;
  subtitle?: string;
  /** Shown at the end of the row. */
  value?: string;
  icon?: IconName;
  tone?: ToneName;
  /** Replaces the chevron of a pressable row. `null` removes it. */
  trailing?: ReactNode;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  maxTitleLineCount,
  subtitle,
  value,
  icon,
  tone,
  onPress,
  disabled,
  trailing = onPress && <Icon name="chevron-right" color="neutral" />,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const rowStyle = [styles.row, isLargeText && styles.wrappingRow];
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={[styles.texts, isLargeText && styles.wideTexts]}>
        <AppText variant="bodyStrong" color={titleColor} numberOfLines={maxTitleLineCount}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color="neutral">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color="neutral" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View style={rowStyle} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  const label = buildAccessibilityLabel([title, subtitle, value]);
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={rowStyle} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: SPACING.xs },
  texts: { flex: 1 },
  wideTexts: { minWidth: '55%' },
  value: { maxWidth: '55%' },
});
