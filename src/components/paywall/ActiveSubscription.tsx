import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PREMIUM_FEATURES } from '../../domain/entitlement';
import { useSubscriptionSummary } from '../../hooks/premium/useSubscriptionSummary';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { STORE_SUBSCRIPTIONS_URL } from '../../platform/billing/subscriptionsUrl';
import { Button } from '../ui/Button';
import { ScreenFooter, ScreenScrollView } from '../ui/Screen';
import { FeatureList } from './FeatureList';
import { PaywallHero } from './PaywallHero';

/** `isNew` means that the subscription became active while the Paywall was open. */
export function ActiveSubscription({ isNew }: { isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const { statusText } = useSubscriptionSummary();
  return (
    <>
      <ScreenScrollView>
        <PaywallHero title={t(isNew ? 'paywall.welcome' : 'paywall.alreadySubscribed')} message={statusText} />
        <FeatureList isUnlocked features={PREMIUM_FEATURES} />
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        <Button
          variant="text"
          label={t('paywall.manage')}
          trailingIcon="external-link"
          onPress={() => openUrl(STORE_SUBSCRIPTIONS_URL, t('paywall.manageFailed'))}
        />
      </ScreenFooter>
    </>
  );
}
