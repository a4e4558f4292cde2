import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsPremium, usePremiumGate } from '../../hooks/premium/usePremiumGate';
import { Badge } from '../ui/Badge';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { CreateSessionSheet } from './prompts/CreateSessionSheet';

/** The three ways to start a session. `onNavigate` closes the sheet that holds them. */
export function NewSessionSection({ onNavigate }: { onNavigate: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const requirePremium = usePremiumGate();
  const [isCreating, setIsCreating] = useState(false);

  function openSpreadsheetImport(): void {
    onNavigate();
    navigation.navigate('Import');
  }

  function openErpImport(): void {
    onNavigate();
    requirePremium('erp', () => navigation.navigate('ErpImport'));
  }

  return (
    <>
      <SectionHeader title={t('sessions.newCount')} />
      <ListGroup>
        <ListRow icon="file-text" title={t('common.importSpreadsheet')} onPress={openSpreadsheetImport} />
        <ListRow
          icon="server"
          title={t('sessions.importFromErp')}
          accessibilityHint={isPremium ? undefined : t('common.premium')}
          trailing={isPremium ? undefined : <Badge tone="brand" label={t('common.premium')} />}
          onPress={openErpImport}
        />
        <ListRow icon="plus" title={t('sessions.createEmpty.label')} onPress={() => setIsCreating(true)} />
      </ListGroup>
      {isCreating && <CreateSessionSheet onClose={() => setIsCreating(false)} />}
    </>
  );
}
