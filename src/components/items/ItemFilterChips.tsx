import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFilterAccess, type FilterAccess } from '../../domain/filterAccess';
import { STANDARD_FILTERS, type ItemFilter, type StandardFilter } from '../../domain/filters';
import type { CountSession } from '../../domain/session';
import { getItemCount, type StatusTotals } from '../../domain/summary';
import { useIsPremium, usePremiumGate } from '../../hooks/premium/usePremiumGate';
import { useFormatters } from '../../hooks/useFormatters';
import { Chip } from '../ui/Chip';

interface ItemFilterChipsProps {
  session: CountSession;
  totals: StatusTotals | undefined;
  selectedFilter: ItemFilter | null;
  onSelect: (filter: StandardFilter) => void;
}

/** The chips of the five filters, each with its item count, the locked ones last. The caller lays them out. */
export function ItemFilterChips({ session, totals, selectedFilter, onSelect }: ItemFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const isPremium = useIsPremium();
  const requirePremium = usePremiumGate();

  const listFilters = (access: FilterAccess): StandardFilter[] =>
    STANDARD_FILTERS.filter((filter) => getFilterAccess(filter, session, isPremium) === access);
  const lockedFilters = listFilters('locked');

  return [...listFilters('available'), ...lockedFilters].map((filter) => {
    const isLocked = lockedFilters.includes(filter);
    return (
      <Chip
        key={filter}
        label={t(`common.filters.${filter}`)}
        detail={totals && formatInteger(getItemCount(totals, filter))}
        trailingIcon={isLocked ? 'lock' : undefined}
        accessibilityHint={isLocked ? t('common.premium') : undefined}
        isSelected={filter === selectedFilter}
        onPress={() => (isLocked ? requirePremium('filters', () => onSelect(filter)) : onSelect(filter))}
      />
    );
  });
}
