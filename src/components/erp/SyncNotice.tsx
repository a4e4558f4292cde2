import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getServerHost, isSessionServer } from '../../domain/erpConnection';
import { isReadOnly } from '../../domain/session';
import { getQueuedCount, getSyncAction } from '../../domain/syncSummary';
import { getErrorMessage } from '../../locales/errorMessage';
import { Notice } from '../ui/Notice';
import type { SyncSectionProps } from './syncSectionProps';

/** The most important message about the state of the upload, if there is one. */
export function SyncNotice({ session, connection, summary, mode, sync }: SyncSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (isReadOnly(session)) return <Notice icon="archive" text={t('erp.sync.archived')} />;
  if (sync.runningSync) return null;

  if (!connection?.hasApiKey || !isSessionServer(session, connection)) {
    const server = { host: getServerHost(session.erpUrl ?? ''), database: session.erpDatabase };
    return (
      <Notice
        tone="yellow"
        icon="link"
        text={t('errors.erp_other_server', server)}
        action={{ label: t('erp.sync.connect'), onPress: () => navigation.navigate('ErpConnection') }}
      />
    );
  }

  const queuedCount = getQueuedCount(summary);
  const mainActionType = getSyncAction(summary, mode).type;
  // The main button sends the queue itself unless it offers a new upload.
  const needsSyncButton = queuedCount > 0 && mainActionType === 'upload';
  const action = needsSyncButton
    ? { label: t('erp.sync.syncQueue'), onPress: () => sync.startSync({ type: 'sync' }) }
    : undefined;
  if (sync.error) {
    const errorText = getErrorMessage(t, sync.error);
    const text = queuedCount > 0 ? t('erp.sync.staysQueued', { error: errorText }) : errorText;
    return <Notice tone="red" icon="cloud-off" text={text} action={action} />;
  }
  if (action) return <Notice icon="clock" text={t('erp.sync.queued', { count: queuedCount })} action={action} />;

  if (mainActionType !== 'none' || summary.failedCount > 0) return null;
  return summary.draftSentCount + summary.appliedCount > 0 ? (
    <Notice tone="green" icon="check-circle" text={t('erp.sync.allUploaded')} />
  ) : (
    <Notice text={t('erp.sync.nothingCounted')} />
  );
}
