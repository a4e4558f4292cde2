import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CountSession } from '../../domain/session';
import { useActiveSession } from '../../hooks/sessions/useActiveSession';
import { Button } from '../ui/Button';
import { QueryView } from '../ui/QueryView';
import { ScreenScrollView } from '../ui/Screen';
import { StateCard } from '../ui/StateCard';

interface ActiveSessionViewProps {
  /** The header of the loading, error and no-session states. */
  fallbackHeader: ReactNode;
  children: (session: CountSession) => ReactNode;
}

/** The content of a screen that needs the active session. Switching sessions resets the state of `children`. */
export function ActiveSessionView({ fallbackHeader, children }: ActiveSessionViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sessionQuery = useActiveSession();
  if (sessionQuery.data) return <Fragment key={sessionQuery.data.id}>{children(sessionQuery.data)}</Fragment>;
  return (
    <>
      {fallbackHeader}
      <ScreenScrollView>
        <QueryView query={sessionQuery}>
          {() => (
            <StateCard icon="package" title={t('sessions.none.title')} message={t('sessions.none.message')}>
              <Button label={t('common.importSpreadsheet')} onPress={() => navigation.navigate('Import')} />
            </StateCard>
          )}
        </QueryView>
      </ScreenScrollView>
    </>
  );
}
