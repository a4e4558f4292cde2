import { useEffect } from 'react';
import { AppState } from 'react-native';

import { getPhaseEndTime } from '../../domain/entitlement';
import { DAY_MS } from '../../domain/time';
import { useEntitlementStore } from '../../store/entitlementStore';
import { useAppContext } from '../useAppContext';

// A month in milliseconds exceeds the 32-bit delay of setTimeout.
const MAX_DELAY_MS = DAY_MS;

/** Checks the entitlement at start, on return to the foreground, and when the subscription or its grace period ends. */
export function useEntitlementRefresh(): void {
  const { clock, scheduler, subscriptionService } = useAppContext();

  useEffect(() => {
    let cancelTimer: (() => void) | undefined;

    function checkEntitlement(): void {
      useEntitlementStore.setState({ evaluationTime: clock.getTime() });
      // The cached entitlement stays in force when the store cannot be reached.
      subscriptionService.refreshEntitlement().catch(() => undefined);
    }

    const unsubscribe = useEntitlementStore.subscribe(({ entitlement, evaluationTime }) => {
      cancelTimer?.();
      const phaseEndTime = getPhaseEndTime(entitlement, evaluationTime);
      if (phaseEndTime === null) return;
      const delayMs = Math.max(phaseEndTime - clock.getTime(), 0) + 1;
      cancelTimer = scheduler.startTimer(checkEntitlement, Math.min(delayMs, MAX_DELAY_MS));
    });
    const appStateListener = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') checkEntitlement();
    });
    checkEntitlement();

    return () => {
      unsubscribe();
      appStateListener.remove();
      cancelTimer?.();
    };
  }, [clock, scheduler, subscriptionService]);
}
