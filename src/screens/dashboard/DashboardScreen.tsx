import type { ReactElement } from 'react';

import { EmptyDashboard } from '../../components/dashboard/EmptyDashboard';
import { EmptyDashboardHeader } from '../../components/dashboard/EmptyDashboardHeader';
import { SessionDashboard } from '../../components/dashboard/SessionDashboard';
import { ActiveSessionView } from '../../components/sessions/ActiveSessionView';
import { Screen } from '../../components/ui/Screen';

export function DashboardScreen(): ReactElement {
  return (
    <Screen>
      <ActiveSessionView fallbackHeader={<EmptyDashboardHeader />} emptyContent={<EmptyDashboard />}>
        {(session) => <SessionDashboard session={session} />}
      </ActiveSessionView>
    </Screen>
  );
}
