import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { Notice } from '../../components/ui/Notice';
import { Screen, ScreenFooter, ScreenScrollView } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { StateCard } from '../../components/ui/StateCard';
import { getErrorCode } from '../../domain/errors';
import { getErrorMessage } from '../../locales/errorMessage';

interface RecoveryScreenProps {
  error: unknown;
  onRetry: () => void;
  onDeleteAllData: () => void;
}

/** Shown when the database cannot be opened. Only the user's confirmation replaces it. */
export function RecoveryScreen({ error, onRetry, onDeleteAllData }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen>
      <TabHeader title={t('common.appName')} />
      <ScreenScrollView>
        <StateCard icon="database" tone="red" title={t('startup.title')} message={getErrorMessage(t, error)} />
        {getErrorCode(error) !== 'deletion_incomplete' && (
          <Notice icon="shield" tone="green" text={t('startup.nothingDeleted')} />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('common.retry')} onPress={onRetry} />
        <Button variant="secondary" label={t('startup.startAgain')} onPress={() => setIsConfirming(true)} />
      </ScreenFooter>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('startup.confirmTitle')}
          message={t('startup.confirmMessage')}
          confirmLabel={t('startup.confirmAction')}
          onConfirm={onDeleteAllData}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
