import type { ReactElement } from 'react';

import { PremiumCard } from '../premium/PremiumCard';
import { AppText } from '../ui/AppText';

interface PaywallHeroProps {
  title: string;
  message: string;
}

export function PaywallHero({ title, message }: PaywallHeroProps): ReactElement {
  return (
    <PremiumCard>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <AppText>{message}</AppText>
    </PremiumCard>
  );
}
