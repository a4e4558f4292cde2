import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CountMode, CountSession } from '../../../domain/session';
import { useSessionMutation } from '../../../hooks/sessions/useSessionMutation';
import { useAppContext } from '../../../hooks/useAppContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { createFollowUpSession } from '../../../services/sessions/createFollowUpSession';
import { createEmptySession } from '../../../services/sessions/createSession';
import { CountModeSwitch } from '../CountModeSwitch';
import { BatchProgressDialog } from './BatchProgressDialog';
import { SessionNameSheet } from './SessionNameSheet';

interface CreateSessionSheetProps {
  /** The finished session to count again. Without it, the new session is empty. */
  sourceSession?: CountSession;
  onClose: () => void;
}

/** Creates a session and opens its Dashboard. */
export function CreateSessionSheet({ sourceSession, onClose }: CreateSessionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { clock } = useAppContext();
  const navigation = useNavigation();
  const [countMode, setCountMode] = useState<CountMode>(sourceSession?.countMode ?? 'standard');
  const mutation = useSessionMutation({
    mutationFn: (context, name: string, progressOptions) =>
      sourceSession
        ? createFollowUpSession(context, sourceSession.id, { name, countMode }, progressOptions)
        : createEmptySession(context, { name, countMode }),
    onSuccess: () => {
      onClose();
      navigation.navigate('Tabs', { screen: 'Dashboard' }, { pop: true });
    },
  });
  const textKey = sourceSession ? 'countAgain' : 'createEmpty';

  return (
    <SessionNameSheet
      title={t(`sessions.${textKey}.label`)}
      subtitle={t(`sessions.${textKey}.message`)}
      initialName={t('sessions.name.default', { date: formatDate(clock.getTime()) })}
      submitLabel={t('sessions.create')}
      isSaving={mutation.isPending}
      onSubmit={mutation.mutate}
      onClose={onClose}
    >
      <CountModeSwitch countMode={countMode} onChange={setCountMode} />
      <BatchProgressDialog title={t('sessions.countAgain.progress')} mutation={mutation} />
    </SessionNameSheet>
  );
}
