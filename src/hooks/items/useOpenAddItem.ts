import { useNavigation } from '@react-navigation/native';

import type { ItemListQuery } from '../../domain/itemList';
import { getItemPrefill } from '../../domain/itemPrefill';

/** Returns a function that opens Add item with the list's search text and location filled in. */
export function useOpenAddItem({ searchText = '', locationName }: ItemListQuery): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.navigate('AddItem', { ...getItemPrefill(searchText), locationName: locationName ?? undefined });
}
