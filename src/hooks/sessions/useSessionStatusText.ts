import { useTranslation } from 'react-i18next';

import { isExpectedHidden, isReadOnly, type CountSession } from '../../domain/session';
import { useFormatters } from '../useFormatters';

/** Returns the status and date of a session, such as "Counting · since 9 Jan". */
export function useSessionStatusText(session: CountSession): string {
  const { t } = useTranslation();
  const { formatDate, formatShortDate } = useFormatters();
  const timestamp = session.completedAt ?? session.createdAt;
  const date = isReadOnly(session) ? formatDate(timestamp) : formatShortDate(timestamp);
  if (isExpectedHidden(session)) return t('sessions.statusText.blind', { date });

  const status = t(`sessions.statusText.${session.status}`, { date });
  return session.countMode === 'blind' ? t('sessions.countedBlind', { status }) : status;
}
