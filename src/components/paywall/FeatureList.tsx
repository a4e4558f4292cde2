import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PremiumFeature } from '../../domain/entitlement';
import { Icon, type IconName } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

const FEATURE_ICONS: Record<PremiumFeature, IconName> = {
  scanner: 'maximize',
  analytics: 'bar-chart-2',
  filters: 'filter',
  pdf: 'file-text',
  erp: 'refresh-cw',
  mapping: 'columns',
  support: 'mail',
};

interface FeatureListProps {
  features: readonly PremiumFeature[];
  isUnlocked?: boolean;
}

export function FeatureList({ features, isUnlocked = false }: FeatureListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {features.map((feature) => (
        <ListRow
          key={feature}
          accessible
          icon={FEATURE_ICONS[feature]}
          title={t(`paywall.features.${feature}.title`)}
          subtitle={t(`paywall.features.${feature}.summary`)}
          trailing={isUnlocked && <Icon name="check" color="green" />}
        />
      ))}
    </ListGroup>
  );
}
