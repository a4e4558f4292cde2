import { EMPTY_VALUE, type Formatters } from './formatters';
import { getVariance, type ItemQuantities } from './variance';

export const VARIANCE_ORDERS = ['severity', 'value'] as const;

export type VarianceOrder = (typeof VARIANCE_ORDERS)[number];

/** The numeric columns of the Variance table and of the PDF, in display order. */
export const COMPARISON_COLUMNS = ['expected', 'counted', 'difference', 'percent'] as const;

export type ComparisonColumn = (typeof COMPARISON_COLUMNS)[number];

export function formatComparison(
  { expectedQty, countedQty }: ItemQuantities,
  { formatQuantity, formatSignedQuantity, formatPercent }: Formatters,
): Record<ComparisonColumn, string> {
  const variance = countedQty === null ? null : getVariance(expectedQty, countedQty);
  return {
    expected: formatQuantity(expectedQty),
    counted: formatQuantity(countedQty),
    difference: variance ? formatSignedQuantity(variance.differenceQty) : EMPTY_VALUE,
    percent: variance ? formatPercent(variance.displayPercent) : EMPTY_VALUE,
  };
}
