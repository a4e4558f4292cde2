import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemListQuery } from '../../domain/itemList';
import { isReadOnly, type CountSession } from '../../domain/session';
import { getItemCount } from '../../domain/summary';
import { useOpenAddItem } from '../../hooks/items/useOpenAddItem';
import { useSessionTotals } from '../../hooks/sessions/useTotals';
import { resetCountListView } from '../../store/countListStore';
import { Button } from '../ui/Button';
import { StateCard } from '../ui/StateCard';
import { EmptySearch } from './EmptySearch';

interface EmptyListProps {
  session: CountSession;
  listQuery: ItemListQuery;
}

export function EmptyList({ session, listQuery }: EmptyListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openAddItem = useOpenAddItem(listQuery);
  const totals = useSessionTotals(session.id).data;
  if (listQuery.searchText?.trim()) return <EmptySearch session={session} listQuery={listQuery} />;

  if (totals && getItemCount(totals, 'all') === 0 && !isReadOnly(session)) {
    return (
      <StateCard icon="package" title={t('countList.empty.noItemsTitle')} message={t('countList.empty.noItemsMessage')}>
        <Button
          label={t('common.importSpreadsheet')}
          onPress={() => navigation.navigate('Import', { intent: 'merge' })}
        />
        <Button variant="secondary" label={t('countList.addItem')} onPress={openAddItem} />
      </StateCard>
    );
  }
  return (
    <StateCard icon="filter" title={t('countList.empty.title')} message={t('countList.empty.filterMessage')}>
      <Button
        variant="secondary"
        label={t('countList.empty.showAll')}
        onPress={() => resetCountListView({ order: listQuery.order })}
      />
    </StateCard>
  );
}
