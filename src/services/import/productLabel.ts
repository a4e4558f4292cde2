import { readText } from './cellText';
import type { Table } from './table';

const PRODUCT_LABEL_PATTERN = /^\[([^\]]+)\]\s*(.+)$/;

/** Splits "[SKU] Name". Returns `null` for text of any other form. */
export function splitProductLabel(text: string): { sku: string; name: string } | null {
  if (text[0] !== '[') return null;
  const [, sku, name] = PRODUCT_LABEL_PATTERN.exec(text) ?? [];
  return sku && name ? { sku: sku.trim(), name } : null;
}

export function hasProductLabels({ headers, rows }: Table, header: string): boolean {
  const columnIndex = headers.indexOf(header);
  return rows.some(({ cells }) => splitProductLabel(readText(cells[columnIndex])) !== null);
}
