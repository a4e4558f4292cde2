import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CountEvent, CountMethod } from '../../domain/item';
import { joinDetails } from '../../domain/itemText';
import { useCountEvents } from '../../hooks/counting/useCountEvents';
import { useFormatters } from '../../hooks/useFormatters';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { QueryView } from '../ui/QueryView';
import { StateCard } from '../ui/StateCard';

// Rapid scanning appends one event for each unit, so an item can have thousands.
const EVENTS_PER_PAGE = 30;

const METHOD_ICONS: Record<CountMethod, IconName> = { manual: 'edit-3', scan: 'maximize', import: 'download' };

export function ItemHistory({ itemId }: { itemId: string }): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(EVENTS_PER_PAGE);
  const eventsQuery = useCountEvents(itemId);
  return (
    <QueryView query={eventsQuery} skeletonHeights={[64]}>
      {(events) =>
        events.length === 0 ? (
          <StateCard
            icon="clock"
            title={t('itemDetail.history.emptyTitle')}
            message={t('itemDetail.history.emptyMessage')}
          />
        ) : (
          <ListGroup>
            {events.slice(0, visibleCount).map((event) => (
              <HistoryRow key={event.id} event={event} />
            ))}
            {events.length > visibleCount && (
              <Button
                variant="text"
                label={t('itemDetail.history.showEarlier')}
                onPress={() => setVisibleCount(visibleCount + EVENTS_PER_PAGE)}
              />
            )}
          </ListGroup>
        )
      }
    </QueryView>
  );
}

function getEventKind({ oldQty, newQty }: CountEvent): 'reset' | 'firstCount' | 'confirmation' | 'change' {
  if (newQty === null) return 'reset';
  if (oldQty === null) return 'firstCount';
  return oldQty === newQty ? 'confirmation' : 'change';
}

function HistoryRow({ event }: { event: CountEvent }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatQuantity, formatSignedQuantity } = useFormatters();
  const { oldQty, newQty, at, method } = event;
  const kind = getEventKind(event);
  return (
    <ListRow
      accessible
      icon={kind === 'reset' ? 'rotate-ccw' : METHOD_ICONS[method]}
      tone={kind === 'reset' ? 'neutral' : 'brand'}
      title={t(`itemDetail.history.${kind}`, {
        oldQuantity: formatQuantity(oldQty),
        newQuantity: formatQuantity(newQty),
      })}
      subtitle={joinDetails([formatDateTime(at), t(`itemDetail.history.methods.${method}`)])}
      value={kind === 'change' ? formatSignedQuantity((newQty ?? 0) - (oldQty ?? 0)) : undefined}
    />
  );
}
