import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IllustratedMessage } from '../sessions/IllustratedMessage';
import { ImportButtons } from '../sessions/ImportButtons';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

const STEPS = [
  { name: 'import', icon: 'download' },
  { name: 'count', icon: 'edit-3' },
  { name: 'share', icon: 'share' },
] as const;

/** The guidance that the Dashboard shows while no session exists. */
export function EmptyDashboard(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <IllustratedMessage title={t('dashboard.empty.title')} message={t('dashboard.empty.message')} />
      <ListGroup>
        {STEPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`dashboard.empty.steps.${name}.title`)}
            subtitle={t(`dashboard.empty.steps.${name}.subtitle`)}
          />
        ))}
      </ListGroup>
      <ImportButtons />
    </>
  );
}
