import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getServerHost } from '../../domain/erpConnection';
import { useRemoveConnection } from '../../hooks/erp/useErpConnection';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';

export function DisconnectButton({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const removeMutation = useRemoveConnection();
  return (
    <>
      <Button
        variant="secondary"
        icon="log-out"
        label={t('erp.connection.disconnect')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('erp.connection.disconnectTitle', { host: getServerHost(url) })}
          message={t('erp.connection.disconnectMessage')}
          confirmLabel={t('erp.connection.disconnectConfirm')}
          isLoading={removeMutation.isPending}
          onConfirm={() => removeMutation.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
