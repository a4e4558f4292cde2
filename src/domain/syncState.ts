import type { Quantity } from './quantity';

export const SYNC_STATES = ['none', 'queued', 'draft_sent', 'applied', 'failed'] as const;

export type SyncState = (typeof SYNC_STATES)[number];

export const SYNC_MODES = ['draft', 'apply'] as const;

export type SyncMode = (typeof SYNC_MODES)[number];

/** Stock whose total cannot be attributed to one row in the ERP, so its count is never written. */
export const UPLOAD_RESTRICTIONS = ['tracked', 'several_packages'] as const;

export type UploadRestriction = (typeof UPLOAD_RESTRICTIONS)[number];

export const SYNC_FAILURE_REASONS = [
  ...UPLOAD_RESTRICTIONS,
  'duplicate_rows',
  'stock_moved',
  'refused',
  'negative_target',
  'product_missing',
  'location_missing',
  'unconfirmed',
] as const;

export type SyncFailureReason = (typeof SYNC_FAILURE_REASONS)[number];

/** A `correction` fixes the figure of the original count. A `recount` describes the shelf as it is now. */
export type CountEditKind = 'correction' | 'recount';

/** An item's link to the ERP and the progress of its upload. */
export interface ErpFields {
  erpProductId: number | null;
  erpLocationId: number | null;
  /** The signed ERP quantity that the count relates to. Any other quantity in the ERP means that stock has moved. */
  baselineQty: Quantity | null;
  /** The signed stock movement after the count. An upload sends `countedQty + movementOffsetQty`. */
  movementOffsetQty: Quantity;
  uploadRestriction: UploadRestriction | null;
  /** A `queued` item without a count waits for the removal of its draft. */
  syncState: SyncState;
  /** The mode in which the item was last queued. */
  syncMode: SyncMode | null;
  syncFailureReason: SyncFailureReason | null;
  /** The server's message, for the reason `refused`. */
  syncError: string | null;
  /** The signed ERP quantity, for the reason `stock_moved`. */
  conflictQty: Quantity | null;
  /** The draft that this app has left in the ERP. */
  draftQty: Quantity | null;
  /** The ERP's newest stock move at the read before the last upload. A later adjustment has applied the draft. */
  lastMoveId: number | null;
  /** The quantity of a write whose outcome is unknown. It is stored before the request is sent. */
  unconfirmedQty: Quantity | null;
  /** Set when the unconfirmed write is an apply. It names the resulting stock move in the ERP. */
  idempotencyKey: string | null;
}

export const NO_FAILURE = { syncFailureReason: null, syncError: null, conflictQty: null } as const;
export const NO_UNCONFIRMED_WRITE = { unconfirmedQty: null, idempotencyKey: null } as const;

export const DEFAULT_ERP_FIELDS: ErpFields = {
  erpProductId: null,
  erpLocationId: null,
  baselineQty: null,
  movementOffsetQty: 0,
  uploadRestriction: null,
  syncState: 'none',
  syncMode: null,
  draftQty: null,
  lastMoveId: null,
  ...NO_FAILURE,
  ...NO_UNCONFIRMED_WRITE,
};

export function getErpFields(item: ErpFields): ErpFields {
  return {
    erpProductId: item.erpProductId,
    erpLocationId: item.erpLocationId,
    baselineQty: item.baselineQty,
    movementOffsetQty: item.movementOffsetQty,
    uploadRestriction: item.uploadRestriction,
    syncState: item.syncState,
    syncMode: item.syncMode,
    syncFailureReason: item.syncFailureReason,
    syncError: item.syncError,
    conflictQty: item.conflictQty,
    draftQty: item.draftQty,
    lastMoveId: item.lastMoveId,
    unconfirmedQty: item.unconfirmedQty,
    idempotencyKey: item.idempotencyKey,
  };
}

/** When this is true, the user must say whether an edit is a correction or a recount. */
export function hasMovementOffset(item: ErpFields): boolean {
  return item.movementOffsetQty !== 0;
}

/** Returns the quantity of the last draft that this app sent, confirmed or not. */
export function getSentDraft(item: ErpFields): Quantity | null {
  const unconfirmedDraftQty = item.idempotencyKey === null ? item.unconfirmedQty : null;
  return unconfirmedDraftQty ?? item.draftQty;
}

/** A changed count needs uploading again. A reset dequeues the item, or queues the removal of its draft. */
export function getErpChangesAfterCount(
  item: ErpFields & { countedQty: Quantity | null },
  newQty: Quantity | null,
  newOffsetQty: Quantity = item.movementOffsetQty,
): Partial<ErpFields> {
  if (newQty === item.countedQty && newOffsetQty === item.movementOffsetQty) return {};
  if (newQty === null) {
    const hasDraft = getSentDraft(item) !== null;
    return { ...NO_FAILURE, movementOffsetQty: 0, syncState: hasDraft ? 'queued' : 'none', syncMode: null };
  }
  const staysQueued = item.syncState === 'queued' && item.countedQty !== null;
  return { ...NO_FAILURE, movementOffsetQty: newOffsetQty, syncState: staysQueued ? 'queued' : 'none' };
}

/**
 * A count from another phone relates to that phone's baseline and uploads, so they are taken over with it. That
 * phone's queue is not. Once this phone has queued the item itself, its own record of the ERP stays in force.
 */
export function getErpChangesAfterCombine(item: ErpFields, incomingItem: ErpFields): Partial<ErpFields> {
  if (item.syncMode !== null || item.syncState === 'queued') return {};
  const isUploaded = incomingItem.syncState === 'draft_sent' || incomingItem.syncState === 'applied';
  return {
    ...getErpFields(incomingItem),
    ...NO_FAILURE,
    syncMode: null,
    syncState: isUploaded ? incomingItem.syncState : 'none',
  };
}
