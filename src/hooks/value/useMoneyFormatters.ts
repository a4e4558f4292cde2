import { useMemo } from 'react';

import { createMoneyFormatters, type MoneyFormatters } from '../../domain/moneyFormatters';
import { useAppContext } from '../useAppContext';

export function useMoneyFormatters(currencyCode: string): MoneyFormatters {
  const { languageTag } = useAppContext().locale;
  return useMemo(() => createMoneyFormatters(languageTag, currencyCode), [languageTag, currencyCode]);
}
