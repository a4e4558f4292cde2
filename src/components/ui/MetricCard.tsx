import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TEXT_VARIANTS, type ToneName } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

const MAX_TITLE_VARIANT_LENGTH = 5;

interface MetricCardProps {
  label: string;
  value: string;
  icon?: IconName;
  tone?: ToneName;
  onPress?: () => void;
}

/** Takes an equal share of its row, or a whole line of it with large text. */
export function MetricCard({ label, value, icon, tone, onPress }: MetricCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card
      accessible
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.card, isLargeText && styles.wideCard]}
    >
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={isLargeText && styles.wideTexts}>
        <AppText variant="secondary" color="neutral" numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </AppText>
        <AppText
          variant={value.length > MAX_TITLE_VARIANT_LENGTH ? 'section' : 'title'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.value}
        >
          {value}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: SPACING.sm, padding: SPACING.md },
  wideCard: { minWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  wideTexts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  value: { minHeight: TEXT_VARIANTS.title.lineHeight },
});
