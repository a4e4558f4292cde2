import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isReadOnly, type CountSession } from '../../domain/session';
import { usePremiumGate } from '../../hooks/premium/usePremiumGate';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

export function SessionMenuButton({ session }: { session: CountSession }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requirePremium = usePremiumGate();
  const [isOpen, setIsOpen] = useState(false);

  function openImport(intent?: 'merge' | 'combine'): void {
    setIsOpen(false);
    navigation.navigate('Import', intent && { intent });
  }

  function openErpImport(): void {
    setIsOpen(false);
    requirePremium('erp', () => navigation.navigate('ErpImport'));
  }

  return (
    <>
      <IconButton icon="more-horizontal" label={t('sessions.menu.open')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={session.name} onClose={() => setIsOpen(false)}>
          <ListGroup>
            {!isReadOnly(session) && (
              <ListRow icon="file-plus" title={t('sessions.menu.merge')} onPress={() => openImport('merge')} />
            )}
            {!isReadOnly(session) && (
              <ListRow icon="smartphone" title={t('sessions.menu.combine')} onPress={() => openImport('combine')} />
            )}
            <ListRow icon="file-text" title={t('common.importSpreadsheet')} onPress={() => openImport()} />
            <ListRow icon="server" title={t('sessions.importFromErp')} onPress={openErpImport} />
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
