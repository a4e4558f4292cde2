import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isConflictItem, type ConflictItem, type FailureAction } from '../../domain/erpItem';
import type { Item } from '../../domain/item';
import { isExpectedHidden, isReadOnly } from '../../domain/session';
import { getInitialSyncMode } from '../../domain/syncSummary';
import { useErpSync } from '../../hooks/erp/useErpSync';
import { useRecountFailedItem } from '../../hooks/erp/useRecountFailedItem';
import { useSyncIssues } from '../../hooks/erp/useSyncSummary';
import { loadNextPage } from '../../hooks/loadNextPage';
import { QueryView } from '../ui/QueryView';
import { ScreenFooter } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { VirtualizedListGroup } from '../ui/VirtualizedListGroup';
import { ConflictSheet, type ConflictAnswer } from './ConflictSheet';
import { ExcludedItems } from './ExcludedItems';
import { FailureRow } from './FailureRow';
import { SyncButtons } from './SyncButtons';
import { SyncOverview } from './SyncOverview';
import type { SyncSectionProps } from './syncSectionProps';

export function SyncContent({ session, connection, summary }: Omit<SyncSectionProps, 'mode' | 'sync'>): ReactElement {
  const [mode, setMode] = useState(() => getInitialSyncMode(summary));
  const [reviewedItem, setReviewedItem] = useState<ConflictItem | null>(null);
  const failuresQuery = useSyncIssues(session.id, 'failed');
  const sync = useErpSync(session.id);
  const recountItem = useRecountFailedItem();
  const sectionProps: SyncSectionProps = { session, connection, summary, mode, sync };

  function handleFailureAction(action: FailureAction, item: Item): void {
    if (action === 'retry') sync.startSync({ type: 'retry', itemId: item.id });
    else if (action === 'recount') recountItem(item.id);
    else if (isConflictItem(item)) setReviewedItem(item);
  }

  function resolveConflict(itemId: string, answer: ConflictAnswer): void {
    setReviewedItem(null);
    if (answer === 'recount') recountItem(itemId);
    else sync.startSync({ type: 'resolve', itemId, resolution: answer });
  }

  return (
    <>
      <VirtualizedListGroup
        rows={failuresQuery.data ?? []}
        renderRow={(item) => (
          <FailureRow
            session={session}
            item={item}
            disabled={sync.runningSync !== null}
            onAction={handleFailureAction}
          />
        )}
        header={
          <>
            <SyncOverview {...sectionProps} onSelectMode={setMode} />
            {summary.failedCount > 0 && (
              <QueryView query={failuresQuery}>{() => <FailuresHeader {...sectionProps} />}</QueryView>
            )}
          </>
        }
        footer={summary.excludedCount > 0 && <ExcludedItems session={session} itemCount={summary.excludedCount} />}
        onEndReached={() => loadNextPage(failuresQuery)}
      />
      <ScreenFooter>{!isReadOnly(session) && <SyncButtons {...sectionProps} />}</ScreenFooter>
      {reviewedItem && (
        <ConflictSheet
          item={reviewedItem}
          isExpectedHidden={isExpectedHidden(session)}
          onAnswer={(answer) => resolveConflict(reviewedItem.id, answer)}
          onClose={() => setReviewedItem(null)}
        />
      )}
    </>
  );
}

function FailuresHeader({ session, summary, sync }: SyncSectionProps): ReactElement {
  const { t } = useTranslation();
  const retryAll = {
    label: t('erp.failures.retryAll'),
    disabled: sync.runningSync !== null,
    onPress: () => sync.startSync({ type: 'retry', itemId: null }),
  };
  const canRetryAll = summary.retryableCount > 1 && !isReadOnly(session);
  return <SectionHeader title={t('erp.failures.title')} action={canRetryAll ? retryAll : undefined} />;
}
