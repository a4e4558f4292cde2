import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Item } from '../../domain/item';
import { joinDetails } from '../../domain/itemText';
import { useFormatters } from '../../hooks/useFormatters';
import type { ImportItem } from '../../services/import/importItem';
import { AppText } from '../ui/AppText';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';

const PREVIEW_ITEM_COUNT = 20;

type PreviewItem = ImportItem & Partial<Pick<Item, 'countedQty'>>;

interface QuantityOptions {
  isExpectedHidden: boolean;
  showsCounts?: boolean;
}

export function getPreviewTitle(t: TFunction, itemCount: number): string {
  return itemCount > PREVIEW_ITEM_COUNT
    ? t('importer.tabs.firstItems', { count: PREVIEW_ITEM_COUNT })
    : t('importer.tabs.items', { count: itemCount });
}

export function PreviewItems({ items, ...options }: QuantityOptions & { items: readonly PreviewItem[] }): ReactElement {
  const { t } = useTranslation();
  if (items.length === 0) return <Notice text={t('importer.noItems')} />;
  return (
    <>
      {options.isExpectedHidden && <Notice icon="eye-off" text={t('importer.expectedHidden')} />}
      <ListGroup>
        {items.slice(0, PREVIEW_ITEM_COUNT).map((item, index) => (
          <ListRow
            key={index}
            accessible
            title={item.name}
            maxTitleLineCount={2}
            subtitle={joinDetails([item.sku !== item.name && item.sku, item.locationName])}
            trailing={<PreviewQuantity item={item} {...options} />}
          />
        ))}
      </ListGroup>
    </>
  );
}

function PreviewQuantity({
  item,
  isExpectedHidden,
  showsCounts,
}: QuantityOptions & { item: PreviewItem }): ReactElement | null {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  if (isExpectedHidden && !showsCounts) return null;

  const expectedText = formatQuantity(item.expectedQty);
  const detail = showsCounts && !isExpectedHidden ? t('backup.ofExpected', { quantity: expectedText }) : item.unit;
  return (
    <View style={styles.quantity}>
      <AppText variant="section" isTabular>
        {showsCounts ? formatQuantity(item.countedQty ?? null) : expectedText}
      </AppText>
      {detail !== '' && (
        <AppText variant="secondary" color="neutral" numberOfLines={1}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ quantity: { maxWidth: '55%', alignItems: 'flex-end' } });
