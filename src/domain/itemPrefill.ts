const BARCODE_PATTERN = /^\d{8,14}$/;

const SKU_PATTERN = /^\S*\d\S*$/;

/** Assigns `searchText` to the fields of a new item that it most likely names. */
export function getItemPrefill(searchText: string): { sku?: string; name?: string; barcode?: string } {
  const text = searchText.trim();
  if (BARCODE_PATTERN.test(text)) return { sku: text, barcode: text };
  return SKU_PATTERN.test(text) ? { sku: text } : { name: text };
}
