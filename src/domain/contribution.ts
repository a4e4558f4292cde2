import type { Quantity } from './quantity';
import type { Timestamp } from './time';

/** The count that another phone last reported for an item. An item has at most one per source session. */
export interface Contribution {
  sourceSessionId: string;
  exportedAt: Timestamp;
  /** `null` when the other phone has reset the item. */
  reportedQty: Quantity | null;
  /** The `countedQty` that was last known to include `reportedQty`. `null` when the contribution was not used. */
  includedInQty: Quantity | null;
}

export interface ItemContribution extends Contribution {
  itemId: string;
}
