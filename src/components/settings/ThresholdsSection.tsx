import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ASCENDING_SEVERITIES } from '../../domain/variance';
import { getSeverityRange } from '../../locales/severityRange';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

export function ThresholdsSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('settings.thresholds.title')} />
      <ListGroup>
        {ASCENDING_SEVERITIES.map((severity) => (
          <ListRow
            key={severity}
            accessible
            title={t(`variance.statuses.${severity}`)}
            trailing={<Badge tone={severity} label={getSeverityRange(t, severity)} />}
          />
        ))}
      </ListGroup>
      <AppText variant="secondary" color="neutral">
        {t('settings.thresholds.note')}
      </AppText>
    </>
  );
}
