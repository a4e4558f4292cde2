import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionButton } from '../../components/erp/ConnectionButton';
import { ConnectionForm } from '../../components/erp/ConnectionForm';
import { LocationStep } from '../../components/erp/LocationStep';
import { PremiumScreenGuard } from '../../components/premium/PremiumScreenGuard';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useErpConnection } from '../../hooks/erp/useErpConnection';

/** Asks for the connection if none is saved, and then for the locations. */
export function ErpImportScreen(): ReactElement {
  const { t } = useTranslation();
  const connectionQuery = useErpConnection();
  return (
    <PremiumScreenGuard feature="erp" title={t('erp.import.title')}>
      <Screen>
        {connectionQuery.data?.hasApiKey ? (
          <ScreenHeader title={t('erp.import.locationsTitle')} action={<ConnectionButton />} />
        ) : (
          <ScreenHeader title={t('erp.import.title')} />
        )}
        <QueryView query={connectionQuery}>
          {(connection) =>
            connection?.hasApiKey ? (
              <LocationStep connection={connection} />
            ) : (
              <ConnectionForm connection={connection} />
            )
          }
        </QueryView>
      </Screen>
    </PremiumScreenGuard>
  );
}
