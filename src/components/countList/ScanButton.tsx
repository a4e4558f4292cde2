import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { useIsPremium, usePremiumGate } from '../../hooks/premium/usePremiumGate';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { Button } from '../ui/Button';

export function ScanButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const requirePremium = usePremiumGate();
  const tabBarInset = useTabBarInset();
  return (
    <View style={[styles.container, { bottom: tabBarInset }]}>
      <Button
        icon="maximize"
        trailingIcon={isPremium ? undefined : 'lock'}
        label={t('countList.scan')}
        onPress={() => requirePremium('scanner', () => navigation.navigate('Scanner'))}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', right: SPACING.screen, borderRadius: RADIUS.pill, boxShadow: SHADOWS.floating },
  button: { paddingHorizontal: SPACING.screen, borderRadius: RADIUS.pill },
});
