import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFilterAccess } from '../../domain/filterAccess';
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

/** The chips of the five filters, each with its item count. The caller lays them out. */
export function ItemFilterChips({ session, totals, selectedFilter, onSelect }: ItemFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const isPremium = useIsPremium();
  const requirePremium = usePremiumGate();

  return STANDARD_FILTERS.map((filter) => {
    const access = getFilterAccess(filter, session, isPremium);
    if (access === 'hidden') return null;
    const isLocked = access === 'locked';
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
