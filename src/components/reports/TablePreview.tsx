import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Item } from '../../domain/item';
import { joinDetails } from '../../domain/itemText';
import { useFormatters } from '../../hooks/useFormatters';
import type { SectionPreview } from '../../services/reports/loadReportPreview';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { ComparisonHeader } from '../variance/ComparisonHeader';
import { ComparisonRow } from '../variance/ComparisonRow';

interface TablePreviewProps {
  section: SectionPreview;
  isExpectedHidden: boolean;
}

/** The first rows of one table of a report. */
export function TablePreview({
  section: { filter, itemCount, firstItems },
  isExpectedHidden,
}: TablePreviewProps): ReactElement {
  const { t } = useTranslation();
  const remainingItemCount = itemCount - firstItems.length;
  return (
    <>
      <SectionHeader title={t(`reports.sections.${filter}`, { itemCount })} />
      {isExpectedHidden ? <BlindRows items={firstItems} /> : <ComparisonRows items={firstItems} />}
      {remainingItemCount > 0 && (
        <AppText variant="secondary" color="neutral" align="center">
          {t('reports.preview.moreItems', { count: remainingItemCount })}
        </AppText>
      )}
    </>
  );
}

function ComparisonRows({ items }: { items: readonly Item[] }): ReactElement {
  return (
    <Card style={styles.table}>
      <ComparisonHeader />
      {items.map((item) => (
        <ComparisonRow key={item.id} item={item} />
      ))}
    </Card>
  );
}

function BlindRows({ items }: { items: readonly Item[] }): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  return (
    <ListGroup>
      {items.map(({ id, name, sku, locationName, countedQty }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={joinDetails([sku, locationName])}
          value={countedQty === null ? t('common.itemStatus.pending') : formatQuantity(countedQty)}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ table: { padding: 0, overflow: 'hidden' } });
