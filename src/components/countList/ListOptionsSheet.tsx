import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { COUNT_LIST_ORDERS, type ItemListQuery, type ItemOrder } from '../../domain/itemList';
import { useLocationTotals, useSessionTotals } from '../../hooks/sessions/useTotals';
import { updateCountListView } from '../../store/countListStore';
import { QueryView } from '../ui/QueryView';
import { SectionHeader } from '../ui/SectionHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { LocationOption } from './LocationOption';

interface ListOptionsSheetProps {
  listQuery: ItemListQuery;
  onClose: () => void;
}

export function ListOptionsSheet({ listQuery, onClose }: ListOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const sessionTotals = useSessionTotals(listQuery.sessionId).data;
  const locationsQuery = useLocationTotals(listQuery.sessionId);

  function selectLocation(locationName: ItemListQuery['locationName']): void {
    updateCountListView({ locationName });
    onClose();
  }

  return (
    <Sheet hasOwnScrolling title={t('countList.options.title')} onClose={onClose}>
      <SectionHeader title={t('countList.options.order')} />
      <SegmentedControl<ItemOrder>
        segments={COUNT_LIST_ORDERS.map((value) => ({ value, label: t(`countList.options.orders.${value}`) }))}
        selectedValue={listQuery.order}
        onSelect={(order) => updateCountListView({ order })}
      />
      <SectionHeader title={t('countList.options.location')} />
      <QueryView query={locationsQuery}>
        {(locations) => (
          <FlashList
            data={locations}
            keyExtractor={({ locationName }) => JSON.stringify(locationName)}
            showsVerticalScrollIndicator={false}
            ListHeaderComponent={
              sessionTotals && (
                <LocationOption
                  name={t('countList.options.allLocations')}
                  totals={sessionTotals}
                  isSelected={listQuery.locationName === undefined}
                  onPress={() => selectLocation(undefined)}
                />
              )
            }
            renderItem={({ item: location }) => (
              <LocationOption
                name={location.locationName ?? t('common.noLocation')}
                totals={location}
                isSelected={listQuery.locationName === location.locationName}
                onPress={() => selectLocation(location.locationName)}
              />
            )}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
