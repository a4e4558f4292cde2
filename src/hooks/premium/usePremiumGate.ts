import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { isPremiumUsable, type PremiumFeature } from '../../domain/entitlement';
import { useEntitlementStore } from '../../store/entitlementStore';

export function useIsPremium(): boolean {
  return useEntitlementStore((state) => isPremiumUsable(state.entitlement, state.evaluationTime));
}

/** Returns a function that runs `action` at once for a premium user, and after a purchase for anyone else. */
export function usePremiumGate(): (feature: PremiumFeature, action: () => void) => void {
  const isPremium = useIsPremium();
  const navigation = useNavigation();
  return useCallback(
    (feature, action) => {
      if (isPremium) {
        action();
      } else {
        useEntitlementStore.setState({ pendingAction: action });
        navigation.navigate('Paywall', { feature });
      }
    },
    [isPremium, navigation],
  );
}
