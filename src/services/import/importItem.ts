import type { Item } from '../../domain/item';

/** The fields that a product list supplies. */
export type ImportItem = Pick<
  Item,
  'sku' | 'name' | 'barcode' | 'unit' | 'locationName' | 'unitCost' | 'expectedQty' | 'note'
>;

/** Drops every other field, such as the count and the ERP link of an item from a backup. */
export function toImportItem(item: ImportItem): ImportItem {
  const { sku, name, barcode, unit, locationName, unitCost, expectedQty, note } = item;
  return { sku, name, barcode, unit, locationName, unitCost, expectedQty, note };
}
