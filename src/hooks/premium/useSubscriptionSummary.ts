import { useTranslation } from 'react-i18next';

import { getPhaseEndTime, getSubscriptionPhase, type SubscriptionPhase } from '../../domain/entitlement';
import { useEntitlementStore } from '../../store/entitlementStore';
import { useFormatters } from '../useFormatters';

interface SubscriptionSummary {
  phase: SubscriptionPhase;
  /** One sentence about the phase, with its end if it has one. */
  statusText: string;
}

export function useSubscriptionSummary(): SubscriptionSummary {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const { entitlement, evaluationTime } = useEntitlementStore();
  const phase = getSubscriptionPhase(entitlement, evaluationTime);
  const endTime = getPhaseEndTime(entitlement, evaluationTime);

  if (phase === 'free' || phase === 'lapsed') return { phase, statusText: t(`paywall.status.${phase}`) };
  if (endTime === null) return { phase, statusText: t('paywall.status.noExpiry') };
  const date = phase === 'grace' ? formatDateTime(endTime) : formatDate(endTime);
  return { phase, statusText: t(`paywall.status.${phase}`, { date }) };
}
