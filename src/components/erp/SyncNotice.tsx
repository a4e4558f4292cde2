import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getServerHost } from '../../domain/erpConnection';
import { isReadOnly } from '../../domain/session';
import { getQueuedCount, getSyncAction } from '../../domain/syncSummary';
import { getErrorMessage } from '../../locales/errorMessage';
import { Notice } from '../ui/Notice';
import { hasSessionConnection } from './connectionStatus';
import type { SyncSectionProps } from './syncSectionProps';

/** The most important message about the state of the upload, if there is one. */
export function SyncNotice(sectionProps: SyncSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session, summary, mode, sync } = sectionProps;
  if (isReadOnly(session)) return <Notice icon="archive" text={t('erp.sync.archived')} />;
  if (sync.runningSync) return null;

  if (!hasSessionConnection(sectionProps)) {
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
  const syncAction = needsSyncButton
    ? { label: t('erp.sync.syncQueue'), onPress: () => sync.startSync({ type: 'sync' }) }
    : undefined;
  if (sync.error) {
    const errorText = getErrorMessage(t, sync.error);
    const text = queuedCount > 0 ? t('erp.sync.staysQueued', { error: errorText }) : errorText;
    return <Notice tone="red" icon="cloud-off" text={text} action={syncAction} />;
  }
  if (needsSyncButton) {
    return <Notice icon="clock" text={t('erp.sync.queued', { count: queuedCount })} action={syncAction} />;
  }

  if (mainActionType !== 'none' || summary.failedCount > 0) return null;
  return summary.draftSentCount + summary.appliedCount > 0 ? (
    <Notice tone="green" icon="check-circle" text={t('erp.sync.allUploaded')} />
  ) : (
    <Notice text={t('erp.sync.nothingCounted')} />
  );
}
