/** The causes that reject a row, in display order. */
export const ROW_ERROR_CODES = [
  'missing_sku',
  'truncated_sku',
  'blank_quantity',
  'negative_quantity',
  'invalid_quantity',
  'quantity_too_large',
  'duplicate_sku',
  'duplicate_other_unit',
  'extra_cells',
  'total_row',
] as const;

/** With these causes the row is imported, but one of its values is left out or changed. */
export const ROW_WARNING_CODES = ['truncated_barcode', 'invalid_cost', 'rounded_quantity'] as const;

export type RowIssueCode = (typeof ROW_ERROR_CODES)[number] | (typeof ROW_WARNING_CODES)[number];

const FIX_CODES = [
  'missing_sku',
  'truncated_sku',
  'blank_quantity',
  'negative_quantity',
  'duplicate_sku',
  'extra_cells',
  'total_row',
] as const satisfies RowIssueCode[];

/** A cause for which the preview offers a fix. */
export type FixCode = (typeof FIX_CODES)[number];

/** The causes of a row that is a product but lacks a usable SKU or quantity. Their fixes need no judgement. */
export const INCOMPLETE_ROW_CODES: readonly FixCode[] = ['missing_sku', 'blank_quantity', 'negative_quantity'];

export interface RowIssue {
  code: RowIssueCode;
  rowNumber: number;
  /** The SKU and name that identify the row to the user. */
  rowLabel: string;
  /** The text of the cell that has the issue, if the cause does not imply it. */
  cellText: string;
  /** False when the fix for `code`, if it has one, cannot apply to this row. */
  isFixable: boolean;
  isFixed: boolean;
}

/** Records an issue of the current row, and returns whether the user has applied its fix. */
export type ReportIssue = (code: RowIssueCode, details?: { cellText?: string; isFixable?: boolean }) => boolean;

export function isFixCode(code: RowIssueCode): code is FixCode {
  return FIX_CODES.some((fixCode) => fixCode === code);
}

export function isWarningCode(code: RowIssueCode): boolean {
  return ROW_WARNING_CODES.some((warningCode) => warningCode === code);
}

export function isSkippedIncompleteRow({ code, isFixable, isFixed }: RowIssue): boolean {
  return isFixable && !isFixed && INCOMPLETE_ROW_CODES.some((fixCode) => fixCode === code);
}

export function countRejectedRows(issues: readonly RowIssue[]): number {
  return issues.filter(({ code, isFixed }) => !isFixed && !isWarningCode(code)).length;
}
