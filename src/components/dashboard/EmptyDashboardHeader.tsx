import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionStore } from '../../store/sessionStore';
import { CreateSessionSheet } from '../sessions/prompts/CreateSessionSheet';
import { IconButton } from '../ui/IconButton';
import { TabHeader } from '../ui/ScreenHeader';

/** While no session exists, its button lets a user who has no product list start one. */
export function EmptyDashboardHeader(): ReactElement {
  const { t } = useTranslation();
  const hasSession = useSessionStore((state) => state.activeSessionId !== null);
  const [isCreating, setIsCreating] = useState(false);
  return (
    <>
      <TabHeader
        title={t('common.appName')}
        action={
          !hasSession && (
            <IconButton icon="plus" label={t('sessions.createEmpty.label')} onPress={() => setIsCreating(true)} />
          )
        }
      />
      {isCreating && <CreateSessionSheet onClose={() => setIsCreating(false)} />}
    </>
  );
}
