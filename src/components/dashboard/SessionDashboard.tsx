import type { ReactElement } from 'react';

import type { CountSession } from '../../domain/session';
import { useSessionTotals } from '../../hooks/sessions/useTotals';
import { SessionHeader } from '../sessions/SessionHeader';
import { SessionMenuButton } from '../sessions/SessionMenuButton';
import { QueryView } from '../ui/QueryView';
import { ScreenScrollView } from '../ui/Screen';
import { MetricGrid } from './MetricGrid';

export function SessionDashboard({ session }: { session: CountSession }): ReactElement {
  const totalsQuery = useSessionTotals(session.id);
  return (
    <>
      <SessionHeader session={session} action={<SessionMenuButton session={session} />} />
      <ScreenScrollView>
        <QueryView query={totalsQuery}>{(totals) => <MetricGrid session={session} totals={totals} />}</QueryView>
      </ScreenScrollView>
    </>
  );
}
