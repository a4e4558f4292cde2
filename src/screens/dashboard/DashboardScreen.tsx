import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyDashboard } from '../../components/dashboard/EmptyDashboard';
import { SessionDashboard } from '../../components/dashboard/SessionDashboard';
import { ActiveSessionView } from '../../components/sessions/ActiveSessionView';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/ScreenHeader';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ActiveSessionView fallbackHeader={<TabHeader title={t('common.appName')} />} emptyContent={<EmptyDashboard />}>
        {(session) => <SessionDashboard session={session} />}
      </ActiveSessionView>
    </Screen>
  );
}
