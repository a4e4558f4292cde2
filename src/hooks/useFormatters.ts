import { createContext, use } from 'react';

import type { Formatters } from '../domain/formatters';

export const FormattersContext = createContext<Formatters | null>(null);

/** Returns the number and date formatters of the device locale. */
export function useFormatters(): Formatters {
  const formatters = use(FormattersContext);
  if (!formatters) throw new Error('useFormatters was called outside FormattersContext');
  return formatters;
}
