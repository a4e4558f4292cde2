import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionMutation } from '../../../hooks/sessions/useSessionMutation';
import { renameSession } from '../../../services/sessions/changeSession';
import { SessionNameSheet } from './SessionNameSheet';
import type { SessionPromptProps } from './types';

export function RenameSheet({ session, onClose }: SessionPromptProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useSessionMutation({
    mutationFn: (context, name: string) => renameSession(context, session.id, name),
    onSuccess: onClose,
  });
  return (
    <SessionNameSheet
      autoFocus
      title={t('sessions.rename.title')}
      initialName={session.name}
      submitLabel={t('common.save')}
      isSaving={mutation.isPending}
      onSubmit={mutation.mutate}
      onClose={onClose}
    />
  );
}
