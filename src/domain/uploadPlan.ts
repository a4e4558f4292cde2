import type { CountedErpItem } from './erpItem';
import { getUploadRestriction, listAttributableQuants, roundQuantity, sumQuants, type Quant } from './erpStock';
import type { Item } from './item';
import type { Quantity } from './quantity';
import { getSentDraft, type SyncFailureReason } from './syncState';

export interface UploadPlan {
  item: CountedErpItem;
  /** The row that receives the count, or `null` if the ERP has none yet. */
  quant: Quant | null;
  targetQty: Quantity;
  baselineQty: Quantity;
  currentQty: Quantity;
  hasStockMoved: boolean;
  lastMoveId: number;
}

/** What the read before a write has shown for one item. */
interface ItemStock {
  isTracked: boolean;
  quants: readonly Quant[];
  isDraftApplied: boolean;
  lastMoveId: number;
}

export function getTargetQuantity(item: CountedErpItem, decimalCount: number): Quantity {
  return roundQuantity(item.countedQty + item.movementOffsetQty, decimalCount);
}

/** Returns the draft of `quant` if it has a quantity that this app sent for `item`. */
export function getOwnDraft(item: Item, quant: Quant | null): Quantity | null {
  return quant && [item.draftQty, item.unconfirmedQty].includes(quant.draftQty) ? quant.draftQty : null;
}

/** Compares an item with the ERP's current rows. Returns the reason instead of a plan if no write can be correct. */
export function planUpload(
  item: CountedErpItem,
  { isTracked, quants, isDraftApplied, lastMoveId }: ItemStock,
  decimalCount: number,
): UploadPlan | SyncFailureReason {
  const restriction = getUploadRestriction(isTracked, quants);
  if (restriction) return restriction;
  const [quant = null, ...otherQuants] = listAttributableQuants(quants);
  if (otherQuants.length > 0) return 'duplicate_rows';
  const targetQty = getTargetQuantity(item, decimalCount);
  if (targetQty < 0) return 'negative_target';

  const currentQty = roundQuantity(sumQuants(quants), decimalCount);
  // Against the stored baseline, the draft's own adjustment would count as movement and could be applied twice.
  const appliedDraftQty = isDraftApplied ? getSentDraft(item) : null;
  const baselineQty = appliedDraftQty ?? roundQuantity(item.baselineQty, decimalCount);
  const hasStockMoved = currentQty !== baselineQty && currentQty !== targetQty;
  return { item, quant, targetQty, baselineQty, currentQty, hasStockMoved, lastMoveId };
}
