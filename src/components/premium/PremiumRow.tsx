import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PremiumFeature } from '../../domain/entitlement';
import { useIsPremium, usePremiumGate } from '../../hooks/premium/usePremiumGate';
import { Badge } from '../ui/Badge';
import { ListRow, type ListRowProps } from '../ui/ListRow';

interface PremiumRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  feature: PremiumFeature;
  onPress: () => void;
}

/** For a free user, the row shows a Premium badge and opens the Paywall before `onPress` runs. */
export function PremiumRow({ feature, onPress, ...rowProps }: PremiumRowProps): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const requirePremium = usePremiumGate();
  return (
    <ListRow
      accessibilityHint={isPremium ? undefined : t('common.premium')}
      trailing={isPremium ? undefined : <Badge tone="brand" label={t('common.premium')} />}
      onPress={() => requirePremium(feature, onPress)}
      {...rowProps}
    />
  );
}
