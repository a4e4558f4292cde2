import { toQuantity } from '../../src/domain/quantity';

/** The quantities are in units. Without `countedUnits`, the item is pending. */
export function buildItemSeed(name: string, expectedUnits: number, countedUnits?: number) {
  return {
    name,
    expectedQty: toQuantity(expectedUnits),
    countedQty: countedUnits === undefined ? null : toQuantity(countedUnits),
  };
}

export const ONE_ITEM_PER_STATUS = [
  buildItemSeed('Green item', 100, 100),
  buildItemSeed('Yellow item', 100, 98),
  buildItemSeed('Orange item', 100, 110),
  buildItemSeed('Pending item', 100),
  buildItemSeed('Red item', 100, 50),
];

/** Seeds that override none of the default fields. */
export function buildDefaultSeeds(seedCount: number) {
  return Array.from({ length: seedCount }, () => ({}));
}
