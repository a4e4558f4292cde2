import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getSyncAction } from '../../domain/syncSummary';
import { useRefreshSession } from '../../hooks/erp/useErpImport';
import { Button } from '../ui/Button';
import { ApplyDialog } from './ApplyDialog';
import { ImportDialogs } from './ImportDialogs';
import type { SyncSectionProps } from './syncSectionProps';

export function SyncButtons(sectionProps: SyncSectionProps): ReactElement {
  const { t } = useTranslation();
  const { runningSync } = sectionProps.sync;
  const refreshMutation = useRefreshSession(sectionProps.session);
  if (runningSync) {
    return <Button variant="secondary" icon="pause" label={t('erp.sync.stop')} onPress={runningSync.stopSync} />;
  }
  return (
    <>
      <UploadButton {...sectionProps} />
      <Button variant="secondary" label={t('erp.import.refresh')} onPress={() => refreshMutation.mutate('all')} />
      <ImportDialogs mutation={refreshMutation} />
    </>
  );
}

function UploadButton({ session, connection, summary, mode, sync }: SyncSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { type, itemCount: count } = getSyncAction(summary, mode);

  function startUpload(): void {
    setIsConfirming(false);
    sync.startSync({ type: 'upload', mode });
  }

  if (type === 'none') return null;
  if (type === 'sync') {
    return <Button icon="refresh-cw" label={t('erp.sync.sync', { count })} onPress={() => sync.startSync({ type })} />;
  }
  if (mode === 'draft') {
    return <Button icon="upload-cloud" label={t('erp.sync.draft', { count })} onPress={startUpload} />;
  }
  return (
    <>
      <Button
        icon="check-circle"
        label={t('erp.sync.apply', { count })}
        disabled={connection?.canApply === false}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ApplyDialog
          session={session}
          summary={summary}
          onConfirm={startUpload}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
