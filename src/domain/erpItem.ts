import type { StockReference } from './erpStock';
import type { Item } from './item';
import type { Quantity } from './quantity';
import type { UploadRestriction } from './syncState';

/** An item that was imported from the ERP. */
export type ErpItem = Item & StockReference & { baselineQty: Quantity };

export type CountedErpItem = ErpItem & { countedQty: Quantity };

export type ConflictItem = CountedErpItem & { conflictQty: Quantity };

export type ConflictResolution = 'keep_count' | 'keep_difference';

export type FailureAction = 'retry' | 'review' | 'recount';

export type ExclusionReason = UploadRestriction | 'not_in_erp';

export function isErpItem(item: Item): item is ErpItem {
  return item.erpProductId !== null && item.erpLocationId !== null && item.baselineQty !== null;
}

export function isCountedErpItem(item: Item): item is CountedErpItem {
  return isErpItem(item) && item.countedQty !== null;
}

export function isConflictItem(item: Item): item is ConflictItem {
  return isCountedErpItem(item) && item.syncFailureReason === 'stock_moved' && item.conflictQty !== null;
}

export function getFailureAction(item: Item): FailureAction {
  if (isConflictItem(item)) return 'review';
  return item.syncFailureReason === 'negative_target' ? 'recount' : 'retry';
}

/** Returns why an item of an ERP session is never uploaded, or `null` if it can be. */
export function getExclusionReason(item: Item): ExclusionReason | null {
  return isErpItem(item) ? item.uploadRestriction : 'not_in_erp';
}

/** Returns the `movementOffsetQty` that keeps the counted difference on top of the ERP's current quantity. */
export function getOffsetKeepingDifference(item: ConflictItem): Quantity {
  return item.movementOffsetQty + item.conflictQty - item.baselineQty;
}
