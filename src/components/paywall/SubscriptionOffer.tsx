import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PREMIUM_FEATURES, type PremiumFeature } from '../../domain/entitlement';
import { useStoreRequest } from '../../hooks/premium/useStoreRequest';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ScreenFooter, ScreenScrollView } from '../ui/Screen';
import { FeatureList } from './FeatureList';
import { PaywallHero } from './PaywallHero';
import { StoreRequestNotice } from './StoreRequestNotice';

/** Shows `requestedFeature` as the heading, and lists the other features below it. */
export function SubscriptionOffer({
  requestedFeature,
}: {
  requestedFeature: PremiumFeature | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const request = useStoreRequest();
  const isPurchasing = request.isPending && request.variables === 'purchaseSubscription';
  const isRestoring = request.isPending && request.variables === 'restorePurchases';
  const heroKey = requestedFeature ? (`paywall.features.${requestedFeature}` as const) : 'paywall.overview';
  return (
    <>
      <ScreenScrollView>
        <PaywallHero title={t(`${heroKey}.title`)} message={t(`${heroKey}.description`)} />
        <FeatureList features={PREMIUM_FEATURES.filter((feature) => feature !== requestedFeature)} />
      </ScreenScrollView>
      <ScreenFooter>
        <StoreRequestNotice request={request} />
        <AppText aria-live="polite" variant="secondary" color="neutral" align="center">
          {t(isPurchasing || isRestoring ? 'paywall.waitingForStore' : 'paywall.terms')}
        </AppText>
        <Button
          label={t('paywall.subscribe')}
          isLoading={isPurchasing}
          disabled={isRestoring}
          onPress={() => request.mutate('purchaseSubscription')}
        />
        <Button
          variant="text"
          label={t('paywall.restore')}
          isLoading={isRestoring}
          disabled={isPurchasing}
          onPress={() => request.mutate('restorePurchases')}
        />
      </ScreenFooter>
    </>
  );
}
