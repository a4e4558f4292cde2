import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CountSession } from '../../domain/session';
import { isActionAvailable } from '../../domain/sessionActions';
import { ListGroup } from '../ui/ListGroup';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import type { PromptedAction } from './prompts/SessionPrompt';

interface ActionRow extends Pick<ListRowProps, 'icon' | 'tone' | 'titleColor'> {
  action: PromptedAction;
}

const ACTION_ROWS: readonly ActionRow[] = [
  { action: 'enableBlindMode', icon: 'eye-off' },
  { action: 'finish', icon: 'check-square' },
  { action: 'countAgain', icon: 'repeat' },
  { action: 'rename', icon: 'edit-2' },
  { action: 'archive', icon: 'archive' },
  { action: 'delete', icon: 'trash-2', tone: 'red', titleColor: 'red' },
];

interface SessionActionGroupProps {
  session: CountSession;
  onSelect: (action: PromptedAction) => void;
}

/** The menu rows of the actions that are available for `session`. */
export function SessionActionGroup({ session, onSelect }: SessionActionGroupProps): ReactElement {
  const { t } = useTranslation();
  const availableRows = ACTION_ROWS.filter(({ action }) => isActionAvailable(session, action));
  return (
    <ListGroup>
      {availableRows.map(({ action, ...rowProps }) => (
        <ListRow
          key={action}
          title={t(`sessions.${action}.label`)}
          trailing={null}
          onPress={() => onSelect(action)}
          {...rowProps}
        />
      ))}
    </ListGroup>
  );
}
