import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { COUNT_LIST_ORDERS, type ItemListQuery, type ItemOrder } from '../../domain/itemList';
import { updateCountListView } from '../../store/countListStore';
import { LocationList } from '../items/LocationList';
import { SectionHeader } from '../ui/SectionHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';

interface ListOptionsSheetProps {
  listQuery: ItemListQuery;
  onClose: () => void;
}

export function ListOptionsSheet({ listQuery, onClose }: ListOptionsSheetProps): ReactElement {
  const { t } = useTranslation();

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
      <LocationList
        sessionId={listQuery.sessionId}
        selectedLocationName={listQuery.locationName}
        onSelect={selectLocation}
      />
    </Sheet>
  );
}
