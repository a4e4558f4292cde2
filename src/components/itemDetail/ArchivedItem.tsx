import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '../../domain/item';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../ui/AppText';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { ScreenScrollView } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionHeader } from '../ui/SectionHeader';
import { getFigureVariant } from './figureVariant';
import { ItemHeading } from './ItemHeading';
import { ItemHistory } from './ItemHistory';
import { QuantityBanner } from './QuantityBanner';

/** The read-only Item Detail. */
export function ArchivedItem({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const countedText = useFormatters().formatQuantity(item.countedQty);
  const { note, varianceReason } = item;
  return (
    <>
      <ScreenHeader title={t('itemDetail.readOnlyTitle')} />
      <ScreenScrollView>
        <ItemHeading item={item} />
        <QuantityBanner label={t('itemDetail.counted')} quantities={item} isExpectedHidden={false}>
          <AppText variant={getFigureVariant(countedText)}>{countedText}</AppText>
        </QuantityBanner>
        <Notice icon="archive" text={t('countList.archived')} />
        {(varianceReason !== null || note !== '') && (
          <ListGroup>
            {varianceReason !== null && (
              <ListRow
                icon="tag"
                title={t('itemDetail.note.reason')}
                subtitle={t(`common.varianceReasons.${varianceReason}`)}
              />
            )}
            {note !== '' && <ListRow icon="message-square" title={t('itemDetail.note.label')} subtitle={note} />}
          </ListGroup>
        )}
        <SectionHeader title={t('itemDetail.history.title')} />
        <ItemHistory itemId={item.id} />
      </ScreenScrollView>
    </>
  );
}
