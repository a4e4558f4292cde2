import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PremiumCard } from '../premium/PremiumCard';
import { AppText } from '../ui/AppText';

interface PaywallHeroProps {
  title: string;
  message: string;
}

export function PaywallHero({ title, message }: PaywallHeroProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PremiumCard>
      <AppText variant="overline" color="brand">
        {t('paywall.productName')}
      </AppText>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <AppText>{message}</AppText>
    </PremiumCard>
  );
}
