import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import type { Item } from '../../domain/item';
import type { ItemListQuery } from '../../domain/itemList';
import { isExpectedHidden, type CountSession } from '../../domain/session';
import { useItemList } from '../../hooks/items/useItemList';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { QueryView } from '../ui/QueryView';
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

  function loadNextPage(): void {
    if (itemsQuery.hasNextPage) void itemsQuery.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <QueryView query={itemsQuery}>
      {(items) => (
        <View style={styles.fullWidth}>
          <FlashList
            ref={listRef}
            data={items}
            renderItem={renderItem}
            keyExtractor={(item) => item.id}
            ListEmptyComponent={itemsQuery.hasNextPage ? null : <EmptyList session={session} listQuery={listQuery} />}
            // Anchoring would leave a row that Undo restores at the top outside the viewport.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            onEndReached={loadNextPage}
            onEndReachedThreshold={2}
            contentContainerStyle={{ paddingHorizontal: SPACING.screen, paddingBottom }}
          />
        </View>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ fullWidth: { flex: 1, marginHorizontal: -SPACING.screen } });
