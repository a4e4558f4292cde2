import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getServerHost } from '../../domain/erpConnection';
import { useErpConnection } from '../../hooks/erp/useErpConnection';
import { updateSettings, useSettingsStore } from '../../store/settingsStore';
import { PremiumRow } from '../premium/PremiumRow';
import { ListGroup } from '../ui/ListGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { SwitchRow } from '../ui/SwitchRow';

export function CountingSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useSettingsStore();
  const erpConnection = useErpConnection().data;
  return (
    <>
      <SectionHeader title={t('settings.counting.title')} />
      <ListGroup>
        <SwitchRow
          icon="zap"
          title={t('settings.counting.rapidScan')}
          subtitle={t('settings.counting.rapidScanHint')}
          isOn={settings.isRapidScanEnabled}
          onChange={(isRapidScanEnabled) => updateSettings({ isRapidScanEnabled })}
        />
        <SwitchRow
          icon="volume-2"
          title={t('settings.counting.scanSound')}
          subtitle={t('settings.counting.scanSoundHint')}
          isOn={settings.isScanSoundEnabled}
          onChange={(isScanSoundEnabled) => updateSettings({ isScanSoundEnabled })}
        />
        <PremiumRow
          feature="erp"
          icon="server"
          title={t('settings.counting.erpConnection')}
          subtitle={erpConnection ? getServerHost(erpConnection.url) : t('settings.counting.erpConnectionHint')}
          onPress={() => navigation.navigate('ErpConnection')}
        />
      </ListGroup>
    </>
  );
}
