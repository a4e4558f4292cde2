import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CountSession } from '../../domain/session';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface SessionImportGroupProps {
  session: CountSession;
  /** Closes the sheet that holds the rows. */
  onNavigate: () => void;
}

/** The menu rows that import a file into the active session. */
export function SessionImportGroup({ session, onNavigate }: SessionImportGroupProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openImport(intent: 'merge' | 'combine'): void {
    onNavigate();
    navigation.navigate('Import', { intent });
  }

  return (
    <ListGroup>
      {session.source === 'spreadsheet' && (
        <ListRow icon="file-plus" title={t('sessions.menu.merge')} onPress={() => openImport('merge')} />
      )}
      <ListRow icon="smartphone" title={t('sessions.menu.combine')} onPress={() => openImport('combine')} />
    </ListGroup>
  );
}
