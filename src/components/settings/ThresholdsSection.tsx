import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ORANGE_MAX_PERCENT, YELLOW_MAX_PERCENT, type Severity } from '../../domain/variance';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

const ASCENDING_SEVERITIES: readonly Severity[] = ['green', 'yellow', 'orange', 'red'];

export function ThresholdsSection(): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const limits = { yellowMax: formatPercent(YELLOW_MAX_PERCENT), orangeMax: formatPercent(ORANGE_MAX_PERCENT) };
  return (
    <>
      <SectionHeader title={t('settings.thresholds.title')} />
      <ListGroup>
        {ASCENDING_SEVERITIES.map((severity) => (
          <ListRow
            key={severity}
            accessible
            title={t(`settings.thresholds.${severity}.name`)}
            trailing={<Badge tone={severity} label={t(`settings.thresholds.${severity}.range`, limits)} />}
          />
        ))}
      </ListGroup>
      <AppText variant="secondary" color="neutral">
        {t('settings.thresholds.note')}
      </AppText>
    </>
  );
}
