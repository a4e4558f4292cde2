import { useNavigation } from '@react-navigation/native';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { SIZES } from '../../constants/theme';
import type { Item } from '../../domain/item';
import type { ItemListQuery } from '../../domain/itemList';
import { isExpectedHidden, type CountSession } from '../../domain/session';
import { useItemList } from '../../hooks/items/useItemList';
import { loadNextPage } from '../../hooks/loadNextPage';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { QueryView } from '../ui/QueryView';
import { ScreenList } from '../ui/ScreenList';
import { EmptyList } from './EmptyList';
import { ItemRow } from './ItemRow';

interface ItemListProps {
  session: CountSession;
  listQuery: ItemListQuery;
}

export function ItemList({ session, listQuery }: ItemListProps): ReactElement {
  const navigation = useNavigation();
  const itemsQuery = useItemList(listQuery);
  const listRef = useRef<FlashListRef<Item>>(null);
  const paddingBottom = useTabBarInset() + SIZES.button;
  const isBlind = isExpectedHidden(session);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listQuery]);

  const openItem = useCallback(
    (item: Item) => {
      // On Android, the keyboard of the search field would stay open over the keypad.
      Keyboard.dismiss();
      navigation.navigate('ItemDetail', { itemId: item.id, listQuery });
    },
    [listQuery, navigation],
  );
  const renderItem = useCallback<ListRenderItem<Item>>(
    ({ item }) => <ItemRow item={item} isExpectedHidden={isBlind} onPress={openItem} />,
    [isBlind, openItem],
  );

  return (
    <QueryView query={itemsQuery}>
      {(items) => (
        <ScreenList
          ref={listRef}
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => item.id}
          ListEmptyComponent={itemsQuery.hasNextPage ? null : <EmptyList session={session} listQuery={listQuery} />}
          onEndReached={() => loadNextPage(itemsQuery)}
          onEndReachedThreshold={2}
          paddingBottom={paddingBottom}
        />
      )}
    </QueryView>
  );
}
