import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CountSession } from '../../domain/session';
import { useActiveSession } from '../../hooks/sessions/useActiveSession';
import { QueryView } from '../ui/QueryView';
import { ScreenScrollView } from '../ui/Screen';
import { IllustratedMessage } from './IllustratedMessage';
import { ImportButtons } from './ImportButtons';

interface ActiveSessionViewProps {
  /** The header of the loading, error and no-session states. */
  fallbackHeader: ReactNode;
  /** Replaces the default content of the no-session state. */
  emptyContent?: ReactNode;
  children: (session: CountSession) => ReactNode;
}

/** The content of a screen that needs the active session. Switching sessions resets the state of `children`. */
export function ActiveSessionView({ fallbackHeader, emptyContent, children }: ActiveSessionViewProps): ReactElement {
  const { t } = useTranslation();
  const sessionQuery = useActiveSession();
  if (sessionQuery.data) return <Fragment key={sessionQuery.data.id}>{children(sessionQuery.data)}</Fragment>;
  return (
    <>
      {fallbackHeader}
      <ScreenScrollView>
        <QueryView query={sessionQuery}>
          {() =>
            emptyContent ?? (
              <>
                <IllustratedMessage title={t('sessions.none.title')} message={t('sessions.none.message')} />
                <ImportButtons />
              </>
            )
          }
        </QueryView>
      </ScreenScrollView>
    </>
  );
}
