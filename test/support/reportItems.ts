import type { ItemSeed } from '../../dev/seedSession';
import { toQuantity } from '../../src/domain/quantity';

const COUNTED_UNITS = [100, 76, 97, 190, 110, null, 50, 80, 100, null];

/** Ten items that each expect 100. SKU-8 is at exactly 20%, which is not critical. */
export const REPORT_ITEMS: ItemSeed[] = COUNTED_UNITS.map((units, index) => ({
  sku: `SKU-${index + 1}`,
  name: `Product ${index + 1}`,
  expectedQty: toQuantity(100),
  countedQty: units === null ? null : toQuantity(units),
}));

/** At 90%, 50% and 24%. */
export const CRITICAL_SKUS = ['SKU-4', 'SKU-7', 'SKU-2'];

export function listSkus(text: string) {
  return text.match(/SKU-\d+/g) ?? [];
}
