import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsPremium } from '../../hooks/premium/usePremiumGate';
import { useEmailSupport } from '../../hooks/settings/useEmailSupport';
import { useAppContext } from '../../hooks/useAppContext';
import { PremiumRow } from '../premium/PremiumRow';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

/** Lists only the channels that have an address. For a premium user, the priority channel replaces the standard one. */
export function SupportSection(): ReactElement | null {
  const { t } = useTranslation();
  const { supportEmail, prioritySupportEmail } = useAppContext().buildConfig;
  const isPremium = useIsPremium();
  const emailSupport = useEmailSupport();
  if (supportEmail === null && prioritySupportEmail === null) return null;

  const hasPrioritySupport = isPremium && prioritySupportEmail !== null;
  return (
    <>
      <SectionHeader title={t('settings.support.title')} />
      <ListGroup>
        {supportEmail !== null && !hasPrioritySupport && (
          <ListRow
            icon="mail"
            title={t('settings.support.standard')}
            subtitle={supportEmail}
            onPress={() => emailSupport(supportEmail)}
          />
        )}
        {prioritySupportEmail !== null && (
          <PremiumRow
            feature="support"
            icon="star"
            title={t('paywall.features.support.title')}
            subtitle={isPremium ? prioritySupportEmail : t('settings.support.priorityHint')}
            onPress={() => emailSupport(prioritySupportEmail)}
          />
        )}
      </ListGroup>
    </>
  );
}
