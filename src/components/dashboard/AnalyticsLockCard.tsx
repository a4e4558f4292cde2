import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { PremiumCard } from '../premium/PremiumCard';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';

interface AnalyticsLockCardProps {
  title: string;
  message: string;
  buttonLabel: string;
}

/** Replaces premium analytics for a free user. It describes them in words, and shows no sample figures. */
export function AnalyticsLockCard({ title, message, buttonLabel }: AnalyticsLockCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PremiumCard>
      <View style={styles.overline}>
        <Icon name="lock" size={13} color="brand" />
        <AppText variant="overline" color="brand">
          {t('common.premium')}
        </AppText>
      </View>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText variant="secondary">{message}</AppText>
      <Button
        variant="secondary"
        isCompact
        trailingIcon="arrow-right"
        label={buttonLabel}
        onPress={() => navigation.navigate('Paywall', { feature: 'analytics' })}
        style={styles.button}
      />
    </PremiumCard>
  );
}

const styles = StyleSheet.create({
  overline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  button: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
