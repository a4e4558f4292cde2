import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { matchesFilter } from '../../domain/filters';
import type { Item } from '../../domain/item';
import type { VarianceOrder } from '../../domain/comparison';
import type { CountSession } from '../../domain/session';
import type { StatusTotals } from '../../domain/summary';
import { getCountStatus } from '../../domain/variance';
import { useItemList } from '../../hooks/items/useItemList';
import { loadNextPage } from '../../hooks/loadNextPage';
import { useBottomInset } from '../../hooks/useTabBarInset';
import { useMoneyFormatters } from '../../hooks/value/useMoneyFormatters';
import { Card } from '../ui/Card';
import { QueryView } from '../ui/QueryView';
import { ComparisonHeader } from './ComparisonHeader';
import { ComparisonRow } from './ComparisonRow';
import { SeverityGroupHeader } from './SeverityGroupHeader';

interface VarianceTableProps {
  session: CountSession;
  totals: StatusTotals;
  order: VarianceOrder;
}

export function VarianceTable({ session, totals, order }: VarianceTableProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const { formatVarianceValue } = useMoneyFormatters(session.currencyCode);
  const itemsQuery = useItemList({ sessionId: session.id, filter: 'all', order });
  const openItem = useCallback((itemId: string) => navigation.navigate('ItemDetail', { itemId }), [navigation]);

  function getValueText(item: Item): string | null {
    if (order !== 'value' || !matchesFilter(item, 'variance')) return null;
    return formatVarianceValue(item) ?? t('variance.noCost');
  }

  function renderRow(item: Item, previousItem: Item | undefined): ReactElement {
    const status = getCountStatus(item);
    const startsGroup = order === 'severity' && (!previousItem || getCountStatus(previousItem) !== status);
    return (
      <>
        {startsGroup && <SeverityGroupHeader status={status} itemCount={totals[status]} />}
        <ComparisonRow item={item} valueText={getValueText(item)} onOpen={openItem} />
      </>
    );
  }

  return (
    <QueryView query={itemsQuery}>
      {(items) => (
        <Card style={[styles.table, { marginBottom: bottomInset }]}>
          <ComparisonHeader />
          <FlashList
            data={items}
            keyExtractor={(item) => item.id}
            renderItem={({ item, index }) => renderRow(item, items[index - 1])}
            // Otherwise the scroll position follows a corrected item to its new index in the list.
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReachedThreshold={2}
            onEndReached={() => loadNextPage(itemsQuery)}
          />
        </Card>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ table: { flex: 1, padding: 0, overflow: 'hidden' } });
