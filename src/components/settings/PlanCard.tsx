import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useSubscriptionSummary } from '../../hooks/premium/useSubscriptionSummary';
import { PremiumCard } from '../premium/PremiumCard';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

export function PlanCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phase, statusText } = useSubscriptionSummary();
  return (
    <PremiumCard>
      <View style={styles.header}>
        <View accessible>
          <AppText variant="overline" color="brand">
            {t('settings.plan.title')}
          </AppText>
          <AppText variant="title">{t(`settings.plan.${phase}.name`)}</AppText>
        </View>
        <Button isCompact label={t(`settings.plan.${phase}.action`)} onPress={() => navigation.navigate('Paywall')} />
      </View>
      <AppText variant="secondary">{statusText}</AppText>
    </PremiumCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
