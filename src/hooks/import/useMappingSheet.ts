import { useState } from 'react';

import { useIsPremium, usePremiumGate } from '../premium/usePremiumGate';

interface MappingSheetState {
  isOpen: boolean;
  isLocked: boolean;
  /** Opens the Paywall first for a free user. */
  openSheet: () => void;
  closeSheet: () => void;
}

export function useMappingSheet(): MappingSheetState {
  const [isRequested, setIsRequested] = useState(false);
  const isPremium = useIsPremium();
  const requirePremium = usePremiumGate();
  return {
    isOpen: isRequested && isPremium,
    isLocked: !isPremium,
    openSheet: () => requirePremium('mapping', () => setIsRequested(true)),
    closeSheet: () => setIsRequested(false),
  };
}
