import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionMutation } from '../../../hooks/sessions/useSessionMutation';
import { enableBlindMode } from '../../../services/sessions/changeSession';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import type { SessionPromptProps } from './types';

export function BlindModeDialog({ session, onClose }: SessionPromptProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useSessionMutation({
    mutationFn: (context) => enableBlindMode(context, session.id),
    successText: t('sessions.enableBlindMode.success'),
    onSuccess: onClose,
  });
  return (
    <ConfirmDialog
      title={t('sessions.enableBlindMode.title')}
      message={t('sessions.enableBlindMode.message')}
      confirmLabel={t('sessions.enableBlindMode.confirm')}
      isLoading={mutation.isPending}
      onConfirm={() => mutation.mutate()}
      onCancel={onClose}
    />
  );
}
