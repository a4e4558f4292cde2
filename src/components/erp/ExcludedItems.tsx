import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getExclusionReason, type ExclusionReason } from '../../domain/erpItem';
import type { CountSession } from '../../domain/session';
import { useSyncIssues } from '../../hooks/erp/useSyncSummary';
import { loadNextPage } from '../../hooks/loadNextPage';
import type { IconName } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { QueryView } from '../ui/QueryView';
import { Sheet } from '../ui/Sheet';
import { VirtualizedListGroup } from '../ui/VirtualizedListGroup';
import { SyncIssueRow } from './SyncIssueRow';

const REASON_ICONS: Record<ExclusionReason, IconName> = {
  tracked: 'hash',
  several_packages: 'package',
  not_in_erp: 'smartphone',
};

/** A row that opens the list of the items that are never uploaded. */
export function ExcludedItems({ session, itemCount }: { session: CountSession; itemCount: number }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  // A running sync can open the Connection screen, which the sheet would cover.
  const isFocused = useIsFocused();
  return (
    <>
      <ListGroup>
        <ListRow
          icon="slash"
          tone="neutral"
          title={t('erp.excluded.row', { count: itemCount })}
          subtitle={t('erp.excluded.rowHelp')}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {isOpen && isFocused && <ExcludedItemsSheet session={session} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function ExcludedItemsSheet({ session, onClose }: { session: CountSession; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const itemsQuery = useSyncIssues(session.id, 'excluded');
  return (
    <Sheet title={t('erp.excluded.title')} subtitle={t('erp.excluded.subtitle')} hasOwnScrolling onClose={onClose}>
      <QueryView query={itemsQuery}>
        {(items) => (
          <VirtualizedListGroup
            rows={items}
            renderRow={(item) => {
              const reason = getExclusionReason(item);
              if (!reason) return null;
              const reasonText = t(`erp.failures.reasons.${reason}`);
              return <SyncIssueRow session={session} item={item} reasonText={reasonText} icon={REASON_ICONS[reason]} />;
            }}
            onEndReached={() => loadNextPage(itemsQuery)}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
