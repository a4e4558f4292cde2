import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../domain/itemText';
import type { CountSession } from '../../domain/session';
import { getPendingUploadCount, type SyncSummary } from '../../domain/syncSummary';
import { useSyncSummary } from '../../hooks/erp/useSyncSummary';
import { useErpSyncStore } from '../../store/erpSyncStore';
import { PremiumRow } from '../premium/PremiumRow';
import { ListGroup } from '../ui/ListGroup';

/** The Dashboard's entry to ERP Sync. It renders nothing for a spreadsheet session. */
export function ErpSyncCard({ session }: { session: CountSession }): ReactElement | null {
  return session.source === 'erp' ? <SyncStatusCard sessionId={session.id} /> : null;
}

function SyncStatusCard({ sessionId }: { sessionId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: summary } = useSyncSummary(sessionId);
  const statusText = useStatusText(sessionId, summary);
  return (
    <ListGroup>
      <PremiumRow
        feature="erp"
        icon={summary?.failedCount ? 'alert-circle' : 'refresh-cw'}
        title={t('erp.sync.title')}
        subtitle={statusText}
        onPress={() => navigation.navigate('ErpSync')}
      />
    </ListGroup>
  );
}

function useStatusText(sessionId: string, summary: SyncSummary | undefined): string {
  const { t } = useTranslation();
  const isSyncing = useErpSyncStore(({ runningSync }) => runningSync?.sessionId === sessionId);
  if (isSyncing) return t('erp.sync.status.syncing');
  if (!summary) return t('common.loading');

  const { failedCount } = summary;
  const pendingCount = getPendingUploadCount(summary);
  const statusTexts = [
    pendingCount > 0 ? t('erp.card.waiting', { count: pendingCount }) : null,
    failedCount > 0 ? t('erp.card.failed', { failedCount }) : null,
  ];
  return joinDetails(statusTexts) || t('erp.card.nothingToUpload');
}
