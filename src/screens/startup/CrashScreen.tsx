import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Screen, ScreenFooter, ScreenScrollView } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { Snackbar } from '../../components/ui/Snackbar';
import { StateCard } from '../../components/ui/StateCard';
import { useEmailSupport } from '../../hooks/settings/useEmailSupport';
import { useAppContext } from '../../hooks/useAppContext';

/** Replaces the navigator after a screen has thrown. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const { supportEmail } = useAppContext().buildConfig;
  const emailSupport = useEmailSupport();
  return (
    <>
      <Screen>
        <TabHeader title={t('common.appName')} />
        <ScreenScrollView>
          <StateCard
            icon="alert-triangle"
            tone="red"
            title={t('startup.crash.title')}
            message={t('startup.crash.message')}
          />
          <Notice icon="shield" tone="green" text={t('startup.crash.countsAreSafe')} />
        </ScreenScrollView>
        <ScreenFooter>
          <Button label={t('startup.crash.action')} onPress={() => resetErrorBoundary()} />
          {supportEmail !== null && (
            <Button
              variant="secondary"
              label={t('settings.support.standard')}
              onPress={() => emailSupport(supportEmail)}
            />
          )}
        </ScreenFooter>
      </Screen>
      <Snackbar />
    </>
  );
}
