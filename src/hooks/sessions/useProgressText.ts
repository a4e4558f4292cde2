import { useTranslation } from 'react-i18next';

import { getItemCount, type StatusTotals } from '../../domain/summary';

/** Returns text such as "844 of 1,240 counted". */
export function useProgressText(totals: StatusTotals): string {
  const { t } = useTranslation();
  return t('sessions.progress', { counted: getItemCount(totals, 'counted'), count: getItemCount(totals, 'all') });
}
