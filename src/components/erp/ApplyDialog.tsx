import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getServerHost } from '../../domain/erpConnection';
import { isExpectedHidden, type CountSession } from '../../domain/session';
import type { SyncSummary } from '../../domain/syncSummary';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface ApplyDialogProps {
  session: CountSession;
  summary: SyncSummary;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A blind count omits the number of stock changes, which would reveal whether a count matches. */
export function ApplyDialog({ session, summary, onConfirm, onCancel }: ApplyDialogProps): ReactElement {
  const { t } = useTranslation();
  const isBlind = isExpectedHidden(session);
  const host = getServerHost(session.erpUrl ?? '');
  const message = t('erp.confirmApply.message', { count: summary.applicableCount, host });
  return (
    <ConfirmDialog
      title={
        isBlind ? t('erp.confirmApply.blindTitle') : t('erp.confirmApply.title', { count: summary.stockChangeCount })
      }
      message={isBlind ? `${message} ${t('erp.confirmApply.blindNote')}` : message}
      confirmLabel={t('erp.confirmApply.confirm')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
