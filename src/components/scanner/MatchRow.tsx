import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../domain/itemText';
import type { ScanMatch } from '../../domain/scan';
import { useFormatters } from '../../hooks/useFormatters';
import { ListRow } from '../ui/ListRow';

interface MatchRowProps {
  match: ScanMatch;
  /** The rows of one product differ only by location, so the location is the title. */
  isOneProduct: boolean;
  onPress: () => void;
}

export function MatchRow({ match: { item }, isOneProduct, onPress }: MatchRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const countText =
    item.countedQty === null
      ? t('common.itemStatus.pending')
      : t('scanner.question.counted', { quantity: formatQuantity(item.countedQty) });
  return (
    <ListRow
      icon={isOneProduct ? 'map-pin' : 'package'}
      tone="neutral"
      title={isOneProduct ? (item.locationName ?? t('common.noLocation')) : item.name}
      subtitle={joinDetails([item.sku, !isOneProduct && item.locationName, countText])}
      onPress={onPress}
    />
  );
}
