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

/** Leads with `leadFeature`, the feature that the user tapped, and lists the others below it. */
export function SubscriptionOffer({ leadFeature }: { leadFeature: PremiumFeature | undefined }): ReactElement {
  const { t } = useTranslation();
  const request = useStoreRequest();
  const isPurchasing = request.isPending && request.variables === 'purchaseSubscription';
  const isRestoring = request.isPending && request.variables === 'restorePurchases';
  const heroKey = leadFeature ? (`paywall.features.${leadFeature}` as const) : 'paywall.overview';
  return (
    <>
      <ScreenScrollView>
        <PaywallHero title={t(`${heroKey}.title`)} message={t(`${heroKey}.description`)} />
        <FeatureList features={PREMIUM_FEATURES.filter((feature) => feature !== leadFeature)} />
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
