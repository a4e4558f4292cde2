import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionButton } from '../../components/erp/ConnectionButton';
import { SyncContent } from '../../components/erp/SyncContent';
import { PremiumScreenGuard } from '../../components/premium/PremiumScreenGuard';
import { ActiveSessionView } from '../../components/sessions/ActiveSessionView';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { CountSession } from '../../domain/session';
import { useErpConnection } from '../../hooks/erp/useErpConnection';
import { useSyncSummary } from '../../hooks/erp/useSyncSummary';

const SKELETON_HEIGHTS: readonly number[] = [120, 48, 72, 160];

export function ErpSyncScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <PremiumScreenGuard feature="erp" title={t('erp.sync.title')}>
      <Screen>
        <ScreenHeader title={t('erp.sync.title')} action={<ConnectionButton />} />
        <ActiveSessionView fallbackHeader={null}>{(session) => <SessionSync session={session} />}</ActiveSessionView>
      </Screen>
    </PremiumScreenGuard>
  );
}

function SessionSync({ session }: { session: CountSession }): ReactElement {
  const connectionQuery = useErpConnection();
  const summaryQuery = useSyncSummary(session.id);
  return (
    <QueryView query={connectionQuery} skeletonHeights={SKELETON_HEIGHTS}>
      {(connection) => (
        // The key discards the error of an earlier sync once the connection has passed a new test.
        <QueryView key={connection?.lastTestAt} query={summaryQuery} skeletonHeights={SKELETON_HEIGHTS}>
          {(summary) => <SyncContent session={session} connection={connection} summary={summary} />}
        </QueryView>
      )}
    </QueryView>
  );
}
