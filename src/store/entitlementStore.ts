import { create } from 'zustand';

import type { Entitlement } from '../domain/entitlement';

interface EntitlementState {
  entitlement: Entitlement | null;
  /** The action that opened the Paywall. It runs after a purchase. */
  pendingAction: (() => void) | null;
}

export const useEntitlementStore = create<EntitlementState>(() => ({ entitlement: null, pendingAction: null }));
