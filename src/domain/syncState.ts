import type { Quantity } from './quantity';

export type SyncState = 'none' | 'queued' | 'draft_sent' | 'applied' | 'failed';

/** An item's link to the ERP and the progress of its upload. */
export interface ErpFields {
  erpProductId: number | null;
  erpLocationId: number | null;
  syncState: SyncState;
  syncError: string | null;
}

export const DEFAULT_ERP_FIELDS: ErpFields = {
  erpProductId: null,
  erpLocationId: null,
  syncState: 'none',
  syncError: null,
};

/** A changed count needs uploading again. A queued item stays queued unless it is reset. */
export function getErpChangesAfterCount(item: ErpFields, newQty: Quantity | null): Partial<ErpFields> {
  const staysQueued = item.syncState === 'queued' && newQty !== null;
  return { syncState: staysQueued ? 'queued' : 'none', syncError: null };
}
