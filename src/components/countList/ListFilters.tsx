import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STANDARD_FILTERS, type ItemFilter } from '../../domain/filters';
import type { ItemListQuery } from '../../domain/itemList';
import type { CountSession } from '../../domain/session';
import { getItemCount } from '../../domain/summary';
import { useRecountTotals } from '../../hooks/counting/useRecount';
import { useListTotals } from '../../hooks/items/useListTotals';
import { useFormatters } from '../../hooks/useFormatters';
import { updateCountListView } from '../../store/countListStore';
import { ItemFilterChips } from '../items/ItemFilterChips';
import { Chip, ChipRow } from '../ui/Chip';
import { SelectedLocation } from './SelectedLocation';

interface ListFiltersProps {
  session: CountSession;
  listQuery: ItemListQuery;
}

function selectFilter(filter: ItemFilter): void {
  updateCountListView({ filter, isRecountOnly: false });
}

/** The Recount chip counts the marked items of every location, so it lists them all. */
function selectRecountItems(): void {
  updateCountListView({ filter: 'all', isRecountOnly: true, locationName: undefined });
}

export function ListFilters({ session, listQuery }: ListFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const { filter, locationName, isRecountOnly = false } = listQuery;
  const totals = useListTotals(listQuery).data;
  const markedItemCount = useRecountTotals(session.id).data?.markedItemCount ?? 0;
  const isDashboardFilter = !STANDARD_FILTERS.some((standardFilter) => standardFilter === filter);
  return (
    <>
      <ChipRow>
        {isDashboardFilter && (
          <Chip
            isSelected
            label={t(`common.filters.${filter}`)}
            detail={totals && formatInteger(getItemCount(totals, filter))}
            trailingIcon="x"
            accessibilityHint={t('countList.removeFilter')}
            onPress={() => selectFilter('all')}
          />
        )}
        {(isRecountOnly || markedItemCount > 0) && (
          <Chip
            label={t('countList.recount.label')}
            detail={formatInteger(markedItemCount)}
            isSelected={isRecountOnly}
            onPress={selectRecountItems}
          />
        )}
        <ItemFilterChips
          session={session}
          totals={totals}
          selectedFilter={isRecountOnly ? null : filter}
          onSelect={selectFilter}
        />
      </ChipRow>
      {locationName !== undefined && <SelectedLocation locationName={locationName} />}
    </>
  );
}
