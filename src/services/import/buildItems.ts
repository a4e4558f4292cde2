import type { DecimalSeparator } from '../../domain/decimalText';
import type { ColumnMapping } from '../../domain/importMapping';
import { joinDetails } from '../../domain/itemText';
import { MAX_QUANTITY, type Quantity } from '../../domain/quantity';
import { splitNumberText } from './cellNumber';
import type { ImportItem } from './importItem';
import { getSkuLocationKey } from './matchItems';
import { readProductRows, type ProductRow } from './productRows';
import type { FixCode, ReportIssue, RowIssue } from './rowIssues';
import { hasExtraCells, isTotalRow } from './rowShape';
import { readBarcode, readQuantity, readUnitCost } from './rowValues';
import { createSkuReader } from './skuReader';
import type { Table } from './table';

const NOT_STOCKED_PATTERN = /^\s*not stocked\s*$/i;

interface BuildOptions {
  mapping: ColumnMapping;
  decimalSeparator: DecimalSeparator;
  fixCodes: readonly FixCode[];
  /** Returns the note of an item whose negative quantity is imported as 0. */
  formatNegativeNote: (quantity: Quantity) => string;
}

export interface BuildResult {
  items: ImportItem[];
  issues: RowIssue[];
}

/** The stock of one row in one location. `quantity` is signed. */
interface RowStock {
  quantity: Quantity;
  unit: string;
  locationName: string | null;
}

/** Applies the row rules. Invalid rows are rejected before duplicates are detected. */
export function buildItems(table: Table, options: BuildOptions): BuildResult {
  const productRows = readProductRows(table, options.mapping);
  const readSku = createSkuReader(productRows);
  const readStocks = createStockReader(table, options);
  const itemsByKey = new Map<string, ImportItem>();
  const issues: RowIssue[] = [];

  for (const row of productRows) {
    const reportIssue = createIssueReporter(row, options.fixCodes, issues);
    if (hasExtraCells(row, table) && !reportIssue('extra_cells')) continue;
    if (isTotalRow(row) && !reportIssue('total_row')) continue;
    const sku = readSku(row, reportIssue);
    if (sku === null) continue;
    const stocks = readStocks(row, reportIssue);
    if (stocks.length === 0) continue;

    const barcode = readBarcode(row, reportIssue);
    const unitCost = readUnitCost(row, options.decimalSeparator, reportIssue);
    for (const { quantity, unit, locationName } of stocks) {
      const expectedQty = Math.max(quantity, 0);
      const note = quantity < 0 ? options.formatNegativeNote(quantity) : '';
      const item = { sku, name: row.name || sku, barcode, unit, locationName, unitCost, expectedQty, note };
      const key = getSkuLocationKey(item);
      const firstItem = itemsByKey.get(key);
      if (firstItem) resolveDuplicate(firstItem, item, reportIssue);
      else itemsByKey.set(key, item);
    }
  }
  return { items: [...itemsByKey.values()], issues };
}

function createIssueReporter(row: ProductRow, fixCodes: readonly FixCode[], issues: RowIssue[]): ReportIssue {
  return (code, { cellText = '', isFixable = true } = {}) => {
    const isFixed = isFixable && fixCodes.some((fixCode) => fixCode === code);
    const rowLabel = joinDetails([row.sku, row.name]);
    issues.push({ code, rowNumber: row.rowNumber, rowLabel, cellText, isFixable, isFixed });
    return isFixed;
  };
}

function createStockReader(
  { headers }: Table,
  { mapping, decimalSeparator }: BuildOptions,
): (row: ProductRow, reportIssue: ReportIssue) => RowStock[] {
  const mappedColumns = mapping.expectedQty.map(({ header, locationName }) => ({
    columnIndex: headers.indexOf(header),
    locationName,
  }));
  // Without a quantity column, every row has one blank quantity.
  const columns = mappedColumns.length > 0 ? mappedColumns : [{ columnIndex: -1, locationName: null }];

  return (row, reportIssue) => {
    const stocks: RowStock[] = [];
    for (const { columnIndex, locationName } of columns) {
      const cell = row.cells[columnIndex];
      if (locationName !== null && NOT_STOCKED_PATTERN.test(String(cell))) continue;
      const quantity = readQuantity(cell, decimalSeparator, reportIssue);
      if (quantity === null) continue;
      stocks.push({
        quantity,
        unit: (typeof cell === 'string' && splitNumberText(cell).unit) || row.unit,
        locationName: joinLocationNames(locationName, row.locationName),
      });
    }
    return stocks;
  };
}

function joinLocationNames(columnLocationName: string | null, rowLocationName: string): string | null {
  if (rowLocationName === '') return columnLocationName;
  return columnLocationName === null ? rowLocationName : `${columnLocationName} / ${rowLocationName}`;
}

/** Keeps `firstItem` and, with the fix applied, adds the quantity of `duplicate` to it. */
function resolveDuplicate(firstItem: ImportItem, duplicate: ImportItem, reportIssue: ReportIssue): void {
  if (firstItem.unit && duplicate.unit && firstItem.unit.toLowerCase() !== duplicate.unit.toLowerCase()) {
    reportIssue('duplicate_other_unit', { cellText: duplicate.unit });
    return;
  }
  const totalQty = firstItem.expectedQty + duplicate.expectedQty;
  if (!reportIssue('duplicate_sku', { isFixable: totalQty <= MAX_QUANTITY })) return;
  firstItem.expectedQty = totalQty;
  if (duplicate.note !== '') firstItem.note = `${firstItem.note} ${duplicate.note}`.trim();
}
