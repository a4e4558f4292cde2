import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { PremiumFeature } from '../../domain/entitlement';
import { useEntitlementStore } from '../../store/entitlementStore';
import { showSnackbar } from '../../store/snackbarStore';
import { useAppContext } from '../useAppContext';
import { useIsPremium } from './usePremiumGate';

/** When premium becomes usable, closes a Paywall that was opened for `feature` and runs the action that opened it. */
export function useContinueToFeature(feature: PremiumFeature | undefined): void {
  const { t } = useTranslation();
  const { haptics } = useAppContext();
  const navigation = useNavigation();
  const shouldContinue = useIsPremium() && feature !== undefined;

  const continueToFeature = useEffectEvent(() => {
    const { pendingAction } = useEntitlementStore.getState();
    haptics.playHaptic('success');
    showSnackbar({ kind: 'success', text: t('paywall.unlocked') });
    navigation.goBack();
    pendingAction?.();
  });

  useEffect(() => {
    if (shouldContinue) continueToFeature();
  }, [shouldContinue]);

  // A Paywall that closes without a purchase discards the action.
  useEffect(() => {
    return () => useEntitlementStore.setState({ pendingAction: null });
  }, []);
}
