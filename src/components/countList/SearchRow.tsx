import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { ItemListQuery } from '../../domain/itemList';
import { updateCountListView } from '../../store/countListStore';
import { IconButton } from '../ui/IconButton';
import { SearchField } from '../ui/SearchField';
import { ListOptionsSheet } from './ListOptionsSheet';

export function SearchRow({ listQuery }: { listQuery: ItemListQuery }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.row}>
      <View style={styles.search}>
        <SearchField
          label={t('countList.search')}
          value={listQuery.searchText ?? ''}
          onChangeText={(searchText) => updateCountListView({ searchText })}
        />
      </View>
      <IconButton
        variant="outlined"
        icon="sliders"
        label={t('countList.options.title')}
        isActive={listQuery.locationName !== undefined || listQuery.order !== 'file'}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetOpen(true);
        }}
      />
      {isSheetOpen && <ListOptionsSheet listQuery={listQuery} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  search: { flex: 1 },
});
