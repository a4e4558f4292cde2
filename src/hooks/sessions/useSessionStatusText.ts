import { useTranslation } from 'react-i18next';

import { isExpectedHidden, isReadOnly, type CountSession } from '../../domain/session';
import { useFormatters } from '../useFormatters';

/** Returns the status and date of a session, such as "Counting · since 9 Jan". An archived session includes the year. */
export function useSessionStatusText(session: CountSession): string {
  const { t } = useTranslation();
  const { formatDate, formatShortDate } = useFormatters();
  const timestamp = session.completedAt ?? session.createdAt;
  const date = isReadOnly(session) ? formatDate(timestamp) : formatShortDate(timestamp);
  return t(`sessions.statusText.${isExpectedHidden(session) ? 'blind' : session.status}`, { date });
}
