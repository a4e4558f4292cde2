import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TEXT_VARIANTS, type ToneName } from '../../constants/theme';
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

/** Takes an equal share of its row. */
export function MetricCard({ label, value, icon, tone, onPress }: MetricCardProps): ReactElement {
  return (
    <Card accessible aria-label={`${label}: ${value}`} onPress={onPress} style={styles.card}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View>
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
  value: { minHeight: TEXT_VARIANTS.title.lineHeight },
});
