import type { ReactElement, ReactNode } from 'react';

import type { CountSession } from '../../domain/session';
import { TabHeader } from '../ui/ScreenHeader';

interface SessionHeaderProps {
  session: CountSession;
  /** One IconButton. */
  action?: ReactNode;
}

/** The header of the tabs that show the active session. */
export function SessionHeader({ session, action }: SessionHeaderProps): ReactElement {
  return <TabHeader title={session.name} action={action} />;
}
