import type { DecimalSeparator } from '../../domain/decimalText';
import { MAX_UNIT_COST, toUnitCost, type UnitCost } from '../../domain/money';
import { MAX_QUANTITY, toQuantity, toUnits, type Quantity } from '../../domain/quantity';
import { isBlankCell, isTruncatedIdentifier, type Cell } from '../spreadsheet/worksheet';
import { readNumber } from './cellNumber';
import { readIdentifier, readText } from './cellText';
import type { ProductRow } from './productRows';
import type { ReportIssue } from './rowIssues';

// A smaller difference is floating-point error from a spreadsheet formula, not a fourth decimal.
const ROUNDING_TOLERANCE = 1e-7;

// A barcode that was saved with a number format: "4,006,381,333,931" or "4006381333931.00".
const FORMATTED_BARCODE_PATTERN = /^(\d{1,3}(?:[., ]\d{3}){2,}|\d{8,}(?=[.,]))(?:[.,]00?)?$/;

/** Returns `null` for a rejected cell. The result is negative only when the fix for negative quantities is applied. */
export function readQuantity(
  cell: Cell | undefined,
  decimalSeparator: DecimalSeparator,
  reportIssue: ReportIssue,
): Quantity | null {
  if (isBlankCell(cell)) return reportIssue('blank_quantity') ? 0 : null;

  const units = readNumber(cell, decimalSeparator);
  if (units === null || toQuantity(units) > MAX_QUANTITY) {
    reportIssue(units === null ? 'invalid_quantity' : 'quantity_too_large', { cellText: readText(cell) });
    return null;
  }

  const quantity = toQuantity(units);
  if (quantity < 0) return reportIssue('negative_quantity', { cellText: readText(cell) }) ? quantity : null;
  if (Math.abs(toUnits(quantity) - units) > ROUNDING_TOLERANCE) {
    reportIssue('rounded_quantity', { cellText: readText(cell) });
  }
  // Math.abs converts the −0 that a tiny negative value rounds to.
  return Math.abs(quantity);
}

export function readUnitCost(
  { costCell }: ProductRow,
  decimalSeparator: DecimalSeparator,
  reportIssue: ReportIssue,
): UnitCost | null {
  if (isBlankCell(costCell)) return null;
  const amount = readNumber(costCell, decimalSeparator);
  if (amount !== null && amount >= 0 && toUnitCost(amount) <= MAX_UNIT_COST) return toUnitCost(amount);
  reportIssue('invalid_cost', { cellText: readText(costCell) });
  return null;
}

export function readBarcode({ barcodeCell }: ProductRow, reportIssue?: ReportIssue): string | null {
  if (isTruncatedIdentifier(barcodeCell)) {
    reportIssue?.('truncated_barcode', { cellText: readText(barcodeCell) });
    return null;
  }
  const barcode = readIdentifier(barcodeCell);
  return FORMATTED_BARCODE_PATTERN.exec(barcode)?.[1]?.replace(/\D/g, '') ?? (barcode || null);
}
