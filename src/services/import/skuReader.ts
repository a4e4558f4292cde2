import { isTruncatedIdentifier } from '../spreadsheet/worksheet';
import { getSkuLocationKey } from './matchItems';
import type { ProductRow } from './productRows';
import type { ReportIssue } from './rowIssues';
import { readBarcode } from './rowValues';

/** Returns `null` when the row is rejected. */
type SkuReader = (row: ProductRow, reportIssue: ReportIssue) => string | null;

/** With its fix applied, a row without a usable SKU gets its barcode or else its name. */
export function createSkuReader(productRows: readonly ProductRow[]): SkuReader {
  let usedKeys: Set<string> | undefined;
  const lastSuffixByKey = new Map<string, number>();

  /** A name that is already a SKU in the row's location gets a suffix: "Vase", "Vase-2". */
  function generateSku({ name, locationName }: ProductRow): string {
    usedKeys ??= new Set(productRows.map(getSkuLocationKey));
    const nameKey = getSkuLocationKey({ sku: name, locationName });
    let suffix = lastSuffixByKey.get(nameKey) ?? 1;
    let sku = name;
    while (usedKeys.has(getSkuLocationKey({ sku, locationName }))) {
      suffix += 1;
      sku = `${name}-${suffix}`;
    }
    lastSuffixByKey.set(nameKey, suffix);
    usedKeys.add(getSkuLocationKey({ sku, locationName }));
    return sku;
  }

  return (row, reportIssue) => {
    if (row.sku !== '' && !isTruncatedIdentifier(row.skuCell)) return row.sku;
    const barcode = readBarcode(row);
    const isFixed = reportIssue(row.sku === '' ? 'missing_sku' : 'truncated_sku', {
      isFixable: barcode !== null || row.name !== '',
    });
    return isFixed ? (barcode ?? generateSku(row)) : null;
  };
}
