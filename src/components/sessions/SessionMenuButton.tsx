import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isReadOnly } from '../../domain/session';
import type { SessionSummary } from '../../domain/sessionSummary';
import { useSessionStatusText } from '../../hooks/sessions/useSessionStatusText';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { NewSessionSection } from './NewSessionSection';
import { SessionPrompt, type PromptedAction } from './prompts/SessionPrompt';
import { SessionActionGroup } from './SessionActionGroup';
import { SessionImportGroup } from './SessionImportGroup';

interface SessionMenuButtonProps extends SessionSummary {
  /** A `header` menu belongs to the active session, so it also offers the imports. */
  placement: 'header' | 'row';
}

export function SessionMenuButton({ session, totals, placement }: SessionMenuButtonProps): ReactElement {
  const { t } = useTranslation();
  const statusText = useSessionStatusText(session);
  const [overlay, setOverlay] = useState<'menu' | PromptedAction | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const isInHeader = placement === 'header';

  return (
    <>
      <IconButton
        icon="more-horizontal"
        variant={isInHeader ? 'round' : 'plain'}
        label={isInHeader ? t('sessions.menu.open') : t('sessions.menu.openFor', { name: session.name })}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <Sheet title={session.name} subtitle={statusText} onClose={closeOverlay}>
          {isInHeader && !isReadOnly(session) && <SessionImportGroup session={session} onNavigate={closeOverlay} />}
          <SessionActionGroup session={session} onSelect={setOverlay} />
          {isInHeader && <NewSessionSection onNavigate={closeOverlay} />}
        </Sheet>
      )}
      {overlay !== null && overlay !== 'menu' && (
        <SessionPrompt action={overlay} session={session} totals={totals} onClose={closeOverlay} />
      )}
    </>
  );
}
