import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsPremium } from '../../hooks/premium/usePremiumGate';
import { useAppContext } from '../../hooks/useAppContext';
import { AppText } from '../ui/AppText';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const { buildConfig, deleteAllData } = useAppContext();
  const isPremium = useIsPremium();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SectionHeader title={t('settings.data.title')} />
      <ListGroup>
        <ListRow
          accessible
          icon="shield"
          tone="green"
          title={t('settings.data.storage')}
          subtitle={t('settings.data.storageHint')}
        />
        <ListRow
          icon="trash-2"
          tone="red"
          title={t('settings.data.deleteAll')}
          titleColor="red"
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      {buildConfig.sentryDsn !== null && (
        <AppText variant="secondary" color="neutral">
          {t('settings.data.diagnostics')}
        </AppText>
      )}
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('settings.data.confirmTitle')}
          message={t(isPremium ? 'settings.data.confirmMessagePremium' : 'settings.data.confirmMessage')}
          confirmLabel={t('settings.data.confirmAction')}
          onConfirm={() => void deleteAllData()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
