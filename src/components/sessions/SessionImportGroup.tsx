import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

/** The menu rows that import a file into the active session. `onNavigate` closes the sheet that holds them. */
export function SessionImportGroup({ onNavigate }: { onNavigate: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openImport(intent: 'merge' | 'combine'): void {
    onNavigate();
    navigation.navigate('Import', { intent });
  }

  return (
    <ListGroup>
      <ListRow icon="file-plus" title={t('sessions.menu.merge')} onPress={() => openImport('merge')} />
      <ListRow icon="smartphone" title={t('sessions.menu.combine')} onPress={() => openImport('combine')} />
    </ListGroup>
  );
}
