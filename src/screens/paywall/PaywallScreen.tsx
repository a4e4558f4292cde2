import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActiveSubscription } from '../../components/paywall/ActiveSubscription';
import { SubscriptionOffer } from '../../components/paywall/SubscriptionOffer';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { useContinueToFeature } from '../../hooks/premium/useContinueToFeature';
import { useSubscriptionSummary } from '../../hooks/premium/useSubscriptionSummary';
import type { RootScreenProps } from '../../navigation/routes';

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const feature = route.params?.feature;
  const isSubscribed = useSubscriptionSummary().phase === 'active';
  const [wasSubscribedOnOpen] = useState(isSubscribed);
  useContinueToFeature(feature);
  return (
    <Screen>
      <TabHeader
        title={t('paywall.productName')}
        action={<IconButton icon="x" label={t('common.close')} onPress={() => navigation.goBack()} />}
      />
      {isSubscribed ? (
        <ActiveSubscription isNew={!wasSubscribedOnOpen} />
      ) : (
        <SubscriptionOffer requestedFeature={feature} />
      )}
    </Screen>
  );
}
