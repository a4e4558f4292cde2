import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { joinDetails } from '../../domain/itemText';
import type { ItemQuantities } from '../../domain/variance';
import { useStatusBadge } from '../../hooks/items/useStatusBadge';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { ErrorText } from '../ui/ErrorText';
import { Icon } from '../ui/Icon';

interface QuantityBannerProps {
  label: string;
  quantities: ItemQuantities;
  isExpectedHidden: boolean;
  errorText?: string;
  /** The counted figure. */
  children: ReactNode;
}

const MAX_LARGE_EXPECTED_LENGTH = 7;

export function QuantityBanner({
  label,
  quantities,
  isExpectedHidden,
  errorText,
  children,
}: QuantityBannerProps): ReactElement {
  const isShortScreen = useIsShortScreen();
  return (
    <Card variant="banner" style={isShortScreen && styles.denseBanner}>
      <View style={styles.columns}>
        <View style={styles.countedColumn}>
          <AppText variant="overline" color="neutral">
            {label}
          </AppText>
          {children}
        </View>
        {isExpectedHidden ? (
          <BlindCountLabel />
        ) : (
          <ExpectedColumn quantities={quantities} hasStatus={errorText === undefined} />
        )}
      </View>
      {errorText !== undefined && <ErrorText variant="label" text={errorText} />}
    </Card>
  );
}

function ExpectedColumn({ quantities, hasStatus }: { quantities: ItemQuantities; hasStatus: boolean }): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const expectedText = useFormatters().formatQuantity(quantities.expectedQty);
  const { label, tone } = useStatusBadge(quantities, false);
  return (
    <View style={styles.expectedColumn}>
      <View accessible aria-label={t('itemDetail.expectedLabel', { quantity: expectedText })} style={styles.expected}>
        <AppText variant="overline" color="neutral">
          {t('itemDetail.expected')}
        </AppText>
        <AppText variant={expectedText.length > MAX_LARGE_EXPECTED_LENGTH ? 'bodyStrong' : 'title'}>
          {expectedText}
        </AppText>
      </View>
      {hasStatus && (
        <View style={[styles.badgeOutline, { borderColor: tones[tone].fill }]}>
          <Badge tone={tone} label={joinDetails([label, tone === 'red' && t('common.itemStatus.critical')])} />
        </View>
      )}
    </View>
  );
}

function BlindCountLabel(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.blindLabel}>
      <Icon name="eye-off" size={13} color="neutral" />
      <AppText variant="overline" color="neutral">
        {t('itemDetail.blindCount')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  denseBanner: { paddingVertical: SPACING.sm },
  columns: { flexDirection: 'row', gap: SPACING.sm },
  countedColumn: { flex: 1 },
  expectedColumn: { maxWidth: '52%', alignItems: 'flex-end', justifyContent: 'space-between', gap: SPACING.xs },
  expected: { alignItems: 'flex-end', gap: SPACING.xs },
  // The background of an orange badge is almost that of the banner.
  badgeOutline: { maxWidth: '100%', borderWidth: 1, borderRadius: RADIUS.input + 1 },
  blindLabel: { alignSelf: 'flex-start', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
