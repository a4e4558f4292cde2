import { toUnitCost } from '../../src/domain/money';
import { toQuantity } from '../../src/domain/quantity';
import type { ImportItem } from '../../src/services/import/importItem';

export function buildImportItems(itemCount: number): ImportItem[] {
  return Array.from({ length: itemCount }, (_element, index) => ({
    sku: `SKU-${index + 1}`,
    name: `Product ${index + 1}`,
    barcode: null,
    unit: '',
    locationName: null,
    unitCost: toUnitCost(2.5),
    expectedQty: toQuantity(index % 20),
    note: '',
  }));
}
