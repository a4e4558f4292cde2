import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionMutation } from '../../../hooks/sessions/useSessionMutation';
import { archiveSession } from '../../../services/sessions/changeSession';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import type { SessionPromptProps } from './types';

export function ArchiveDialog({ session, totals, onClose }: SessionPromptProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useSessionMutation({
    mutationFn: (context) => archiveSession(context, session.id),
    successText: t('sessions.archive.success'),
    onSuccess: onClose,
  });

  const messageParts: string[] = [t('sessions.archive.message', { name: session.name })];
  if (totals.pending > 0) messageParts.push(t('sessions.archive.pending', { count: totals.pending }));
  if (session.source === 'erp') messageParts.push(t('sessions.archive.erp'));

  return (
    <ConfirmDialog
      title={t('sessions.archive.title')}
      message={messageParts.join(' ')}
      confirmLabel={t('sessions.archive.confirm')}
      isLoading={mutation.isPending}
      onConfirm={() => mutation.mutate()}
      onCancel={onClose}
    />
  );
}
