import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CountMode } from '../../domain/session';
import { ListGroup } from '../ui/ListGroup';
import { SwitchRow } from '../ui/SwitchRow';

interface CountModeSwitchProps {
  countMode: CountMode;
  onChange: (countMode: CountMode) => void;
}

export function CountModeSwitch({ countMode, onChange }: CountModeSwitchProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <SwitchRow
        icon="eye-off"
        title={t('sessions.enableBlindMode.label')}
        subtitle={t('sessions.enableBlindMode.description')}
        isOn={countMode === 'blind'}
        onChange={(isOn) => onChange(isOn ? 'blind' : 'standard')}
      />
    </ListGroup>
  );
}
