import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '../../domain/item';
import { joinDetails } from '../../domain/itemText';
import { useItemList } from '../../hooks/items/useItemList';
import { loadNextPage } from '../../hooks/loadNextPage';
import { ListRow } from '../ui/ListRow';
import { QueryView } from '../ui/QueryView';
import { SearchField } from '../ui/SearchField';
import { StateCard } from '../ui/StateCard';
import { SheetList } from './SheetList';

interface ItemPickerProps {
  sessionId: string;
  onSelect: (item: Item) => void;
}

export function ItemPicker({ sessionId, onSelect }: ItemPickerProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const itemsQuery = useItemList({ sessionId, filter: 'all', order: 'file', searchText });
  return (
    <>
      {/* The field keeps its focus after Enter, so a handheld scanner can search by the item's own barcode. */}
      <SearchField
        autoFocus
        submitBehavior="submit"
        label={t('scanner.link.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryView query={itemsQuery}>
        {(items) =>
          items.length === 0 ? (
            <StateCard
              icon="search"
              title={t('scanner.link.noItemsTitle')}
              message={t('scanner.link.noItemsMessage')}
            />
          ) : (
            <SheetList
              data={items}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <ListRow
                  title={item.name}
                  subtitle={joinDetails([item.sku, item.locationName])}
                  onPress={() => onSelect(item)}
                />
              )}
              onEndReached={() => loadNextPage(itemsQuery)}
            />
          )
        }
      </QueryView>
    </>
  );
}
