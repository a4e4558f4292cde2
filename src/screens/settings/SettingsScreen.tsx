import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountingSection } from '../../components/settings/CountingSection';
import { DataSection } from '../../components/settings/DataSection';
import { PlanCard } from '../../components/settings/PlanCard';
import { SupportSection } from '../../components/settings/SupportSection';
import { ThemeSection } from '../../components/settings/ThemeSection';
import { ThresholdsSection } from '../../components/settings/ThresholdsSection';
import { AppText } from '../../components/ui/AppText';
import { Screen, ScreenScrollView } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { useAppContext } from '../../hooks/useAppContext';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useAppContext().buildConfig;
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Settings')} />
      <ScreenScrollView>
        <PlanCard />
        <ThemeSection />
        <CountingSection />
        <ThresholdsSection />
        <SupportSection />
        <DataSection />
        <AppText selectable variant="secondary" color="neutral" align="center">
          {t('settings.version', { version: appVersion })}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
