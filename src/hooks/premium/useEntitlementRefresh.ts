import { useEffect } from 'react';

import { refreshEntitlement } from '../../services/subscription/refreshEntitlement';
import { useEntitlementStore } from '../../store/entitlementStore';
import { useAppContext } from '../useAppContext';

export function useEntitlementRefresh(): void {
  const context = useAppContext();
  useEffect(() => {
    refreshEntitlement(context).then(
      (entitlement) => useEntitlementStore.setState({ entitlement }),
      // The cached entitlement stays in force when the store cannot be reached.
      () => undefined,
    );
  }, [context]);
}
