import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CountSession } from '../../domain/session';
import { useSessionMutation } from '../../hooks/sessions/useSessionMutation';
import { resumeSession } from '../../services/sessions/changeSession';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ListRow } from '../ui/ListRow';

/** Returns a session in review to counting. It asks first only for a blind session, which then stops being blind. */
export function ResumeRow({ session }: { session: CountSession }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useSessionMutation({
    mutationFn: (context) => resumeSession(context, session.id),
    successText: t('sessions.resume.success'),
  });
  return (
    <>
      <ListRow
        icon="corner-up-left"
        tone="neutral"
        title={t('sessions.resume.label')}
        subtitle={t('sessions.resume.description')}
        disabled={mutation.isPending}
        onPress={() => (session.countMode === 'blind' ? setIsConfirming(true) : mutation.mutate())}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('sessions.resume.blindTitle')}
          message={t('sessions.resume.blindMessage')}
          confirmLabel={t('sessions.resume.blindConfirm')}
          isLoading={mutation.isPending}
          onConfirm={() => mutation.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
