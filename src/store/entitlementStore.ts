import { create } from 'zustand';

import type { Entitlement } from '../domain/entitlement';
import type { Timestamp } from '../domain/time';

interface EntitlementState {
  entitlement: Entitlement | null;
  /** The time that `expiresAt` is compared with. It is state, so that a lapse re-renders every screen at once. */
  evaluationTime: Timestamp;
  /** The action that opened the Paywall. It runs after a purchase. */
  pendingAction: (() => void) | null;
}

export const useEntitlementStore = create<EntitlementState>(() => ({
  entitlement: null,
  evaluationTime: 0,
  pendingAction: null,
}));

export function updateEntitlement(entitlement: Entitlement): void {
  useEntitlementStore.setState({ entitlement, evaluationTime: entitlement.lastCheckedAt });
}
