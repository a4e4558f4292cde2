import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getItemCount } from '../../../domain/summary';
import { useSessionMutation } from '../../../hooks/sessions/useSessionMutation';
import { removeSession } from '../../../services/sessions/removeSession';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import type { SessionPromptProps } from './types';

export function DeleteDialog({ session, totals, onClose }: SessionPromptProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useSessionMutation({
    mutationFn: (context) => removeSession(context, session.id),
    successText: t('sessions.delete.success', { name: session.name }),
    onSuccess: onClose,
  });
  return (
    <ConfirmDialog
      isDestructive
      title={t('sessions.delete.title')}
      message={t('sessions.delete.message', { name: session.name, count: getItemCount(totals, 'counted') })}
      confirmLabel={t('sessions.delete.confirm')}
      isLoading={mutation.isPending}
      onConfirm={() => mutation.mutate()}
      onCancel={onClose}
    />
  );
}
