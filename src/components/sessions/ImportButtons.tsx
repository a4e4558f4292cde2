import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useIsPremium, usePremiumGate } from '../../hooks/premium/usePremiumGate';
import { Button } from '../ui/Button';

/** The two ways to import the first session. */
export function ImportButtons(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const requirePremium = usePremiumGate();
  return (
    <View style={styles.buttons}>
      <Button label={t('common.importSpreadsheet')} onPress={() => navigation.navigate('Import')} />
      <Button
        variant="secondary"
        label={t('sessions.importFromErp')}
        badgeLabel={isPremium ? undefined : t('common.premium')}
        onPress={() => requirePremium('erp', () => navigation.navigate('ErpImport'))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACING.sm } });
