import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { IllustratedMessage } from '../sessions/IllustratedMessage';
import { ImportButtons } from '../sessions/ImportButtons';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

const STEPS = [
  { name: 'import', icon: 'download' },
  { name: 'count', icon: 'edit-3' },
  { name: 'share', icon: 'share' },
] as const;

// In a shorter window, the steps would push the import buttons behind the tab bar.
const MIN_WINDOW_HEIGHT_FOR_STEPS = 740;

/** The guidance that the Dashboard shows while no session exists. */
export function EmptyDashboard(): ReactElement {
  const { t } = useTranslation();
  const areStepsShown = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_STEPS;
  return (
    <>
      <IllustratedMessage title={t('dashboard.empty.title')} message={t('dashboard.empty.message')} />
      {areStepsShown && (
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
      )}
      <ImportButtons />
    </>
  );
}
