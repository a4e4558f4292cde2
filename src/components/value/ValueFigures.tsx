import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type ToneName } from '../../constants/theme';
import type { ValueSummary } from '../../domain/money';
import { useTheme } from '../../hooks/useTheme';
import { useMoneyFormatters } from '../../hooks/value/useMoneyFormatters';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { LabeledValue } from '../ui/LabeledValue';

// A longer amount does not fit a 360-point screen in the headline font.
const MAX_HEADLINE_LENGTH = 17;

interface ValueFiguresProps {
  summary: ValueSummary;
  currencyCode: string;
}

export function ValueFigures({ summary, currencyCode }: ValueFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney } = useMoneyFormatters(currencyCode);
  const netAmount = formatSignedMoney(summary.net);
  const countedAmount = formatMoney(summary.counted);
  return (
    <View style={styles.figures}>
      <LabeledValue
        label={t('variance.value.net')}
        value={netAmount}
        valueVariant={netAmount.length > MAX_HEADLINE_LENGTH ? 'section' : 'headline'}
      />
      <View style={styles.row}>
        <AmountTile
          tone="red"
          icon="trending-down"
          label={t('variance.value.shortage')}
          amount={formatSignedMoney(summary.shortage)}
        />
        <AmountTile
          tone="green"
          icon="trending-up"
          label={t('variance.value.surplus')}
          amount={formatSignedMoney(summary.surplus)}
        />
      </View>
      <View accessible aria-label={`${t('variance.value.counted')}: ${countedAmount}`} style={styles.row}>
        <AppText color="neutral">{t('variance.value.counted')}</AppText>
        <AppText variant="bodyStrong">{countedAmount}</AppText>
      </View>
      {summary.uncostedItemCount > 0 && (
        <AppText variant="secondary" color="neutral">
          {t('variance.value.uncosted', { count: summary.uncostedItemCount })}
        </AppText>
      )}
    </View>
  );
}

interface AmountTileProps {
  label: string;
  amount: string;
  icon: IconName;
  tone: ToneName;
}

function AmountTile({ label, amount, icon, tone }: AmountTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible aria-label={`${label}: ${amount}`} style={[styles.tile, { backgroundColor: colors.surfaceMuted }]}>
      <View style={styles.tileLabel}>
        <Icon name={icon} size={14} color={tone} />
        <AppText variant="secondary" color="neutral">
          {label}
        </AppText>
      </View>
      <AppText variant="button" color={tone}>
        {amount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: SPACING.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  tile: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', padding: SPACING.md, borderRadius: RADIUS.input },
  tileLabel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
