import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getExclusionReason } from '../../domain/erpItem';
import type { Item } from '../../domain/item';
import type { CountSession } from '../../domain/session';
import { Notice } from '../ui/Notice';

/** Renders nothing unless `item` is in an ERP session and can never be uploaded. */
export function UploadRestrictionNotice({ session, item }: { session: CountSession; item: Item }): ReactElement | null {
  const { t } = useTranslation();
  const reason = session.source === 'erp' ? getExclusionReason(item) : null;
  if (!reason) return null;
  return <Notice icon="slash" text={t('erp.excluded.notice', { reason: t(`erp.failures.reasons.${reason}`) })} />;
}
