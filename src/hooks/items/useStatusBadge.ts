import { useTranslation } from 'react-i18next';

import type { ToneName } from '../../constants/theme';
import { getVariance, type ItemQuantities } from '../../domain/variance';
import { useFormatters } from '../useFormatters';

interface StatusBadge {
  label: string;
  tone: ToneName;
}

/** Returns the `Badge` props for an item: "Pending", "Match" or "−12 · 24%". A blind count shows only "Counted". */
export function useStatusBadge({ expectedQty, countedQty }: ItemQuantities, isExpectedHidden: boolean): StatusBadge {
  const { t } = useTranslation();
  const { formatPercent, formatSignedQuantity } = useFormatters();
  if (countedQty === null) return { label: t('common.itemStatus.pending'), tone: 'neutral' };
  if (isExpectedHidden) return { label: t('common.itemStatus.counted'), tone: 'brand' };

  const { severity, differenceQty, displayPercent } = getVariance(expectedQty, countedQty);
  if (severity === 'green') return { label: t('common.itemStatus.match'), tone: severity };
  return { label: `${formatSignedQuantity(differenceQty)} · ${formatPercent(displayPercent)}`, tone: severity };
}
