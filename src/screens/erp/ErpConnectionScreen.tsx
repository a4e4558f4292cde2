import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionForm } from '../../components/erp/ConnectionForm';
import { PremiumScreenGuard } from '../../components/premium/PremiumScreenGuard';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useErpConnection } from '../../hooks/erp/useErpConnection';
import type { RootScreenProps } from '../../navigation/routes';

export function ErpConnectionScreen({ route }: RootScreenProps<'ErpConnection'>): ReactElement {
  const { t } = useTranslation();
  const connectionQuery = useErpConnection();
  return (
    <PremiumScreenGuard feature="erp" title={t('erp.connection.title')}>
      <Screen>
        <ScreenHeader title={t('erp.connection.title')} />
        <QueryView query={connectionQuery}>
          {(connection) => <ConnectionForm connection={connection} initialErrorCode={route.params?.errorCode} />}
        </QueryView>
      </Screen>
    </PremiumScreenGuard>
  );
}
