import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PremiumFeature } from '../../domain/entitlement';
import { useIsPremium } from '../../hooks/premium/usePremiumGate';
import { Button } from '../ui/Button';
import { Screen, ScreenScrollView } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StateCard } from '../ui/StateCard';

interface PremiumScreenGuardProps {
  feature: PremiumFeature;
  /** The header title of the locked state. */
  title: string;
  children: ReactNode;
}

/** Wraps a whole premium screen, and replaces it with a locked state if the subscription lapses while it is open. */
export function PremiumScreenGuard({ feature, title, children }: PremiumScreenGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  if (isPremium) return children;
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenScrollView>
        <StateCard icon="lock" title={t('paywall.locked.title')} message={t('paywall.locked.message')}>
          <Button label={t('paywall.locked.action')} onPress={() => navigation.navigate('Paywall', { feature })} />
        </StateCard>
      </ScreenScrollView>
    </Screen>
  );
}
