import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { ItemListQuery } from '../../domain/itemList';
import { isReadOnly, type CountSession } from '../../domain/session';
import { useOpenAddItem } from '../../hooks/items/useOpenAddItem';
import { useSearchAlternatives } from '../../hooks/items/useSearchAlternatives';
import { resetCountListView, updateCountListView } from '../../store/countListStore';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { IconHeading } from '../ui/IconHeading';

interface EmptySearchProps {
  session: CountSession;
  listQuery: ItemListQuery;
}

/** Shorter than a StateCard, so that its actions stay above the open keyboard. */
export function EmptySearch({ session, listQuery }: EmptySearchProps): ReactElement | null {
  const { t } = useTranslation();
  const { order, searchText = '' } = listQuery;
  const openAddItem = useOpenAddItem(listQuery);
  const { data: alternatives, isPending } = useSearchAlternatives(session.id, searchText);
  if (isPending) return null;

  const { hasUnfilteredMatch = false, spellings = [] } = alternatives ?? {};
  const messageKey = hasUnfilteredMatch ? 'filteredSearchMessage' : 'searchMessage';
  return (
    <Card style={styles.card}>
      <IconHeading
        icon="search"
        title={t('countList.empty.title')}
        subtitle={t(`countList.empty.${messageKey}`, { searchText: searchText.trim() })}
      />
      {spellings.length > 0 && (
        <View style={styles.spellings}>
          <AppText variant="label" color="neutral">
            {t('countList.empty.didYouMean')}
          </AppText>
          {spellings.map((spelling) => (
            <Chip key={spelling} label={spelling} onPress={() => updateCountListView({ searchText: spelling })} />
          ))}
        </View>
      )}
      {hasUnfilteredMatch && (
        <Button label={t('countList.empty.searchAll')} onPress={() => resetCountListView({ order, searchText })} />
      )}
      {!hasUnfilteredMatch && !isReadOnly(session) && (
        <Button icon="plus" label={t('countList.addItem')} onPress={openAddItem} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  spellings: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
